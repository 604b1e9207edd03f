import { useTranslation } from 'react-i18next';
import { GAME_SETUP_RECORD } from '../../../data/records/games.js';
import { useRecord } from '../../../data/records/useRecord.js';
import { getNameKey } from '../../../domain/games/players.js';

const DEFAULT_PLAYER_COUNTS = { party: 3, undercover: 4 };

/** Returns the names in the setup form of `mode` and their edits. Each edit is stored, so leaving loses nothing. */
export function usePlayerNames(mode) {
  const { t } = useTranslation('games');
  const [setup, updateSetup] = useRecord(GAME_SETUP_RECORD);
  const defaultNames = Array.from(t('setup.seatMarks'), mark => t('setup.defaultName', { mark }));
  const names = setup[mode] ?? defaultNames.slice(0, DEFAULT_PLAYER_COUNTS[mode]);
  const setNames = nextNames => updateSetup(current => ({ ...current, [mode]: nextNames }));

  function addPlayer() {
    const usedKeys = names.map(getNameKey);
    const isUnused = name => !usedKeys.includes(getNameKey(name));
    setNames([...names, [defaultNames[names.length], ...defaultNames].find(isUnused)]);
  }

  return {
    names,
    addPlayer,
    renamePlayer: (playerIndex, text) =>
      setNames(names.map((name, index) => (index === playerIndex ? text : name))),
    removePlayer: playerIndex => setNames(names.filter((_, index) => index !== playerIndex)),
  };
}
