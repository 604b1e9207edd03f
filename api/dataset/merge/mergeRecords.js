import { NAME_KINDS } from '../../../App/domain/chineseNames.js';
import { foldText } from '../../../App/domain/searchKeys.js';
import { groupBy } from '../arrays.js';
import { isFullFigure } from '../catalog/checkIntegrity.js';
import { matchFigures } from './matchFigures.js';
import { mergeRelations } from './mergeRelations.js';

const TIER_1_PROMINENCE = 80;
/** Imports at or above this percentile of their civilization are tier 2. */
const TIER_2_PERCENTILE = 0.93;
/** The span of the catalog's prominence scale that tier 2 imports are spread over. */
const TIER_2_IMPORT_PROMINENCE = { min: 10, max: 45 };

export const getCatalogTier = figure =>
  isFullFigure(figure) && figure.prominence >= TIER_1_PROMINENCE ? 1 : 2;

function rankImport(figure) {
  if (figure.percentile < TIER_2_PERCENTILE)
    return { ...figure, tier: 3, prominence: figure.percentile * 100 };
  const { min, max } = TIER_2_IMPORT_PROMINENCE;
  const fraction = (figure.percentile - TIER_2_PERCENTILE) / (1 - TIER_2_PERCENTILE);
  return { ...figure, tier: 2, prominence: min + fraction * (max - min) };
}

/** The catalog wins each kind of name that it has. An import's display names stay searchable as aliases. */
function mergeNames(figure, imports) {
  const usedKeys = new Set(
    [figure.name.zh, figure.name.en, ...Object.values(figure.names).flat()].map(foldText),
  );
  const keepNew = names =>
    names.filter(name => !usedKeys.has(foldText(name)) && usedKeys.add(foldText(name)));
  const names = Object.fromEntries(
    NAME_KINDS.map(kind => {
      const catalogNames = figure.names[kind] ?? [];
      return [kind, catalogNames.length > 0 ? catalogNames : keepNew(imports[0]?.names[kind] ?? [])];
    }),
  );
  return {
    ...names,
    aliases: [
      ...names.aliases,
      ...keepNew(imports.flatMap(({ name }) => [name.zh, name.en].filter(Boolean))),
    ],
  };
}

function mergeFigure(figure, imports) {
  // The import's percentile, scaled to under one point, orders catalog figures of equal prominence.
  const tieBreak = 0.96 * (imports[0]?.percentile ?? 0) ** 50;
  return {
    ...figure,
    tier: getCatalogTier(figure),
    prominence: figure.prominence + tieBreak,
    names: mergeNames(figure, imports),
    offices: figure.offices.length > 0 ? figure.offices : (imports[0]?.offices ?? []),
    likeness: imports.find(imported => imported.likeness)?.likeness ?? null,
    mergedIds: imports.map(imported => imported.id),
  };
}

/** Combines a valid catalog and a snapshot into the records that `buildRows` takes. */
export function mergeRecords({ catalog, snapshot, version }) {
  const figureByImportedId = matchFigures(catalog, snapshot.figures);
  const importsById = new Map(snapshot.figures.map(figure => [figure.id, figure]));
  const mergedIdsByFigure = groupBy(figureByImportedId.keys(), id => figureByImportedId.get(id));
  const listImports = figure => (mergedIdsByFigure.get(figure) ?? []).map(id => importsById.get(id));
  const resolveFigure = id => figureByImportedId.get(id) ?? importsById.get(id);
  return {
    ...catalog,
    version,
    sources: snapshot.sources,
    figures: [
      ...catalog.figures.map(figure => mergeFigure(figure, listImports(figure))),
      ...snapshot.figures.filter(figure => !figureByImportedId.has(figure.id)).map(rankImport),
    ],
    relations: mergeRelations(catalog, snapshot.relations, resolveFigure),
  };
}
