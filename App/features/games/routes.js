import Dices from 'lucide-react-native/icons/dices';
import { GamesScreen } from './GamesScreen.jsx';
import { GameHistoryScreen } from './history/GameHistoryScreen.jsx';
import { PartyScreen } from './party/PartyScreen.jsx';
import { SoloLevelsScreen } from './solo/SoloLevelsScreen.jsx';
import { SoloScreen } from './solo/SoloScreen.jsx';
import { UndercoverScreen } from './undercover/UndercoverScreen.jsx';

const GAME_OPTIONS = { isImmersive: true };

export const GAMES_TAB = { name: 'Games', component: GamesScreen, icon: Dices, link: 'games' };

export const GAMES_SCREENS = [
  { name: 'Solo', component: SoloScreen, link: 'games/solo', options: GAME_OPTIONS },
  { name: 'SoloLevels', component: SoloLevelsScreen, link: 'games/levels' },
  { name: 'Party', component: PartyScreen, link: 'games/party', options: GAME_OPTIONS },
  { name: 'Undercover', component: UndercoverScreen, link: 'games/undercover', options: GAME_OPTIONS },
  { name: 'GameHistory', component: GameHistoryScreen, link: 'games/history' },
];
