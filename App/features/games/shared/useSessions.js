import { useMemo } from 'react';
import { LATEST_SESSION_RECORD, listSessions, SESSIONS_RECORD } from '../../../data/records/games.js';
import { useRecord } from '../../../data/records/useRecord.js';

/** Returns every stored game, newest first. */
export function useSessions() {
  const [latestSession] = useRecord(LATEST_SESSION_RECORD);
  const [sessions] = useRecord(SESSIONS_RECORD);
  return useMemo(() => listSessions(latestSession, sessions), [latestSession, sessions]);
}
