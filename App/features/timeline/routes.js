import Milestone from 'lucide-react-native/icons/milestone';
import { RangeScreen } from './RangeScreen.jsx';
import { TimelineTab } from './TimelineTab.jsx';

export const TIMELINE_TAB = {
  name: 'Timeline',
  component: TimelineTab,
  icon: Milestone,
  link: { initialRouteName: 'Axis', screens: { Axis: 'timeline', Era: 'era/:year?' } },
};

export const TIMELINE_SCREENS = [
  { name: 'Range', component: RangeScreen, link: 'years/:startYear/:endYear' },
];
