export const SCENES = [
  { name: 'figure-top', path: '/figure/li_bai' },
  { name: 'figure-not-found', path: '/figure/nobody' },
];
