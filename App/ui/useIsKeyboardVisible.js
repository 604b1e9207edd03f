import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

export function useIsKeyboardVisible() {
  const [isVisible, setIsVisible] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    // Only iOS reports the keyboard before its animation.
    const eventPrefix = Platform.OS === 'ios' ? 'keyboardWill' : 'keyboardDid';
    const subscriptions = [
      Keyboard.addListener(`${eventPrefix}Show`, () => setIsVisible(true)),
      Keyboard.addListener(`${eventPrefix}Hide`, () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isVisible;
}
