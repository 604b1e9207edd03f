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

/** `Stmt.get` validates its arguments on each call, which takes most of the time of a short query. */
function createValueReader({ capi, wasm }) {
  const { sqlite3_column_type, sqlite3_column_double, sqlite3_column_text, sqlite3_column_bytes } =
    wasm.exports;
  const decoder = new TextDecoder();
  return function readValue(statementPointer, columnIndex) {
    const type = sqlite3_column_type(statementPointer, columnIndex);
    if (type === capi.SQLITE_NULL) return null;
    if (type !== capi.SQLITE_TEXT) return sqlite3_column_double(statementPointer, columnIndex);
    const start = sqlite3_column_text(statementPointer, columnIndex);
    return decoder.decode(
      wasm.heap8u().subarray(start, start + sqlite3_column_bytes(statementPointer, columnIndex)),
    );
  };
}

function wrapDatabase(sqlite3, database) {
  const readValue = createValueReader(sqlite3);
  const preparedStatements = new Map();

  function prepareStatement(sql) {
    if (!preparedStatements.has(sql)) {
      const statement = database.prepare(sql);
      preparedStatements.set(sql, {
        statement,
        columnNames: statement.columnCount > 0 ? statement.getColumnNames() : [],
      });
    }
    return preparedStatements.get(sql);
  }

  return {
    query(sql, params = []) {
      const { statement, columnNames } = prepareStatement(sql);
      try {
        if (params.length > 0) statement.bind(params);
        const rows = [];
        while (statement.step()) {
          const row = {};
          columnNames.forEach((name, index) => (row[name] = readValue(statement.pointer, index)));
          rows.push(row);
        }
        statement.reset(true);
        return rows;
      } catch (error) {
        // reset() would throw the same error again, so a failed statement is discarded.
        preparedStatements.delete(sql);
        statement.finalize();
        throw error;
      }
    },

    /** Returns the database file as a Uint8Array. */
    serialize: () => sqlite3.capi.sqlite3_js_db_export(database),

    close: () => database.close(),
  };
}
