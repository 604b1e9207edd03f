const CLAUSE_PATTERN = /[^，；：。！？]*[，；：。！？]+[”’」』》）]*|[^，；：。！？]+/g;

/**
 * Breaks Chinese `text` into lines at its punctuation, as verse is set. Clauses share a line up to `maxLineLength`
 * characters, and a longer clause is left to wrap.
 */
export function breakAtClauses(text, maxLineLength) {
  const lines = [];
  for (const clause of text.match(CLAUSE_PATTERN) ?? []) {
    const fitsLastLine = lines.length > 0 && lines.at(-1).length + clause.length <= maxLineLength;
    lines.push(fitsLastLine ? lines.pop() + clause : clause);
  }
  return lines.join('\n');
}
