import { PosterScreen } from './PosterScreen.jsx';

export const POSTER_SCREENS = [{ name: 'Poster', component: PosterScreen, link: 'poster/:figureId' }];
