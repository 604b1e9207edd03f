import path from 'node:path';
import { parseArgs } from 'node:util';
import { RequestError } from 'got';
import { ImportError } from './importError.js';
import { importSnapshot } from './importSnapshot.js';

const REPORTED_LABEL_COUNT = 20;
const OPTIONS = {
  output: { type: 'string', default: 'build/snapshot' },
  cache: { type: 'string', default: 'build/import-cache' },
  refresh: { type: 'boolean', default: false },
  'china-limit': { type: 'string', default: '36000' },
  'world-limit': { type: 'string', default: '17000' },
  'likeness-limit': { type: 'string', default: '1200' },
  // Wikimedia allows 200 requests a minute.
  'request-interval': { type: 'string', default: '350' },
};

function readSettings({ env }) {
  if (!/\S@\S|^https?:\/\/\S/.test(env.IMPORT_CONTACT ?? '')) {
    throw new ImportError(
      'Set IMPORT_CONTACT to your email address or web page. Wikimedia requires it in the User-Agent.',
    );
  }
  const { values } = parseArgs({ options: OPTIONS });
  const readInteger = name => {
    if (/^\d+$/.test(values[name])) return Number(values[name]);
    throw new ImportError(`--${name} must be a non-negative integer, not "${values[name]}".`);
  };
  return {
    contact: env.IMPORT_CONTACT,
    endpoints: {
      sparqlUrl: env.WIKIDATA_SPARQL_URL ?? 'https://query.wikidata.org/sparql',
      wikidataApiUrl: env.WIKIDATA_API_URL ?? 'https://www.wikidata.org/w/api.php',
      commonsApiUrl: env.COMMONS_API_URL ?? 'https://commons.wikimedia.org/w/api.php',
    },
    outputDirectory: path.resolve(values.output),
    cacheDirectory: path.resolve(values.cache),
    shouldRefresh: values.refresh,
    figureLimits: { china: readInteger('china-limit'), world: readInteger('world-limit') },
    likenessLimit: readInteger('likeness-limit'),
    requestIntervalMs: readInteger('request-interval'),
  };
}

/** Prints a line for each whole percent. */
function reportProgress(stepName, completedCount, totalCount) {
  const getPercent = count => Math.floor((count * 100) / totalCount);
  if (getPercent(completedCount) > getPercent(completedCount - 1)) {
    console.log(`${stepName}: ${completedCount}/${totalCount} (${getPercent(completedCount)}%)`);
  }
}

function printSummary(
  { figureCount, relationCount, likenessCount, skipCounts, unmappedLabels },
  outputDirectory,
) {
  console.log(
    `Wrote ${figureCount} figures, ${relationCount} relations and ${likenessCount} likenesses to ${outputDirectory}`,
  );
  for (const [reason, count] of Object.entries(skipCounts)) console.log(`Skipped ${count}: ${reason}`);
  for (const [label, count] of unmappedLabels.slice(0, REPORTED_LABEL_COUNT)) {
    console.log(`Not in the mapping tables: "${label}" (${count} people)`);
  }
}

try {
  const settings = readSettings(process);
  const summary = await importSnapshot({ ...settings, reportProgress, logMessage: console.warn });
  printSummary(summary, settings.outputDirectory);
} catch (error) {
  const isExpected = error instanceof ImportError || error instanceof RequestError;
  console.error(isExpected ? error.message : error);
  console.error('The snapshot is unchanged. Run the command again to resume from the cached responses.');
  process.exitCode = 1;
}
