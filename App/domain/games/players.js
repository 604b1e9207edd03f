export const MAX_NAME_LENGTH = 12;

export const PLAYER_COUNT_RANGES = { party: { min: 2, max: 8 }, undercover: { min: 3, max: 10 } };

const ZERO_WIDTH_SPACES = /[\u200b\u2060\ufeff]/g;

/** Returns a typed name as it is shown and stored. */
export const cleanName = name => name.replace(ZERO_WIDTH_SPACES, '').replace(/\s+/g, ' ').trim();

/** Names that differ only in case, character width or spacing have the same key. */
export const getNameKey = name => cleanName(name).normalize('NFKC').toLowerCase();

/** Returns, for each of `names`, `'empty'`, `'tooLong'`, `'duplicate'` or null. Length is in code points. */
export function listNameErrors(names) {
  const keys = names.map(getNameKey);
  return names.map((name, index) => {
    const length = [...cleanName(name)].length;
    if (length === 0) return 'empty';
    if (length > MAX_NAME_LENGTH) return 'tooLong';
    return keys.indexOf(keys[index]) < index ? 'duplicate' : null;
  });
}

/** Adds `index` and `rank` to each `{name, score}` and sorts by score. Equal scores share a rank: 1, 1, 3. */
export function rankPlayers(players) {
  return players
    .map((player, index) => ({
      ...player,
      index,
      rank: 1 + players.filter(other => other.score > player.score).length,
    }))
    .sort((first, second) => first.rank - second.rank || first.index - second.index);
}

export const listWinnerNames = players =>
  rankPlayers(players)
    .filter(player => player.rank === 1)
    .map(player => player.name);
