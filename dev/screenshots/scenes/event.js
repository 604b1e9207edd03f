import { scrollToHeading } from './figure.js';

const PATH = '/event/an_lushan_rebellion';

export const SCENES = [
  { name: 'event-top', path: PATH },
  { name: 'event-sequence', path: PATH, prepare: scrollToHeading('event:stages.cause') },
  { name: 'event-participants', path: PATH, prepare: scrollToHeading('event:participants') },
  { name: 'event-world', path: '/event/second_punic_war' },
  { name: 'event-not-found', path: '/event/nothing' },
];
