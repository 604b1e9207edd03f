import { useEffect, useState } from 'react';

const INPUT_LOCK_MS = 350;

/**
 * Returns true for `INPUT_LOCK_MS` after mounting and after each change of `contentKey`. Callers ignore touches for
 * that time, so the second tap of a double tap cannot press the control that replaced the first one.
 */
export function useInputLock(contentKey) {
  const [unlockedKey, setUnlockedKey] = useState(null);
  useEffect(() => {
    const timeout = setTimeout(() => setUnlockedKey(contentKey), INPUT_LOCK_MS);
    return () => clearTimeout(timeout);
  }, [contentKey]);
  return unlockedKey !== contentKey;
}
