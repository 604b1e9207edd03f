import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../services.js';

/** Returns `[value, updateValue]` for a stored record. See `updateValue` in recordStore.js. */
export function useRecord(definition) {
  const { recordStore } = useServices();
  const value = useSyncExternalStore(recordStore.subscribe, () => recordStore.getValue(definition));
  const updateValue = useCallback(
    getNextValue => recordStore.updateValue(definition, getNextValue),
    [recordStore, definition],
  );
  return [value, updateValue];
}
