import { listWinnerNames } from '../../../domain/games/players.js';

// `t` is the translation function of the `games` namespace.

export function formatPartyResult(players, t) {
  const winnerNames = listWinnerNames(players);
  if (winnerNames.length === players.length) return t('party.allTied');
  const names = winnerNames.join(t('listSeparator'));
  return t(winnerNames.length === 1 ? 'party.winner' : 'party.sharedWin', { names });
}

export function formatSessionResult({ mode, result, players, roundCount }, t) {
  if (result === 'abandoned') return t('history.abandoned');
  if (mode === 'party') return formatPartyResult(players, t);
  return mode === 'solo' ? t('history.levelCount', { count: roundCount }) : t(`undercover.${result}`);
}
