// The DataStore driver over sqlite-wasm. It has no Node imports: the build, the tests and the preview share it.

function deserialize({ capi, wasm }, database, bytes) {
  const pointer = wasm.allocFromTypedArray(bytes);
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
  database.checkRc(
    capi.sqlite3_deserialize(database.pointer, 'main', pointer, bytes.length, bytes.length, flags),
  );
}

/**
 * Opens an in-memory database: a copy of the database file `bytes` (a Uint8Array), or an empty one.
 * `sqlite3` is the initialized sqlite-wasm module.
 */
export function createWasmDriver(sqlite3, bytes) {
  const database = new sqlite3.oo1.DB(':memory:');
  if (bytes) deserialize(sqlite3, database, bytes);
  const statements = new Map();

  function getStatement(sql) {
    if (!statements.has(sql)) statements.set(sql, database.prepare(sql));
    return statements.get(sql);
  }

  return {
    query(sql, params = []) {
      const statement = getStatement(sql);
      try {
        if (params.length > 0) statement.bind(params);
        const rows = [];
        let columnNames;
        while (statement.step()) {
          columnNames ??= statement.getColumnNames();
          rows.push(Object.fromEntries(columnNames.map((name, index) => [name, statement.get(index)])));
        }
        statement.reset(true);
        return rows;
      } catch (error) {
        // reset() would throw the same error again, so a failed statement is discarded.
        statements.delete(sql);
        statement.finalize();
        throw error;
      }
    },

    /** Returns the database file as a Uint8Array. */
    serialize: () => sqlite3.capi.sqlite3_js_db_export(database),

    close: () => database.close(),
  };
}
