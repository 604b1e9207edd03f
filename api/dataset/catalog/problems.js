import { DataError } from '../DataError.js';

/** `record.origin` is `{fileName, label}`, which `loadCatalog` sets. `field` is the key as the YAML file spells it. */
export const createProblem = ({ origin }, field, message) => ({ ...origin, field, message });

export const formatProblem = ({ fileName, label, field, message }) =>
  [fileName, label, field, message].filter(Boolean).join(': ');

export function throwIfProblems(problems) {
  if (problems.length === 0) return;
  throw new DataError([...problems.map(formatProblem), `Catalog errors: ${problems.length}`].join('\n'));
}
