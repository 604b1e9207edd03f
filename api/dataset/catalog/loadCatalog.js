import { readFile } from 'node:fs/promises';
import path from 'node:path';
import * as v from 'valibot';
import { parseDocument } from 'yaml';
import { listFiles, readJson } from '../files.js';
import { Collection, Event, Faction, Figure, MergeOverride, ReignEra } from './catalogSchemas.js';

const RECORD_KINDS = {
  figures: { pattern: /^figures\//, schema: Figure },
  events: { pattern: /^events\//, schema: Event },
  reignEras: { pattern: /^reign_eras\//, schema: ReignEra },
  factions: { pattern: /^factions\//, schema: Faction },
  collections: { pattern: /^collections\.yaml$/, schema: Collection },
  mergeOverrides: { pattern: /^merge_overrides\.yaml$/, schema: MergeOverride },
};

export const listCatalogFiles = contentDirectory => listFiles(contentDirectory, /\.(yaml|json)$/);

function parseFile(text, fileName, schema) {
  const document = parseDocument(text);
  if (document.errors.length > 0) {
    const problems = document.errors.map(error => ({ fileName, message: error.message.split('\n')[0] }));
    return { records: [], problems };
  }
  const yamlRecords = document.toJS() ?? [];
  if (!Array.isArray(yamlRecords))
    return { records: [], problems: [{ fileName, message: 'expected a list' }] };

  const records = [];
  const problems = [];
  for (const [index, yamlRecord] of yamlRecords.entries()) {
    const origin = { fileName, label: yamlRecord?.id ?? `record ${index + 1}` };
    const { success, output, issues } = v.safeParse(schema, yamlRecord);
    if (success) records.push({ ...output, origin, yamlRecord });
    else
      problems.push(
        ...issues.map(issue => ({ ...origin, field: v.getDotPath(issue), message: issue.message })),
      );
  }
  return { records, problems };
}

/** Returns `{catalog, problems}`. A record with a schema error is in `problems` and not in `catalog`. */
export async function loadCatalog(contentDirectory) {
  const catalog = {
    taxonomy: await readJson(path.join(contentDirectory, 'taxonomy.json')),
    ...Object.fromEntries(Object.keys(RECORD_KINDS).map(kind => [kind, []])),
  };
  const problems = [];
  for (const filePath of await listFiles(contentDirectory, /\.yaml$/)) {
    const fileName = path.relative(contentDirectory, filePath).replaceAll(path.sep, '/');
    const kind = Object.keys(RECORD_KINDS).find(name => RECORD_KINDS[name].pattern.test(fileName));
    if (!kind) {
      problems.push({ fileName, message: 'not a path that docs/content.md lists' });
      continue;
    }
    const parsed = parseFile(await readFile(filePath, 'utf8'), fileName, RECORD_KINDS[kind].schema);
    catalog[kind].push(...parsed.records);
    problems.push(...parsed.problems);
  }
  return { catalog, problems };
}

/** Returns the YAML records that the portrait generator draws. */
export const listPortraitRecords = catalog =>
  catalog.figures.filter(figure => figure.portrait).map(figure => figure.yamlRecord);
