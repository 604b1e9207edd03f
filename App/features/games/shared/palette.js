import { FIXED_COLORS } from '../../../ui/tokens.js';

/** The colours of the games' illustrations, which are the same in both schemes. */
export const ART_COLORS = {
  paper: '#F3E7CB',
  ink: '#231F1A',
  gold: FIXED_COLORS.gold,
  vermilion: FIXED_COLORS.seal,
  indigo: '#2C4166',
  jade: '#24524C',
  celadon: '#74B5A8',
};

/** One colour for each seat. All carry white text. */
export const PLAYER_COLORS = [
  '#A8452F',
  '#35736C',
  '#4A6C96',
  '#9A5B1E',
  '#75628A',
  '#5F6E4C',
  '#9C3560',
  '#7F6615',
  '#4B5A6B',
  '#756650',
];
