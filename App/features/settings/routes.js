export const SETTINGS_TAB = null;

export const SETTINGS_SCREENS = [];
