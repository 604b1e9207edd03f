import { getTitleKeys } from '../../../App/domain/titleMatching.js';

function buildKeyRows(kind, targetId, titles) {
  return Array.from(getTitleKeys(titles.filter(Boolean)), ([searchKey, isWhole]) => ({
    kind,
    search_key: searchKey,
    target_id: String(targetId),
    is_whole: Number(isWhole),
  }));
}

const listNames = row => [row.name_hans, row.name_hant, row.name_en];

/** Takes the built rows of the four tables whose titles are searchable. */
export function buildTitleKeyRows({ periods, polities, reign_eras: reignEras, events }) {
  return [
    ...periods.flatMap(row => buildKeyRows('period', row.id, listNames(row))),
    ...polities.flatMap(row => buildKeyRows('polity', row.id, listNames(row))),
    ...reignEras
      .flatMap(row => buildKeyRows('reignEra', row.sort_order, listNames(row)))
      .filter(row => row.is_whole),
    ...events.flatMap(row => buildKeyRows('event', row.id, [row.title_hans, row.title_hant, row.title_en])),
  ];
}
