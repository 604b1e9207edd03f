// The DataStore driver over sqlite-wasm. It has no Node imports: the build, the tests and the preview share it.

/**
 * Opens an in-memory database: a copy of the database file `bytes` (a Uint8Array), or an empty one.
 * `sqlite3` is the initialized sqlite-wasm module.
 */
export function createWasmDriver(sqlite3, bytes) {
  if (bytes) return loadWasmDriver(sqlite3, bytes.length, memory => memory.set(bytes));
  return wrapDatabase(sqlite3, new sqlite3.oo1.DB(':memory:'));
}

/** Opens a database file of `byteLength` bytes that `fillMemory(memory)` writes straight into SQLite's heap. */
export function loadWasmDriver(sqlite3, byteLength, fillMemory) {
  const { capi, wasm, oo1 } = sqlite3;
  const database = new oo1.DB(':memory:');
  const pointer = wasm.alloc(byteLength);
  fillMemory(wasm.heap8u().subarray(pointer, pointer + byteLength));
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
  database.checkRc(
    capi.sqlite3_deserialize(database.pointer, 'main', pointer, byteLength, byteLength, flags),
  );
  return wrapDatabase(sqlite3, database);
}

function wrapDatabase(sqlite3, database) {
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
