import { encodeCategory } from '../../../App/data/categories.js';
import { NAME_KINDS } from '../../../App/domain/chineseNames.js';
import { containsHan } from '../../../App/domain/searchKeys.js';
import { getLifespan } from '../../../App/domain/years.js';
import { getPinyin, romanize } from '../text/pinyin.js';
import { convertName } from '../text/traditional.js';
import { getPeriodId } from './periods.js';
import { assignRanks } from './ranks.js';

const NOTABLE_WOMEN_FIELD_ID = 'notable_women';

function mapNames(names, convert) {
  const usedKinds = NAME_KINDS.filter(kind => names[kind]?.length > 0);
  return Object.fromEntries(usedKinds.map(kind => [kind, names[kind].map(convert)]));
}

/** Pinyin search covers the primary name and the birth names, and a catalog figure's aliases too. */
function listReadings({ name, names, source }, isChinese) {
  const otherNames = [...(names.birthName ?? []), ...(source ? [] : (names.aliases ?? []))].filter(
    containsHan,
  );
  const otherReadings = otherNames.map(otherName => getPinyin(otherName, { isChinese }));
  return [...new Set([getPinyin(name.zh, { isChinese, englishName: name.en }), ...otherReadings])];
}

/** Returns `figures` by rank, each with the values that the row builders share. */
export function deriveFigures(figures, taxonomy) {
  const politiesById = new Map(taxonomy.polities.map(polity => [polity.id, polity]));
  const rankById = assignRanks(figures);
  const derivedFigures = figures.map(figure => {
    const polity = politiesById.get(figure.polityId);
    const { civilization } = polity;
    const periodId = getPeriodId(figure, polity, taxonomy.periods);
    const fieldIds =
      figure.gender === 'female' ? [...figure.fieldIds, NOTABLE_WOMEN_FIELD_ID] : figure.fieldIds;
    const readings = listReadings(figure, civilization === 'china');
    return {
      ...figure,
      rank: rankById.get(figure.id),
      civilization,
      periodId,
      fieldIds,
      category: encodeCategory({ civilization, polityId: polity.id, periodId, fieldIds }, taxonomy),
      lifespan: getLifespan(figure),
      scripts: [
        { name: figure.name.zh, names: mapNames(figure.names, name => name) },
        { name: convertName(figure.name.zh), names: mapNames(figure.names, convertName) },
      ],
      englishName: figure.name.en ?? romanize(readings[0]),
      readings,
    };
  });
  return derivedFigures.sort((first, second) => first.rank - second.rank);
}
