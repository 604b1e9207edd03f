// The files of the update host, as the publisher writes them and the app accepts them.
import * as v from 'valibot';
import { DELTA_TABLE_NAMES, getColumnNames, getKeyIndexes, SCHEMA_VERSION } from './schema.js';

/** A delta is parsed in memory, so a larger change ships with an app release. */
export const MAX_DELTA_BYTE_LENGTH = 20_000_000;

/** An expected failure of an update. `status` is 'offline', 'failed' or 'appUpdateRequired'. */
export class UpdateError extends Error {
  constructor(status, message, options) {
    super(message, options);
    this.name = 'UpdateError';
    this.status = status;
  }
}

const Version = v.pipe(v.number(), v.integer(), v.minValue(1));

const Manifest = v.object({
  version: Version,
  // A path on the same host: a manifest cannot send the app anywhere else.
  deltaUrl: v.pipe(v.string(), v.regex(/^(\/[\w-]+)+\.json$/)),
  baseVersion: v.optional(Version),
  schemaVersion: v.optional(Version),
  byteLength: v.optional(v.pipe(v.number(), v.integer(), v.minValue(0))),
});

const DeltaHeader = v.object({ version: Version, baseVersion: Version, schemaVersion: Version });

const isCell = value => value === null || typeof value === 'string' || Number.isInteger(value);

// The STRICT tables check each column's type, so one predicate per row is enough here.
function createRowList(columnCount, keyIndexes) {
  const isRow = row =>
    Array.isArray(row) &&
    row.length === columnCount &&
    row.every(isCell) &&
    keyIndexes.every(index => row[index] !== null);
  return v.array(v.custom(isRow, `expected a row of ${columnCount} values`));
}

function createTableChanges(tableName) {
  const keyIndexes = getKeyIndexes(tableName);
  return v.strictObject({
    upserts: createRowList(getColumnNames(tableName).length, keyIndexes),
    deletes: createRowList(keyIndexes.length, [...keyIndexes.keys()]),
  });
}

const Delta = v.object({
  ...DeltaHeader.entries,
  tables: v.strictObject(
    Object.fromEntries(DELTA_TABLE_NAMES.map(name => [name, v.optional(createTableChanges(name))])),
  ),
});

function parse(schema, input, description) {
  const { success, output, issues } = v.safeParse(schema, input, { abortEarly: true });
  if (success) return output;
  throw new UpdateError(
    'failed',
    `Invalid ${description} at "${v.getDotPath(issues[0]) ?? ''}": ${issues[0].message}`,
  );
}

/** Throws unless an update with this manifest or delta header can be applied to `installedVersion`. */
export function assertCompatible({ schemaVersion = SCHEMA_VERSION, baseVersion = 1 }, installedVersion) {
  if (schemaVersion !== SCHEMA_VERSION) {
    const status = schemaVersion > SCHEMA_VERSION ? 'appUpdateRequired' : 'failed';
    throw new UpdateError(
      status,
      `The update has schemaVersion ${schemaVersion}; this app reads ${SCHEMA_VERSION}`,
    );
  }
  if (baseVersion > installedVersion) {
    throw new UpdateError(
      'appUpdateRequired',
      `The update has baseVersion ${baseVersion}; version ${installedVersion} is installed`,
    );
  }
}

export const parseManifest = input => parse(Manifest, input, 'manifest');

/** The header is checked first, because the tables of a newer schema would only fail as a wrong shape. */
export function parseDelta(input, installedVersion) {
  assertCompatible(parse(DeltaHeader, input, 'delta'), installedVersion);
  return parse(Delta, input, 'delta');
}
