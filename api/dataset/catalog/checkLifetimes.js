import { groupBy } from '../arrays.js';
import { DATE_TOLERANCES } from '../figureYears.js';
import { createProblem } from './problems.js';

const LONGEST_LIKELY_LIFE = 100;
const MIN_PARENT_AGE = 10;
const MAX_SIBLING_GAP = 70;
/** A floruit is itself an estimate. */
const FLORUIT_TOLERANCE = 20;

const toRange = (year, tolerance) => ({ min: year - tolerance, max: year + tolerance });

/** Returns the years in which a figure can have been born and have died, each as `{min, max}`. */
function getPossibleDates(figure) {
  const [birth, death] = [figure.birth, figure.death].map(
    date => date && toRange(date.year, DATE_TOLERANCES[date.precision]),
  );
  const aliveRange = birth ?? death ?? toRange(figure.floruitYear, FLORUIT_TOLERANCE);
  return {
    birth: birth ?? { min: aliveRange.min - LONGEST_LIKELY_LIFE, max: aliveRange.max },
    death: death ?? { min: aliveRange.min, max: aliveRange.max + LONGEST_LIKELY_LIFE },
  };
}

const canOverlap = (own, other) => own.birth.min <= other.death.max && other.birth.min <= own.death.max;
const canBeElder = (own, other) => other.birth.min + MIN_PARENT_AGE <= own.birth.max;
// A child can be born in the year after its father's death.
const canBeParent = (own, other) => canBeElder(own, other) && own.birth.min <= other.death.max + 1;
const canBeSameFamily = (own, other) =>
  own.birth.min - MAX_SIBLING_GAP <= other.death.max && other.birth.min - MAX_SIBLING_GAP <= own.death.max;

/** Every other role needs two lives that overlap. */
const LIFETIME_RULES = {
  father: canBeParent,
  mother: canBeParent,
  grandparent: canBeElder,
  ancestor: canBeElder,
  adoptive_parent: canBeSameFamily,
  sibling: canBeSameFamily,
  uncle: canBeSameFamily,
  maternal_uncle: canBeSameFamily,
  cousin: canBeSameFamily,
  parent_in_law: canBeSameFamily,
  relative: () => true,
};

export const PARENT_GENDERS = { father: 'male', mother: 'female' };

/** Returns whether the recorded years allow `other` to be the `role` of `figure`. */
export const fitsLifetimes = (figure, role, other) =>
  (LIFETIME_RULES[role] ?? canOverlap)(getPossibleDates(figure), getPossibleDates(other));

const formatYears = ({ birth, death, floruitYear }) =>
  birth || death ? `${birth?.year ?? '?'} to ${death?.year ?? '?'}` : `floruit ${floruitYear}`;

function* checkRelations(figure, figuresById) {
  for (const [role, relations] of groupBy(figure.relations, relation => relation.role)) {
    const field = `relations.${role}`;
    if (PARENT_GENDERS[role] && relations.length > 1)
      yield createProblem(figure, field, 'expected one figure');
    for (const other of relations.map(({ toId }) => figuresById.get(toId)).filter(Boolean)) {
      if (!fitsLifetimes(figure, role, other)) {
        yield createProblem(
          figure,
          field,
          `${other.id} (${formatYears(other)}) does not fit ${formatYears(figure)}`,
        );
      }
      if (PARENT_GENDERS[role] && other.gender !== PARENT_GENDERS[role]) {
        yield createProblem(figure, field, `${other.id} is ${other.gender}`);
      }
    }
  }
}

/** Yields a problem for each relation and each participant that the recorded years exclude. */
export function* checkLifetimes({ figures, events }) {
  const figuresById = new Map(figures.map(figure => [figure.id, figure]));
  for (const figure of figures) yield* checkRelations(figure, figuresById);
  for (const event of events) {
    for (const figure of event.participantIds.map(id => figuresById.get(id)).filter(Boolean)) {
      const { birth, death } = getPossibleDates(figure);
      if (birth.min > (event.endYear ?? event.year) || death.max < event.year) {
        yield createProblem(
          event,
          'participants',
          `${figure.id} (${formatYears(figure)}) was not alive in ${event.year}`,
        );
      }
    }
  }
}
