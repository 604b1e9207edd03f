// The format of docs/content.md. Each schema validates a YAML record and converts it to a dataset record.
import { readFileSync } from 'node:fs';
import * as v from 'valibot';
import { NAME_KINDS } from '../../../App/domain/chineseNames.js';
import { getInverseRole, RELATION_ROLES } from '../../../App/domain/relations.js';
import { containsHan } from '../../../App/domain/searchKeys.js';
import { resolveProjectPath } from '../paths.js';

const OPTIONAL_PORTRAIT_KEYS = ['skin', 'hair', 'accessory'];
const LANGUAGE_SEPARATOR = /\s+\|\s+/;

const portraitVocabulary = JSON.parse(
  readFileSync(resolveProjectPath('api/portraits/vocabulary.json'), 'utf8'),
);

const Id = v.pipe(v.string(), v.regex(/^[a-z][a-z0-9_]*$/, 'expected a snake_case id'));
const ImportId = v.pipe(
  v.string(),
  v.regex(/^(Q|[a-z]+_)\d+$/, 'expected an id such as Q1405 or zhwiki_12345'),
);
const Year = v.pipe(v.number(), v.integer(), v.notValue(0, 'there is no year 0'));
const Prominence = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(100));
const Name = v.pipe(v.string(), v.trim(), v.regex(/^[^|]+$/, 'expected one name without "|"'));

const uniqueList = item =>
  v.pipe(
    v.array(item),
    v.check(items => new Set(items).size === items.length, 'an entry is repeated'),
  );
const optionalList = item => v.optional(uniqueList(item), []);

const Text = v.pipe(
  v.string(),
  v.transform(text => text.trim().split(LANGUAGE_SEPARATOR)),
  v.check(
    parts => parts.length === 2 && containsHan(parts[0]) && /[a-z]/i.test(parts[1]),
    'expected both languages, as "简体中文 | English"',
  ),
  v.transform(([zh, en]) => ({ zh, en })),
);

/** A source may be cited in one form for all languages. */
const Citation = v.pipe(
  v.string(),
  v.nonEmpty(),
  v.transform(text => {
    const [zh, en = zh] = text.trim().split(LANGUAGE_SEPARATOR);
    return { zh, en };
  }),
);

function expandDate(date) {
  if (typeof date === 'number') return { year: date, precision: 'year' };
  const circaYear = typeof date === 'string' && /^c\. (-?\d+)$/.exec(date)?.[1];
  return circaYear ? { year: Number(circaYear), precision: 'circa' } : date;
}

export const HistoricalDate = v.strictObject(
  { year: Year, precision: v.picklist(['year', 'circa', 'decade', 'century']) },
  'expected 701, "c. 704" or {year, precision}',
);
const OptionalDate = v.pipe(
  v.nullish(v.unknown(), null),
  v.transform(expandDate),
  v.nullable(HistoricalDate),
);

const Portrait = v.strictObject(
  Object.fromEntries(
    Object.entries(portraitVocabulary).map(([key, values]) => {
      const value = v.picklist(values, issue => `${issue.received} is not in api/portraits/vocabulary.json`);
      return [key, OPTIONAL_PORTRAIT_KEYS.includes(key) ? v.optional(value) : value];
    }),
  ),
);

export const StatedRole = v.picklist(
  RELATION_ROLES.filter(getInverseRole),
  issue => `${issue.received} is not a role that can be stated`,
);

const toFigure = record => ({
  id: record.id,
  name: record.name,
  names: Object.fromEntries(NAME_KINDS.map(kind => [kind, record[kind]])),
  gender: record.gender,
  birth: record.birth,
  death: record.death,
  floruitYear: record.floruit,
  polityId: record.polity,
  fieldIds: record.fields,
  prominence: record.prominence,
  offices: record.offices,
  summary: record.summary,
  highlights: record.highlights,
  clues: record.clues,
  portrait: record.portrait,
  factionId: record.faction,
  relations: Object.entries(record.relations).flatMap(([role, ids]) =>
    ids.map(toId => ({ fromId: record.id, toId, role })),
  ),
  source: null,
  likeness: null,
  mergedIds: [],
});

export const Figure = v.pipe(
  v.strictObject({
    id: Id,
    name: Text,
    ...Object.fromEntries(NAME_KINDS.map(kind => [kind, optionalList(Name)])),
    gender: v.picklist(['female', 'male']),
    birth: OptionalDate,
    death: OptionalDate,
    floruit: v.nullish(Year, null),
    polity: Id,
    fields: v.pipe(uniqueList(Id), v.minLength(1), v.maxLength(3)),
    prominence: Prominence,
    faction: v.nullish(Id, null),
    offices: optionalList(Text),
    summary: Text,
    highlights: optionalList(Text),
    clues: optionalList(Text),
    portrait: v.nullish(
      v.lazy(input => (input === 'ornament' ? v.string() : Portrait)),
      null,
    ),
    relations: v.optional(v.record(StatedRole, uniqueList(Id)), {}),
  }),
  v.transform(toFigure),
);

export const Event = v.pipe(
  v.strictObject({
    id: Id,
    title: Text,
    year: Year,
    endYear: v.nullish(Year, null),
    civilization: v.picklist(['china', 'world']),
    prominence: Prominence,
    summary: Text,
    cause: Text,
    course: Text,
    result: Text,
    impact: Text,
    participants: uniqueList(Id),
    sources: v.pipe(v.array(Citation), v.minLength(1)),
  }),
  v.transform(({ participants, ...event }) => ({ ...event, participantIds: participants })),
);

export const ReignEra = v.pipe(
  v.strictObject({
    name: Text,
    polity: Id,
    startYear: Year,
    endYear: Year,
    firstRegnalYear: v.optional(v.pipe(v.number(), v.integer(), v.minValue(1)), 1),
  }),
  v.transform(({ polity, ...era }) => ({ ...era, polityId: polity })),
);

export const MergeOverride = v.pipe(
  v.strictObject({
    id: Id,
    same: optionalList(ImportId),
    different: optionalList(ImportId),
    unrelated: optionalList(ImportId),
  }),
  v.transform(({ id, same, different, unrelated }) => ({
    id,
    sameIds: same,
    differentIds: different,
    unrelatedIds: unrelated,
  })),
);

export const Faction = v.strictObject({ id: Id, name: Text });

export const Collection = v.pipe(
  v.strictObject({
    id: Id,
    title: Text,
    introduction: Text,
    figures: v.pipe(uniqueList(Id), v.minLength(1)),
  }),
  v.transform(({ figures, ...collection }) => ({ ...collection, figureIds: figures })),
);
