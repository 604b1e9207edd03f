// The database layout, shared by the build, the publisher and the app. docs/data.md explains each table.

/** Raise this with any change to the tables or to the meaning of a stored value. */
export const SCHEMA_VERSION = 1;

/** Longest accepted life in years. It bounds the index range of lifespan queries. */
export const MAX_LIFESPAN = 150;

const TEXT = 'TEXT NOT NULL';
const INTEGER = 'INTEGER NOT NULL';
/** Marks a column of JSON text, which `CREATE_TABLE_STATEMENTS` turns into TEXT with a check. */
const JSON_TEXT = 'JSON NOT NULL';
const FIGURE_ID = 'TEXT NOT NULL REFERENCES figures (id)';
const POLITY_ID = 'TEXT NOT NULL REFERENCES polities (id)';

/** One column per language. The traditional column is null where it equals the simplified one. */
const localized = (name, type = TEXT) => ({
  [`${name}_hans`]: type,
  [`${name}_hant`]: type.replace(' NOT NULL', ''),
  [`${name}_en`]: type,
});
const yearRange = { start_year: INTEGER, end_year: INTEGER };

export const TABLES = {
  metadata: { primaryKey: ['name'], columns: { name: TEXT, value: JSON_TEXT } },
  periods: { primaryKey: ['id'], columns: { id: TEXT, ...localized('name'), ...yearRange, color: TEXT } },
  polities: {
    primaryKey: ['id'],
    columns: {
      id: TEXT,
      sort_order: INTEGER,
      ...localized('name'),
      civilization: TEXT,
      ...yearRange,
      period_id: 'TEXT REFERENCES periods (id)',
      color: TEXT,
    },
  },
  fields: { primaryKey: ['id'], columns: { id: TEXT, sort_order: INTEGER, ...localized('name') } },
  factions: { primaryKey: ['id'], columns: { id: TEXT, ...localized('name') } },
  reign_eras: {
    primaryKey: ['sort_order'],
    columns: {
      sort_order: INTEGER,
      ...localized('name'),
      polity_id: POLITY_ID,
      ...yearRange,
      first_regnal_year: INTEGER,
    },
  },
  figures: {
    primaryKey: ['rank'],
    hasRowId: true,
    columns: {
      rank: INTEGER,
      id: 'TEXT NOT NULL UNIQUE',
      tier: INTEGER,
      is_chinese: INTEGER,
      polity_id: POLITY_ID,
      category: INTEGER,
      position_year: INTEGER,
      end_year: INTEGER,
      has_both_dates: INTEGER,
      birth_year: 'INTEGER',
      birth_precision: 'TEXT',
      death_year: 'INTEGER',
      death_precision: 'TEXT',
      floruit_year: 'INTEGER',
      gender: 'TEXT',
      main_field_id: 'TEXT REFERENCES fields (id)',
      ...localized('name'),
      ...localized('summary', 'TEXT'),
      other_names_hans: 'JSON',
      other_names_hant: 'JSON',
      readings: TEXT,
      sort_key_zh: TEXT,
      sort_key_en: TEXT,
      ...localized('details', 'JSON'),
      faction_id: 'TEXT REFERENCES factions (id)',
      source_id: 'TEXT',
      source_url: 'TEXT',
    },
  },
  merged_ids: { primaryKey: ['id'], columns: { id: TEXT, figure_id: FIGURE_ID } },
  search_keys: {
    primaryKey: ['tier', 'search_key', 'rank'],
    columns: {
      tier: INTEGER,
      search_key: TEXT,
      rank: 'INTEGER NOT NULL REFERENCES figures (rank)',
      match_group: INTEGER,
    },
  },
  title_keys: {
    primaryKey: ['kind', 'search_key', 'target_id'],
    columns: { kind: TEXT, search_key: TEXT, target_id: TEXT, is_whole: INTEGER },
  },
  relations: {
    primaryKey: ['figure_id', 'other_id', 'role'],
    columns: { figure_id: FIGURE_ID, other_id: FIGURE_ID, role: TEXT },
  },
  events: {
    primaryKey: ['id'],
    hasRowId: true,
    columns: {
      id: TEXT,
      year: INTEGER,
      end_year: 'INTEGER',
      civilization: TEXT,
      prominence: INTEGER,
      ...localized('title'),
      ...localized('summary'),
      ...localized('details', JSON_TEXT),
    },
  },
  event_participants: {
    primaryKey: ['event_id', 'figure_id'],
    columns: { event_id: 'TEXT NOT NULL REFERENCES events (id)', figure_id: FIGURE_ID, sort_order: INTEGER },
  },
  collections: {
    primaryKey: ['id'],
    columns: { id: TEXT, sort_order: INTEGER, ...localized('title'), ...localized('introduction') },
  },
  collection_members: {
    primaryKey: ['collection_id', 'figure_id'],
    columns: {
      collection_id: 'TEXT NOT NULL REFERENCES collections (id)',
      figure_id: FIGURE_ID,
      sort_order: INTEGER,
    },
  },
  quiz_items: {
    primaryKey: ['level'],
    hasRowId: true,
    columns: {
      level: INTEGER,
      figure_id: FIGURE_ID,
      ...localized('clues', JSON_TEXT),
      tiles_hans: TEXT,
      tiles_hant: TEXT,
      tile_readings: TEXT,
    },
  },
  year_counts: {
    primaryKey: ['century', 'civilization'],
    hasRowId: true,
    columns: { century: INTEGER, civilization: TEXT, counts: JSON_TEXT },
  },
  category_counts: { primaryKey: ['category'], columns: { category: INTEGER, figure_count: INTEGER } },
  // Describes image files in the app bundle, which a delta cannot change.
  bundled_images: {
    primaryKey: ['figure_id'],
    isBundleOnly: true,
    columns: { figure_id: TEXT, has_portrait: INTEGER, likeness: 'JSON' },
  },
};

export const DELTA_TABLE_NAMES = Object.keys(TABLES).filter(tableName => !TABLES[tableName].isBundleOnly);

export const getKeyIndexes = tableName =>
  TABLES[tableName].primaryKey.map(name => getColumnNames(tableName).indexOf(name));

/** Every foreign key, as `{tableName, columnName, parentTableName, parentColumnName}`. */
export const FOREIGN_KEYS = Object.entries(TABLES).flatMap(([tableName, { columns }]) =>
  Object.entries(columns).flatMap(([columnName, type]) => {
    const match = /REFERENCES (\w+) \((\w+)\)/.exec(type);
    return match ? [{ tableName, columnName, parentTableName: match[1], parentColumnName: match[2] }] : [];
  }),
);

export const getColumnNames = tableName => Object.keys(TABLES[tableName].columns);

export const CREATE_TABLE_STATEMENTS = Object.entries(TABLES).map(([tableName, table]) => {
  const columns = Object.entries(table.columns).map(
    ([name, type]) => `${name} ${type.replace(/^JSON/, `TEXT CHECK (json_valid(${name}))`)}`,
  );
  const options = table.hasRowId ? 'STRICT' : 'STRICT, WITHOUT ROWID';
  return `CREATE TABLE ${tableName} (${columns.join(', ')}, PRIMARY KEY (${table.primaryKey})) ${options}`;
});

// Every index of `figures` also holds `rank`, the row id, so a page is chosen without reading a figure's row.
export const CREATE_INDEX_STATEMENTS = [
  'CREATE INDEX figures_by_lifespan ON figures (tier, is_chinese, position_year, end_year, has_both_dates)',
  'CREATE INDEX figures_by_category ON figures (category)',
  'CREATE INDEX figures_by_rank ON figures (rank, category)',
  'CREATE INDEX figures_by_year ON figures (position_year, rank, category)',
  'CREATE INDEX figures_by_name_zh ON figures (sort_key_zh, rank, category)',
  'CREATE INDEX figures_by_name_en ON figures (sort_key_en, rank, category)',
  'CREATE INDEX event_participants_by_figure ON event_participants (figure_id)',
];
