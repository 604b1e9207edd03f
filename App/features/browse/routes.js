export const BROWSE_TAB = null;

export const BROWSE_SCREENS = [];
