import { findTerms, toTermKey } from './findTerms.js';
import { termsByFieldId } from './tables.js';

const MAX_FIELD_COUNT = 3;

const fieldIdsByTermKey = new Map(
  Object.entries(termsByFieldId).flatMap(([fieldId, terms]) => terms.map(term => [toTermKey(term), fieldId])),
);

const findFieldIds = text => findTerms(text, fieldIdsByTermKey);

/** Returns up to three field ids from English labels, the main one first. */
export function mapFields({ description, occupationLabels, positionLabels }) {
  // What follows "of" or "to" names someone else: "daughter of Emperor Wu", "minister to the king".
  const describedIds = findFieldIds(description?.split(/\b(?:of|to|under|for|who|during)\b/)[0]);
  const labelledIds = [...occupationLabels, ...positionLabels].flatMap(label =>
    findFieldIds(label).slice(0, 1),
  );
  const rulerIds = labelledIds.filter(fieldId => fieldId === 'ruler');
  return [...new Set([...describedIds.slice(0, 1), ...rulerIds, ...describedIds, ...labelledIds])].slice(
    0,
    MAX_FIELD_COUNT,
  );
}
