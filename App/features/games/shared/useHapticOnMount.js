import { useEffect } from 'react';
import { useServices } from '../../../data/services.js';

export function useHapticOnMount(feedbackType) {
  const { haptics } = useServices();
  useEffect(() => {
    haptics.trigger(feedbackType);
  }, [haptics, feedbackType]);
}
