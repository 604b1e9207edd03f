import * as v from 'valibot';

// The version itself is stored in the database, so that it changes in the same transaction as the data.
export const DATA_VERSION_RECORD = {
  key: 'dataVersion',
  schemaVersion: 1,
  schema: v.object({ lastCheckedAt: v.nullable(v.number()) }),
  defaultValue: { lastCheckedAt: null },
};
