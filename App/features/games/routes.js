export const GAMES_TAB = null;

export const GAMES_SCREENS = [];
