import { SearchScreen } from './SearchScreen.jsx';

export const SEARCH_SCREENS = [
  { name: 'Search', component: SearchScreen, link: 'search', options: { animation: 'fade' } },
];
