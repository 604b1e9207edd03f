import { createBaselineDelta, createDelta, dumpTable } from '../api/dataset/publish/createDelta.js';
import { DELTA_TABLE_NAMES } from '../App/data/schema.js';
import { createTestDriver } from './createTestDataStore.js';
import { createImportedFigure, createRelation } from './factories.js';
import { SAMPLE_RECORDS } from './sampleRecords.js';

/** Version 2 of the sample: `li_bai` has a new summary, `Q6` is added as his friend, and `Q3` is removed. */
export const UPDATED_SAMPLE_RECORDS = {
  ...SAMPLE_RECORDS,
  version: 2,
  figures: [
    ...SAMPLE_RECORDS.figures
      .filter(({ id }) => id !== 'Q3')
      .map(figure =>
        figure.id === 'li_bai' ? { ...figure, summary: { zh: '新的简介。', en: 'A new summary.' } } : figure,
      ),
    createImportedFigure({ id: 'Q6', name: '贺知章', birth: 659, death: 744 }),
  ],
  relations: [...SAMPLE_RECORDS.relations, createRelation('li_bai', 'friend', 'Q6')],
};

/** Returns the publisher's delta from the sample dataset to `records`. */
export function createTestDelta(records = UPDATED_SAMPLE_RECORDS) {
  const previousDriver = createTestDriver();
  return createDelta({
    previousDriver,
    previousDelta: createBaselineDelta(previousDriver),
    driver: createTestDriver(records),
  });
}

/** Returns the content of every table that a delta covers, for comparing two databases. */
export const dumpDatabase = driver =>
  Object.fromEntries(DELTA_TABLE_NAMES.map(name => [name, dumpTable(driver, name)]));
