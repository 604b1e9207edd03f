import Settings from 'lucide-react-native/icons/settings';
import { AboutScreen } from './AboutScreen.jsx';
import { CreditsScreen } from './CreditsScreen.jsx';
import { SettingsScreen } from './SettingsScreen.jsx';

export const SETTINGS_TAB = { name: 'Settings', component: SettingsScreen, icon: Settings, link: 'settings' };

export const SETTINGS_SCREENS = [
  { name: 'About', component: AboutScreen, link: 'settings/about' },
  { name: 'Credits', component: CreditsScreen, link: 'settings/credits' },
];
