import { trigger } from 'react-native-haptic-feedback';

const NATIVE_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
  impact: 'impactLight',
};

/** The library's default options respect the system's haptics setting. */
export const haptics = { trigger: feedbackType => trigger(NATIVE_TYPES[feedbackType]) };
