import { PURCHASE_OUTCOMES } from '../standIns/fakeBilling.js';

/** The fault switches of the preview's stand-ins, set on /switches.html. The first value of each is its default. */
export const SWITCHES = {
  purchase: PURCHASE_OUTCOMES,
  download: ['normal', 'stalled', 'truncated', 'corrupt'],
  storage: ['available', 'full'],
  photoPermission: ['granted', 'denied'],
};

export const getSwitch = name => localStorage.getItem(`switch.${name}`) ?? SWITCHES[name][0];

export const setSwitch = (name, value) => localStorage.setItem(`switch.${name}`, value);
