import { useState } from 'react';

/**
 * Holds the match of a pass-and-play screen: null during setup, else `{number, names, game}`. `createGame(names)`
 * returns the initial game, or null when the draw fails. `number` changes with each match, for use as a React key.
 */
export function useMatch(createGame) {
  const [match, setMatch] = useState(null);
  const startMatch = names => setMatch({ number: (match?.number ?? 0) + 1, names, game: createGame(names) });
  return {
    match,
    startMatch,
    startRematch: () => startMatch(match.names),
    returnToSetup: () => setMatch(null),
  };
}
