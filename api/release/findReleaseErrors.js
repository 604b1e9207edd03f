/** Hostnames that can never reach a published host (RFC 2606). */
const RESERVED_HOSTNAME = /(^|\.)(localhost|example|test|invalid|example\.(com|net|org))$/;

function findDatasetErrors(dataset) {
  if (!dataset) return ['build/assets/dataset.json is missing. Run "npm run data:build".'];
  if (dataset.isDevelopmentOnly === false) return [];
  return [
    'The bundled dataset is marked isDevelopmentOnly. Build it from the output of "npm run data:import".',
  ];
}

function findHostErrors(hostUrl) {
  const url = URL.canParse(hostUrl) ? new URL(hostUrl) : null;
  if (url?.protocol === 'https:' && !RESERVED_HOSTNAME.test(url.hostname) && !hostUrl.endsWith('/'))
    return [];
  return [
    `hostUrl in app.json must be the published host's HTTPS address with no trailing slash, not "${hostUrl}".`,
  ];
}

/** Returns why a release build must fail. `dataset` is the content of dataset.json, or null. */
export const findReleaseErrors = ({ dataset, hostUrl }) => [
  ...findDatasetErrors(dataset),
  ...findHostErrors(hostUrl),
];
