// Reads an open-data snapshot (see docs/importing.md) into dataset records.
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import * as v from 'valibot';
import { HistoricalDate, StatedRole } from './catalog/catalogSchemas.js';
import { DataError } from './DataError.js';
import { findYearError } from './figureYears.js';
import { resolveProjectPath } from './paths.js';

const DEFAULT_DIRECTORIES = ['build/snapshot', '../shared/open_data'].map(resolveProjectPath);
const FILE_NAMES = ['manifest.json', 'figures.jsonl', 'relations.jsonl'];

const OptionalString = v.nullish(v.string(), null);
const OptionalText = v.object({ zh: OptionalString, en: OptionalString });
const Names = v.optional(v.array(v.pipe(v.string(), v.nonEmpty())), []);

const Manifest = v.object({
  formatVersion: v.literal(1),
  isDevelopmentOnly: v.boolean(),
  sources: v.array(
    v.object({
      id: v.string(),
      name: v.string(),
      license: v.string(),
      url: v.string(),
      attribution: v.string(),
    }),
  ),
});

const createFigureSchema = ({ polities, fields }, sources) =>
  v.object({
    id: v.string(),
    names: v.object({
      zh: v.pipe(v.string(), v.regex(/\p{L}/u)),
      en: OptionalString,
      birth: Names,
      courtesy: Names,
      art: Names,
      temple: Names,
      posthumous: Names,
      aliases: Names,
    }),
    gender: v.nullable(v.picklist(['female', 'male'])),
    birth: v.nullable(HistoricalDate),
    death: v.nullable(HistoricalDate),
    floruitYear: v.nullish(v.pipe(v.number(), v.integer(), v.notValue(0)), null),
    polityId: v.picklist(
      polities.map(({ id }) => id),
      'not in taxonomy.json',
    ),
    fieldIds: v.array(
      v.picklist(
        fields.map(({ id }) => id),
        'not in taxonomy.json',
      ),
    ),
    positions: v.optional(v.array(OptionalText), []),
    description: OptionalText,
    prominence: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
    sourceId: v.picklist(
      sources.map(({ id }) => id),
      'not in manifest.json',
    ),
    sourceUrl: OptionalString,
    likeness: v.nullable(
      v.object({
        fileName: v.pipe(v.string(), v.regex(/^[\w-]+\.webp$/)),
        author: OptionalString,
        license: v.string(),
        sourceUrl: OptionalString,
      }),
    ),
  });

const Relation = v.object({ fromId: v.string(), toId: v.string(), role: StatedRole });

function toFigure({ names: { zh, en, birth: birthName, ...otherNames }, ...record }) {
  return {
    id: record.id,
    name: { zh, en },
    names: { birthName, ...otherNames },
    gender: record.gender,
    birth: record.birth,
    death: record.death,
    floruitYear: record.floruitYear,
    polityId: record.polityId,
    fieldIds: record.fieldIds,
    percentile: record.prominence,
    offices: record.positions,
    summary: { zh: record.description.zh || null, en: record.description.en || null },
    highlights: [],
    clues: [],
    portrait: null,
    factionId: null,
    source: { id: record.sourceId, url: record.sourceUrl },
    likeness: record.likeness,
    mergedIds: [],
  };
}

function parseRecord(schema, json, location) {
  try {
    return v.parse(schema, JSON.parse(json));
  } catch (error) {
    const field = v.isValiError(error) ? `${v.getDotPath(error.issues[0])}: ` : '';
    throw new DataError(`${location}: ${field}${error.message}`);
  }
}

async function readJsonLines(filePath, schema) {
  const lines = (await readFile(filePath, 'utf8')).split('\n');
  return lines.flatMap((line, index) =>
    line ? [parseRecord(schema, line, `${filePath}:${index + 1}`)] : [],
  );
}

/**
 * Returns `OPEN_DATA_DIRECTORY`, else the first default directory that holds a snapshot, else null.
 * An empty `OPEN_DATA_DIRECTORY` selects no snapshot.
 */
export function findSnapshotDirectory(environment = process.env) {
  const hasSnapshot = directory => existsSync(path.join(directory, 'manifest.json'));
  const configuredDirectory = environment.OPEN_DATA_DIRECTORY;
  if (configuredDirectory === undefined) return DEFAULT_DIRECTORIES.find(hasSnapshot) ?? null;
  if (configuredDirectory === '') return null;
  if (!hasSnapshot(configuredDirectory)) {
    throw new DataError(`OPEN_DATA_DIRECTORY has no manifest.json: ${configuredDirectory}`);
  }
  return path.resolve(configuredDirectory);
}

export const listSnapshotFiles = directory =>
  directory ? FILE_NAMES.map(name => path.join(directory, name)) : [];

export async function readManifest(directory) {
  const manifestPath = path.join(directory, 'manifest.json');
  return parseRecord(Manifest, await readFile(manifestPath, 'utf8'), manifestPath);
}

/**
 * Returns `{isDevelopmentOnly, sources, figures, relations, warnings}`, all empty for a null `directory`.
 * A figure with impossible years is reported in `warnings` and left out.
 */
export async function loadSnapshot(directory, taxonomy) {
  if (!directory) return { isDevelopmentOnly: false, sources: [], figures: [], relations: [], warnings: [] };
  const [, figuresPath, relationsPath] = listSnapshotFiles(directory);
  const { isDevelopmentOnly, sources } = await readManifest(directory);
  const figuresById = new Map();
  const warnings = [];
  for (const record of await readJsonLines(figuresPath, createFigureSchema(taxonomy, sources))) {
    const error = figuresById.has(record.id) ? { field: 'id', message: 'repeated' } : findYearError(record);
    if (error) warnings.push(`${figuresPath}: ${record.id}: ${error.field}: ${error.message} (left out)`);
    else figuresById.set(record.id, toFigure(record));
  }
  const relations = await readJsonLines(relationsPath, Relation);
  return { isDevelopmentOnly, sources, figures: [...figuresById.values()], relations, warnings };
}
