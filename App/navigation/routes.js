import Milestone from 'lucide-react-native/icons/milestone';
import { FigureScreen } from '../features/figure/FigureScreen.jsx';
import { SearchScreen } from '../features/search/SearchScreen.jsx';
import { RangeScreen } from '../features/timeline/RangeScreen.jsx';
import { TimelineTab } from '../features/timeline/TimelineTab.jsx';
import { NotFoundScreen } from '../ui/NotFoundScreen.jsx';

// `link` is the route's entry in React Navigation's linking config. A route without one has no deep link.

export const TABS = [
  {
    name: 'Timeline',
    component: TimelineTab,
    icon: Milestone,
    link: { initialRouteName: 'Axis', screens: { Axis: 'timeline', Era: 'era/:year?' } },
  },
];

export const STACK_SCREENS = [
  { name: 'Search', component: SearchScreen, link: 'search', options: { animation: 'fade' } },
  { name: 'Range', component: RangeScreen, link: 'years/:startYear/:endYear' },
  {
    name: 'Figure',
    component: FigureScreen,
    link: { path: 'figure/:figureId', parse: { trail: text => text.split(',') } },
  },
  { name: 'NotFound', component: NotFoundScreen, link: '*' },
];
