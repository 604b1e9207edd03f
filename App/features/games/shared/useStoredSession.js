import { useEffect, useState } from 'react';
import { saveSession } from '../../../data/records/games.js';
import { useServices } from '../../../data/services.js';

function createSessionIdentity() {
  const startedAt = Date.now();
  return { id: `${startedAt}-${Math.random().toString(36).slice(2, 8)}`, startedAt };
}

/**
 * Stores one game in the history, on mounting and at each change of `summary`, which must be memoized.
 * Returns whether the game is still in progress.
 */
export function useStoredSession(summary) {
  const { recordStore } = useServices();
  const [identity] = useState(createSessionIdentity);
  const isInProgress = summary.result === 'abandoned';
  useEffect(() => {
    saveSession(recordStore, { ...identity, ...summary, endedAt: isInProgress ? null : Date.now() });
  }, [recordStore, identity, summary, isInProgress]);
  return isInProgress;
}
