import { SCHEMA_VERSION } from '../../../App/data/schema.js';
import { convertName, createTextConverter } from '../text/traditional.js';
import { buildCategoryCountRows, buildYearCountRows } from './countRows.js';
import { deriveFigures } from './deriveFigures.js';
import { buildFigureRow, buildImageRows, buildSearchKeyRows } from './figureRows.js';
import { createLocalizer, toColumns } from './localizedColumns.js';
import { buildQuizRows } from './quizRows.js';
import { buildRelationRows } from './relationRows.js';
import { buildTitleKeyRows } from './titleKeyRows.js';

const toYearColumns = ({ startYear, endYear }) => ({ start_year: startYear, end_year: endYear });

function listProtectedNames(figures) {
  const listFullNames = figure => [figure.name.zh, ...(figure.names.birthName ?? [])];
  return {
    names: figures.filter(figure => !figure.source).flatMap(listFullNames),
    minorNames: figures.filter(figure => figure.source).flatMap(listFullNames),
  };
}

function buildTaxonomyRows({ taxonomy, factions, reignEras }, { localizeText }) {
  const toNamedRow = entry => ({ id: entry.id, ...localizeText('name', entry) });
  return {
    periods: taxonomy.periods.map(period => ({
      ...toNamedRow(period),
      ...toYearColumns(period),
      color: period.color,
    })),
    polities: taxonomy.polities.map((polity, index) => ({
      ...toNamedRow(polity),
      ...toYearColumns(polity),
      sort_order: index,
      civilization: polity.civilization,
      period_id: polity.periodId,
      color: polity.color,
    })),
    fields: taxonomy.fields.map((field, index) => ({ ...toNamedRow(field), sort_order: index })),
    factions: factions.map(({ id, name }) => toNamedRow({ id, ...name })),
    reign_eras: reignEras
      .toSorted((first, second) => first.startYear - second.startYear)
      .map((era, index) => ({
        sort_order: index,
        ...toColumns('name', era.name.zh, convertName(era.name.zh), era.name.en),
        polity_id: era.polityId,
        ...toYearColumns(era),
        first_regnal_year: era.firstRegnalYear,
      })),
  };
}

function buildEventRows(events, { localizeText, localizeJson }) {
  return {
    events: events.map(event => ({
      id: event.id,
      year: event.year,
      end_year: event.endYear,
      civilization: event.civilization,
      prominence: event.prominence,
      ...localizeText('title', event.title),
      ...localizeText('summary', event.summary),
      ...localizeJson('details', selectText => ({
        cause: selectText(event.cause),
        course: selectText(event.course),
        result: selectText(event.result),
        impact: selectText(event.impact),
        sources: event.sources.map(selectText),
      })),
    })),
    event_participants: events.flatMap(({ id, participantIds }) =>
      participantIds.map((figureId, index) => ({ event_id: id, figure_id: figureId, sort_order: index })),
    ),
  };
}

function buildCollectionRows(collections, { localizeText }) {
  return {
    collections: collections.map(({ id, title, introduction }, index) => ({
      id,
      sort_order: index,
      ...localizeText('title', title),
      ...localizeText('introduction', introduction),
    })),
    collection_members: collections.flatMap(({ id, figureIds }) =>
      figureIds.map((figureId, index) => ({ collection_id: id, figure_id: figureId, sort_order: index })),
    ),
  };
}

/**
 * Returns the rows of every table, by table name. `records` is `{version, sources, taxonomy, factions, reignEras,
 * figures, relations, events, collections}`, as `mergeRecords` returns them; test/factories.js shows each shape.
 */
export function buildRows(records) {
  const localizer = createLocalizer(createTextConverter(listProtectedNames(records.figures)));
  const figures = deriveFigures(records.figures, records.taxonomy);
  const relationRows = buildRelationRows(records.relations);
  const taxonomyRows = buildTaxonomyRows(records, localizer);
  const eventRows = buildEventRows(records.events, localizer);
  const metadata = {
    version: records.version,
    schemaVersion: SCHEMA_VERSION,
    figureCount: figures.length,
    relationCount: relationRows.length / 2,
    eventCount: records.events.length,
    sources: records.sources,
  };
  return {
    metadata: Object.entries(metadata).map(([name, value]) => ({ name, value: JSON.stringify(value) })),
    ...taxonomyRows,
    figures: figures.map(figure => buildFigureRow(figure, localizer)),
    merged_ids: figures.flatMap(({ id, mergedIds }) =>
      mergedIds.map(mergedId => ({ id: mergedId, figure_id: id })),
    ),
    search_keys: figures.flatMap(buildSearchKeyRows),
    title_keys: buildTitleKeyRows({ ...taxonomyRows, ...eventRows }),
    relations: relationRows,
    ...eventRows,
    ...buildCollectionRows(records.collections, localizer),
    quiz_items: buildQuizRows(figures, localizer),
    year_counts: buildYearCountRows(figures),
    category_counts: buildCategoryCountRows(figures),
    bundled_images: buildImageRows(figures),
  };
}
