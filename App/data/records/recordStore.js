import * as v from 'valibot';

/**
 * The only module that reads and writes `userStorage`. Each of `definitions` is
 * `{key, schemaVersion, schema, defaultValue}` and is stored as the JSON `{schemaVersion, value}`.
 */
export async function loadRecordStore({ userStorage, definitions }) {
  const entries = new Map();
  const listeners = new Set();
  const writeErrorListeners = new Set();
  let lastWrite = Promise.resolve();

  await Promise.all(
    definitions.map(async definition => entries.set(definition, await loadEntry(userStorage, definition))),
  );

  async function writeEntry({ key, schemaVersion }, entry) {
    try {
      if (entry.loadError) throw entry.loadError;
      await userStorage.setItem(key, JSON.stringify({ schemaVersion, value: entry.value }));
      return true;
    } catch (error) {
      writeErrorListeners.forEach(listener => listener(error));
      return false;
    }
  }

  return {
    getValue: definition => entries.get(definition).value,

    /** Applies `getNextValue(value)` in memory at once, then resolves to whether the write succeeded. */
    updateValue(definition, getNextValue) {
      const entry = entries.get(definition);
      entry.value = getNextValue(entry.value);
      listeners.forEach(listener => listener());
      lastWrite = lastWrite.then(() => writeEntry(definition, entry));
      return lastWrite;
    },

    subscribe: listener => addListener(listeners, listener),
    subscribeToWriteErrors: listener => addListener(writeErrorListeners, listener),
  };
}

function addListener(listeners, listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

async function loadEntry(userStorage, { key, schemaVersion, schema, defaultValue }) {
  try {
    const text = await userStorage.getItem(key);
    if (text === null) return { value: defaultValue };

    const storedSchema = v.object({ schemaVersion: v.literal(schemaVersion), value: schema });
    const result = v.safeParse(v.pipe(v.string(), v.parseJson(), storedSchema), text);
    if (result.success) return { value: result.output.value };

    await userStorage.setItem(`${key}.backup.${Date.now()}`, text);
    await userStorage.removeItem(key);
    return { value: defaultValue };
  } catch (loadError) {
    // The stored text is neither loaded nor backed up, so `writeEntry` must not overwrite it.
    return { value: defaultValue, loadError };
  }
}
