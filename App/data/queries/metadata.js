/** Returns the values of the `metadata` table by name. */
export function readMetadata({ query }) {
  const rows = query('SELECT name, value FROM metadata');
  return Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)]));
}

export function createMetadataQueries(context) {
  return {
    getDatasetInfo() {
      const { version, figureCount, relationCount, eventCount, sources } = readMetadata(context);
      return { version, figureCount, relationCount, eventCount, sources };
    },
  };
}
