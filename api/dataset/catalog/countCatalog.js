import { getRelationType, RELATION_TYPES } from '../../../App/domain/relations.js';
import { groupBy } from '../arrays.js';
import { getCatalogTier } from '../merge/mergeRecords.js';
import { getPairKey } from '../rows/relationRows.js';
import { isFullFigure } from './checkIntegrity.js';

const TIER_1_RELATION_TARGET = 5;

/** Returns `[label, count]` pairs that describe the catalog's size and coverage. */
export function countCatalog({ figures, events, collections, reignEras, factions, taxonomy }) {
  const chinesePolityIds = new Set(
    taxonomy.polities.filter(polity => polity.civilization === 'china').map(({ id }) => id),
  );
  const isChinese = figure => chinesePolityIds.has(figure.polityId);
  const count = (records, predicate) => records.filter(predicate).length;
  const pairs = groupBy(
    figures.flatMap(figure => figure.relations),
    getPairKey,
  );
  const relations = Array.from(pairs.values(), ([relation]) => relation);
  const relationEnds = groupBy(
    relations.flatMap(({ fromId, toId }) => [fromId, toId]),
    id => id,
  );
  const countRelations = figure => relationEnds.get(figure.id)?.length ?? 0;
  const fullFigures = figures.filter(isFullFigure);
  const briefFigures = figures.filter(figure => !isFullFigure(figure));
  const tier1Figures = figures.filter(figure => getCatalogTier(figure) === 1);

  return [
    ['Figures', figures.length],
    ['Full figures, Chinese', count(fullFigures, isChinese)],
    ['Full figures, world', count(fullFigures, figure => !isChinese(figure))],
    ['Full figures, women', count(fullFigures, figure => figure.gender === 'female')],
    ['Brief figures, Chinese', count(briefFigures, isChinese)],
    ['Brief figures, world', count(briefFigures, figure => !isChinese(figure))],
    ['Tier 1 figures', tier1Figures.length],
    ['Quiz entries', count(figures, figure => figure.clues.length > 0)],
    ['Relations', relations.length],
    ...RELATION_TYPES.map(type => [
      `Relations, ${type}`,
      count(relations, ({ role }) => getRelationType(role) === type),
    ]),
    ['Full figures with no relation', count(fullFigures, figure => countRelations(figure) === 0)],
    [
      `Tier 1 Chinese figures with under ${TIER_1_RELATION_TARGET} relations`,
      count(tier1Figures, figure => isChinese(figure) && countRelations(figure) < TIER_1_RELATION_TARGET),
    ],
    ['Events, Chinese', count(events, event => event.civilization === 'china')],
    ['Events, world', count(events, event => event.civilization === 'world')],
    ['Collections', collections.length],
    ['Reign eras', reignEras.length],
    ['Factions', factions.length],
  ];
}
