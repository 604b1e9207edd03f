export const GAME_RECORDS = [];
