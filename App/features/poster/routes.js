export const POSTER_SCREENS = [];
