export const SCENES = [
  { name: 'search-suggestions', path: '/search' },
  { name: 'search-results', path: '/search?query=太白' },
  { name: 'search-jump', path: '/search?query=贞观' },
  { name: 'search-empty', path: '/search?query=xqzv' },
  { name: 'search-too-long', path: `/search?query=${'长'.repeat(41)}` },
];
