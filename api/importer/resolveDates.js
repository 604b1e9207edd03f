import { addYears, ASSUMED_FLORUIT_AGE, countYearsBetween, getPositionYear } from '../../App/domain/years.js';

const MAX_LIFESPAN = 120;
const GENERATION_YEAR_COUNT = 28;
/** Years from a linked person's birth to this person's birth. */
const BIRTH_OFFSETS_BY_LINK_TYPE = {
  sibling: 0,
  spouse: 0,
  father: GENERATION_YEAR_COUNT,
  mother: GENERATION_YEAR_COUNT,
  child: -GENERATION_YEAR_COUNT,
  teacher: GENERATION_YEAR_COUNT,
  student: -GENERATION_YEAR_COUNT,
};

const hasYear = person => Boolean(person?.birth ?? person?.death ?? person?.floruitYear);
const isCoarse = date => ['decade', 'century'].includes(date.precision);

function inferFloruitYear(person, peopleById) {
  for (const [linkType, birthOffset] of Object.entries(BIRTH_OFFSETS_BY_LINK_TYPE)) {
    const linkedPerson = person.linkedIds[linkType].map(id => peopleById.get(id)).find(hasYear);
    if (linkedPerson) return addYears(getPositionYear(linkedPerson), birthOffset + ASSUMED_FLORUIT_AGE);
  }
  return null;
}

/**
 * Returns the snapshot's `{birth, death, floruitYear}`, or null when the person cannot be placed: no year is known
 * for them or a close relative, or two precise dates give an impossible lifespan.
 */
export function resolveDates(person, peopleById) {
  const { birth, death } = person;
  if (!birth && !death) {
    const floruitYear = person.floruitYear ?? inferFloruitYear(person, peopleById);
    return floruitYear === null ? null : { birth, death, floruitYear };
  }
  const dates = { birth, death, floruitYear: null };
  if (!birth || !death) return dates;

  const lifespan = countYearsBetween(birth.year, death.year);
  if (lifespan > 0 && lifespan <= MAX_LIFESPAN) return dates;
  // The middle year of a decade or a century can contradict the other date without either being wrong.
  if (isCoarse(birth) && isCoarse(death)) return { birth: null, death: null, floruitYear: death.year };
  if (isCoarse(birth)) return { ...dates, birth: null };
  if (isCoarse(death)) return { ...dates, death: null };
  return lifespan === 0 ? dates : null;
}
