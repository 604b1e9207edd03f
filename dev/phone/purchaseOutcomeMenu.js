import { DevSettings } from 'react-native';
import { PURCHASE_OUTCOMES } from '../standIns/fakeBilling.js';

/** Adds a Dev Menu item for each purchase outcome, and returns a function that reads the selected one. */
export function addPurchaseOutcomeMenu() {
  let selectedOutcome = 'purchased';
  for (const outcome of PURCHASE_OUTCOMES) {
    DevSettings.addMenuItem(`Fake store: ${outcome}`, () => {
      selectedOutcome = outcome;
    });
  }
  return () => selectedOutcome;
}
