import { formatPinyin, NAME_KINDS } from '../../domain/chineseNames.js';
import { compareRoles, getRelationLabel, getRelationType } from '../../domain/relations.js';
import { getCategoryPeriod, listCategoryFields } from '../categories.js';
import { memoize } from './context.js';
import { listSummaries, parseSummary, selectSummary } from './figureSummaries.js';
import { readMetadata } from './metadata.js';

/** Returns the id of the catalog figure that an imported id was merged into, or else `figureId` itself. */
export function resolveFigureId({ query }, figureId) {
  return (
    query('SELECT figure_id FROM merged_ids WHERE id = ?', [figureId ?? null])[0]?.figure_id ??
    figureId ??
    null
  );
}

/** Returns a figure's fields, the main one first. */
function listFields(context, { category, mainFieldId }) {
  const fields = listCategoryFields(category, context.getTaxonomy());
  return fields.sort((first, second) => (second.id === mainFieldId) - (first.id === mainFieldId));
}

export function createFigureQueries(context) {
  const { query, localize, localizeChinese, language } = context;
  const getSources = memoize(() => readMetadata(context).sources);

  function getSource({ sourceId, sourceUrl }) {
    const source = getSources().find(({ id }) => id === sourceId);
    return source ? { name: source.name, license: source.license, url: sourceUrl ?? source.url } : null;
  }

  return {
    getFigure(figureId) {
      const [row] = query(
        `SELECT ${selectSummary(context)}, ${localizeChinese('other_names')} AS otherNames, readings, gender,
           floruit_year AS floruitYear, category, main_field_id AS mainFieldId,
           ${localize('details')} AS details, source_id AS sourceId, source_url AS sourceUrl,
           (SELECT likeness FROM bundled_images WHERE figure_id = figures.id) AS likeness
         FROM figures WHERE id = ?`,
        [resolveFigureId(context, figureId)],
      );
      if (!row) return null;
      const otherNames = JSON.parse(row.otherNames) ?? {};
      const { offices = [], highlights = [] } = JSON.parse(row.details) ?? {};
      return {
        ...parseSummary(context, row),
        names: Object.fromEntries(NAME_KINDS.map(kind => [kind, otherNames[kind] ?? []])),
        pinyin: formatPinyin(row.readings.split('|')[0]),
        gender: row.gender,
        floruitYear: row.floruitYear,
        periodId: getCategoryPeriod(row.category, context.getTaxonomy())?.id ?? null,
        fields: listFields(context, row),
        offices,
        highlights,
        isCatalog: row.sourceId === null,
        source: getSource(row),
        likeness: JSON.parse(row.likeness),
      };
    },

    listFiguresByIds(figureIds) {
      return listSummaries(
        context,
        `FROM json_each(?) AS requested
         LEFT JOIN merged_ids ON merged_ids.id = requested.value
         CROSS JOIN figures ON figures.id = coalesce(merged_ids.figure_id, requested.value)
         ORDER BY requested.key`,
        [JSON.stringify(figureIds)],
      );
    },

    listRelations(figureId) {
      const rows = query(
        `SELECT role, gender, ${selectSummary(context)} FROM relations JOIN figures ON figures.id = other_id
         WHERE relations.figure_id = ? ORDER BY rank`,
        [resolveFigureId(context, figureId)],
      );
      return rows
        .map((row, index) => ({ ...row, index }))
        .sort((first, second) => compareRoles(first.role, second.role) || first.index - second.index)
        .map(row => ({
          type: getRelationType(row.role),
          role: row.role,
          label: getRelationLabel(row.role, row.gender, language),
          figure: parseSummary(context, row),
        }));
    },
  };
}
