import { getSearchKeys } from '../../../App/domain/nameMatching.js';
import { foldText } from '../../../App/domain/searchKeys.js';
import { toColumns } from './localizedColumns.js';

const SORT_KEY_LENGTH = 16;

/** Words and syllables stay apart, so that "Li Zicheng" sorts before "Liang Qichao". */
function getSortKey(text) {
  const key = text.split(/[ -]/).map(foldText).join(' ');
  return [...key].slice(0, SORT_KEY_LENGTH).join('');
}

// The usual precision is stored as null, which takes no space.
const getPrecision = date => (date?.precision === 'year' ? null : date?.precision);

const stringifyNames = ({ names }) => (Object.keys(names).length > 0 ? JSON.stringify(names) : null);

function getDetailColumns({ offices, highlights }, { localizeJson }) {
  if (offices.length === 0 && highlights.length === 0) return {};
  return localizeJson('details', selectText => ({
    offices: offices.map(selectText).filter(Boolean),
    highlights: highlights.map(selectText),
  }));
}

export function buildFigureRow(figure, localizer) {
  const [simplified, traditional] = figure.scripts;
  return {
    rank: figure.rank,
    id: figure.id,
    tier: figure.tier,
    is_chinese: Number(figure.civilization === 'china'),
    polity_id: figure.polityId,
    category: figure.category,
    position_year: figure.lifespan.startYear,
    end_year: figure.lifespan.endYear,
    has_both_dates: Number(Boolean(figure.birth && figure.death)),
    birth_year: figure.birth?.year,
    birth_precision: getPrecision(figure.birth),
    death_year: figure.death?.year,
    death_precision: getPrecision(figure.death),
    floruit_year: figure.floruitYear,
    gender: figure.gender,
    main_field_id: figure.fieldIds[0],
    ...toColumns('name', simplified.name, traditional.name, figure.englishName),
    ...localizer.localizeText('summary', figure.summary),
    ...toColumns('other_names', stringifyNames(simplified), stringifyNames(traditional)),
    readings: figure.readings.join('|'),
    sort_key_zh: getSortKey(figure.readings[0]),
    sort_key_en: getSortKey(figure.englishName),
    ...getDetailColumns(figure, localizer),
    faction_id: figure.factionId,
    source_id: figure.source?.id,
    source_url: figure.source?.url,
  };
}

export function buildSearchKeyRows(figure) {
  return Array.from(getSearchKeys(figure), ([searchKey, matchGroup]) => ({
    tier: figure.tier,
    search_key: searchKey,
    rank: figure.rank,
    match_group: matchGroup,
  }));
}

export function buildImageRows(figures) {
  return figures
    .filter(({ portrait, likeness }) => portrait || likeness)
    .map(({ id, portrait, likeness }) => ({
      figure_id: id,
      has_portrait: Number(Boolean(portrait)),
      likeness: likeness && JSON.stringify(likeness),
    }));
}
