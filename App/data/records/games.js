import * as v from 'valibot';
import { ROUND_COUNT_RANGE } from '../../domain/games/party.js';
import { PLAYER_COUNT_RANGES } from '../../domain/games/players.js';
import { CLUE_COUNT, MAX_SCORE } from '../../domain/games/puzzle.js';

/** Keeps the `sessions` entry below Android's limit of 2 MB, even with ten players of the longest names a game. */
export const MAX_SESSION_COUNT = 2000;
const DEFAULT_ROUND_COUNT = 3;

const createIntegerSchema = (min, max) => v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

const createNamesSchema = ({ min, max }) =>
  v.nullable(v.pipe(v.array(v.string()), v.minLength(min), v.maxLength(max)));

// An unfinished game is stored with `result: 'abandoned'`, so a killed app needs no repair at the next launch.
const SESSION_SCHEMA = v.object({
  id: v.string(),
  mode: v.picklist(['solo', 'party', 'undercover']),
  players: v.pipe(v.array(v.object({ name: v.string(), score: v.number() })), v.nonEmpty()),
  startedAt: v.number(),
  endedAt: v.nullable(v.number()),
  result: v.picklist(['abandoned', 'completed', 'civiliansWon', 'undercoverWon']),
  roundCount: v.number(),
  undercoverIndex: v.optional(v.number()),
});

/** The most recent game has an entry of its own, so that a turn does not rewrite the whole history. */
export const LATEST_SESSION_RECORD = {
  key: 'latestSession',
  schemaVersion: 1,
  schema: v.nullable(SESSION_SCHEMA),
  defaultValue: null,
};

/** The earlier games, newest first. */
export const SESSIONS_RECORD = {
  key: 'sessions',
  schemaVersion: 1,
  schema: v.array(SESSION_SCHEMA),
  defaultValue: [],
};

/** See `attempts` in App/domain/games/solo.js. */
export const SOLO_RECORD = {
  key: 'solo',
  schemaVersion: 1,
  schema: v.record(
    v.string(),
    v.object({
      clueCount: createIntegerSchema(1, CLUE_COUNT),
      score: v.nullable(createIntegerSchema(0, MAX_SCORE)),
    }),
  ),
  defaultValue: {},
};

/** The setup forms as last typed. A mode's names are null until they are edited. */
export const GAME_SETUP_RECORD = {
  key: 'gameSetup',
  schemaVersion: 1,
  schema: v.object({
    party: createNamesSchema(PLAYER_COUNT_RANGES.party),
    undercover: createNamesSchema(PLAYER_COUNT_RANGES.undercover),
    roundCount: createIntegerSchema(ROUND_COUNT_RANGE.min, ROUND_COUNT_RANGE.max),
  }),
  defaultValue: { party: null, undercover: null, roundCount: DEFAULT_ROUND_COUNT },
};

export const GAME_RECORDS = [LATEST_SESSION_RECORD, SESSIONS_RECORD, SOLO_RECORD, GAME_SETUP_RECORD];

const removeSession = (sessions, sessionId) => sessions.filter(session => session.id !== sessionId);

/** Returns every game, newest first. A kill between the two writes of `saveSession` leaves a game in both records. */
export const listSessions = (latestSession, sessions) =>
  latestSession ? [latestSession, ...removeSession(sessions, latestSession.id)] : sessions;

/** Stores `session` as the latest game. The first save of a game moves the previous one to `SESSIONS_RECORD`. */
export function saveSession(recordStore, session) {
  const latestSession = recordStore.getValue(LATEST_SESSION_RECORD);
  if (latestSession && latestSession.id !== session.id) {
    recordStore.updateValue(SESSIONS_RECORD, sessions =>
      listSessions(latestSession, removeSession(sessions, session.id)).slice(0, MAX_SESSION_COUNT - 1),
    );
  }
  return recordStore.updateValue(LATEST_SESSION_RECORD, () => session);
}

export function deleteSession(recordStore, sessionId) {
  recordStore.updateValue(SESSIONS_RECORD, sessions => removeSession(sessions, sessionId));
  return recordStore.updateValue(LATEST_SESSION_RECORD, session =>
    session?.id === sessionId ? null : session,
  );
}
