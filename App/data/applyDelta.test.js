import fc from 'fast-check';
import { createBaselineDelta, createDelta } from '../../api/dataset/publish/createDelta.js';
import { createTestDataStore, createTestDriver } from '../../test/createTestDataStore.js';
import { createTestDelta, dumpDatabase } from '../../test/createTestDelta.js';
import { SAMPLE_RECORDS } from '../../test/sampleRecords.js';
import { applyDelta } from './applyDelta.js';
import { getColumnNames } from './schema.js';

describe('after a delta', () => {
  function createUpdatedReader() {
    const dataStore = createTestDataStore();
    dataStore.getReader('en').listYearCounts();
    dataStore.applyDelta(createTestDelta());
    return dataStore.getReader('en');
  }

  test('the version and a changed figure are new', () => {
    const reader = createUpdatedReader();
    expect([reader.getDatasetInfo().version, reader.getFigure('li_bai').summary]).toEqual([
      2,
      'A new summary.',
    ]);
  });

  test('search finds an added figure and not a removed one', () => {
    const reader = createUpdatedReader();
    expect([reader.search('贺知章').figures.length, reader.search('白行简').figures.length]).toEqual([1, 0]);
  });

  test('the year counts are new', () => {
    expect(createUpdatedReader().listYearCounts()).toContainEqual(
      expect.objectContaining({ year: 659, tier3Count: 1 }),
    );
  });

  test('an added figure has no portrait, since its image is not in the app', () => {
    const figures = [...SAMPLE_RECORDS.figures, { ...SAMPLE_RECORDS.figures[1], id: 'added' }];
    const dataStore = createTestDataStore();
    dataStore.applyDelta(createTestDelta({ ...SAMPLE_RECORDS, version: 2, figures }));
    expect(dataStore.getReader('en').getFigure('added').hasPortrait).toBe(false);
  });
});

test('returns what changed', () => {
  expect(applyDelta(createTestDriver(), createTestDelta())).toEqual({
    addedFigureCount: 1,
    updatedFigureCount: 1,
    removedFigureCount: 1,
    changedEventCount: 0,
    figureIds: ['li_bai', 'Q6'],
  });
});

test('a reader keeps its identity until the data changes', () => {
  const dataStore = createTestDataStore();
  const reader = dataStore.getReader('en');
  expect(dataStore.getReader('en')).toBe(reader);
  dataStore.applyDelta(createTestDelta());
  expect(dataStore.getReader('en')).not.toBe(reader);
});

test('applying a delta twice notifies a listener once', () => {
  const dataStore = createTestDataStore();
  const listener = jest.fn();
  dataStore.subscribe(listener);
  dataStore.applyDelta(createTestDelta());
  dataStore.applyDelta(createTestDelta());
  expect(listener).toHaveBeenCalledTimes(1);
});

const setFigureColumn = (columnName, value) => delta => {
  delta.tables.figures.upserts[0][getColumnNames('figures').indexOf(columnName)] = value;
};

test.each([
  ['an unknown table', delta => (delta.tables.sqlite_master = { upserts: [], deletes: [] }), /Invalid delta/],
  ['a short row', delta => delta.tables.figures.upserts[0].pop(), /expected a row/],
  ['a null key', setFigureColumn('rank', null), /expected a row/],
  ['text in an integer column', setFigureColumn('tier', 'first'), /INTEGER column/],
  ['malformed JSON in a column', setFigureColumn('details_en', '{'), /CHECK constraint/],
  ['an unknown role', delta => (delta.tables.relations.upserts[0][2] = 'rival'), /unknown role/],
  ['an unknown polity', setFigureColumn('polity_id', 'atlantis'), /missing atlantis/],
  [
    'a relation to an unknown figure',
    delta => (delta.tables.relations.upserts[0][1] = 'nobody'),
    /missing nobody/,
  ],
  [
    'a removed figure whose search keys remain',
    delta => (delta.tables.search_keys.deletes = []),
    /search_keys.rank/,
  ],
  ['a new rank without new search keys', setFigureColumn('rank', 1), /search_keys.rank/],
  [
    'a removed event that has participants',
    delta => (delta.tables.events = { upserts: [], deletes: [['red_cliffs']] }),
    /missing red_cliffs/,
  ],
  ['a version that its metadata lacks', delta => (delta.version = 3), /metadata has version 2/],
  [
    'a wrong figure count',
    delta => delta.tables.metadata.upserts.push(['figureCount', '7']),
    /figureCount 7/,
  ],
  ['a newer schema', delta => delta.schemaVersion++, /schemaVersion/],
  ['a newer base version', delta => delta.baseVersion++, /baseVersion/],
])('a delta with %s is refused and changes nothing', (_, corruptDelta, expectedMessage) => {
  const driver = createTestDriver();
  const delta = createTestDelta();
  corruptDelta(delta);
  expect(() => applyDelta(driver, delta)).toThrow(expectedMessage);
  expect(dumpDatabase(driver)).toEqual(dumpDatabase(createTestDriver()));
});

test('a failure at any statement leaves the previous version whole', () => {
  const delta = createTestDelta();
  const countingDriver = { query: jest.fn(createTestDriver().query) };
  applyDelta(countingDriver, delta);
  const driver = createTestDriver();
  const expectedTables = dumpDatabase(driver);

  for (const failingIndex of countingDriver.query.mock.calls.keys()) {
    let statementIndex = 0;
    const query = (sql, params) => {
      if (statementIndex++ === failingIndex) throw new Error('disk I/O error');
      return driver.query(sql, params);
    };
    expect(() => applyDelta({ query }, delta)).toThrow('disk I/O error');
    expect(dumpDatabase(driver)).toEqual(expectedTables);
  }
});

/** Returns the sample with `edits` applied: one per figure, by index. */
function editSample({ edits, events, reignEras }, version) {
  const figures = SAMPLE_RECORDS.figures.flatMap((figure, index) => {
    const changes = {
      keep: {},
      rename: { name: { zh: `${figure.name.zh}公`, en: figure.name.en } },
      demote: { tier: 3, prominence: version },
      redate: { birth: { year: 700 + version, precision: 'circa' }, death: null },
    }[edits[index]];
    // The quiz figures stay, since their names supply each other's tiles.
    return changes || figure.clues.length > 0 ? [{ ...figure, ...changes }] : [];
  });
  const isPresent = id => figures.some(figure => figure.id === id);
  return {
    ...SAMPLE_RECORDS,
    version,
    figures,
    reignEras,
    relations: SAMPLE_RECORDS.relations.filter(({ fromId, toId }) => isPresent(fromId) && isPresent(toId)),
    events: events.map(event => ({ ...event, participantIds: event.participantIds.filter(isPresent) })),
    collections: SAMPLE_RECORDS.collections.map(collection => ({
      ...collection,
      figureIds: collection.figureIds.filter(isPresent),
    })),
  };
}

test('any older version plus the newest delta equals a fresh build of the newest version', () => {
  const { length } = SAMPLE_RECORDS.figures;
  const release = fc.record({
    edits: fc.array(fc.constantFrom('keep', 'keep', 'keep', 'remove', 'rename', 'demote', 'redate'), {
      minLength: length,
      maxLength: length,
    }),
    events: fc.subarray(SAMPLE_RECORDS.events),
    reignEras: fc.subarray(SAMPLE_RECORDS.reignEras),
  });
  fc.assert(
    fc.property(fc.array(release, { minLength: 2, maxLength: 5 }), releases => {
      const drivers = releases.map((edits, index) => createTestDriver(editSample(edits, index + 1)));
      const delta = drivers
        .slice(1)
        .reduce(
          (previousDelta, driver, index) =>
            createDelta({ previousDriver: drivers[index], previousDelta, driver }),
          createBaselineDelta(drivers[0]),
        );
      for (const driver of drivers) {
        applyDelta(driver, JSON.parse(JSON.stringify(delta)));
        expect(dumpDatabase(driver)).toEqual(dumpDatabase(drivers.at(-1)));
      }
      drivers.forEach(driver => driver.close());
    }),
    { seed: 1, numRuns: 20 },
  );
});
