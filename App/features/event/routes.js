import { EventScreen } from './EventScreen.jsx';

export const EVENT_SCREENS = [{ name: 'Event', component: EventScreen, link: 'event/:eventId' }];
