import { parseDate, parseTime } from './dates.js';
import { getChineseTerm, parseNames } from './names.js';
import { getBestStatements, getItemIds, getQualifierValues, getStatements, getValue } from './statements.js';

const GENDERS_BY_ITEM_ID = { Q6581097: 'male', Q6581072: 'female' };
const LINK_PROPERTIES = {
  father: 'P22',
  mother: 'P25',
  spouse: 'P26',
  child: 'P40',
  sibling: 'P3373',
  relative: 'P1038',
  teacher: 'P1066',
  advisor: 'P184',
  student: 'P802',
};

/** Bots gave many items a database number as their description. */
const toReadableDescription = text => (text && !text.includes('CBDB') ? text : null);

/** Returns the start year (P580) of the first dated position, or null. */
function getOfficeYear(entity) {
  const startTimes = getStatements(entity, 'P39').flatMap(statement => getQualifierValues(statement, 'P580'));
  return startTimes.map(parseTime).find(Boolean)?.year ?? null;
}

/** Reduces a Wikidata entity to the facts that the snapshot needs. Linked items stay ids. */
export function parsePerson(entity) {
  const [imageFileName] = getBestStatements(entity, 'P18').map(getValue);
  return {
    id: entity.id,
    names: parseNames(entity),
    description: {
      zh: toReadableDescription(getChineseTerm(entity.descriptions)),
      en: toReadableDescription(entity.descriptions?.en?.value),
    },
    gender: GENDERS_BY_ITEM_ID[getItemIds(entity, 'P21')[0]] ?? null,
    birth: parseDate(entity, 'P569'),
    death: parseDate(entity, 'P570'),
    floruitYear: parseDate(entity, 'P1317')?.year ?? getOfficeYear(entity),
    stateIds: [...getItemIds(entity, 'P27'), ...getItemIds(entity, 'P2348')],
    occupationIds: getItemIds(entity, 'P106'),
    positionIds: getItemIds(entity, 'P39'),
    linkedIds: Object.fromEntries(
      Object.entries(LINK_PROPERTIES).map(([linkType, propertyId]) => [
        linkType,
        getItemIds(entity, propertyId),
      ]),
    ),
    imageTitle: imageFileName ? `File:${imageFileName}` : null,
    sitelinkCount: Object.keys(entity.sitelinks ?? {}).length,
    statementCount: Object.values(entity.claims ?? {}).flat().length,
  };
}
