import Library from 'lucide-react-native/icons/library';
import { BrowseScreen } from './BrowseScreen.jsx';
import { CollectionScreen } from './CollectionScreen.jsx';
import { CollectionsScreen } from './CollectionsScreen.jsx';
import { EventListScreen } from './EventListScreen.jsx';
import { FigureListScreen } from './FigureListScreen.jsx';

export const BROWSE_TAB = { name: 'Browse', component: BrowseScreen, icon: Library, link: 'browse' };

export const BROWSE_SCREENS = [
  { name: 'FigureList', component: FigureListScreen, link: 'figures' },
  { name: 'Collections', component: CollectionsScreen, link: 'collections' },
  { name: 'Collection', component: CollectionScreen, link: 'collection/:collectionId' },
  { name: 'Events', component: EventListScreen, link: 'events' },
];
