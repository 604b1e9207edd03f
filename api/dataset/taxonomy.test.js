import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import {
  encodeCategory,
  getCategoryPeriod,
  getCategoryPolity,
  listCategoryFields,
} from '../../App/data/categories.js';
import { addYears } from '../../App/domain/years.js';
import { readJson } from './files.js';
import { CONTENT_DIRECTORY } from './paths.js';

const taxonomy = await readJson(path.join(CONTENT_DIRECTORY, 'taxonomy.json'));
const { periods, polities, fields } = taxonomy;

/** The WCAG contrast ratio of white on `color`. */
function getWhiteContrast(color) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 1.05 / (0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05);
}

test('every colour carries white text at 4.5:1', () => {
  assert.deepEqual(
    [...periods, ...polities].filter(({ color }) => !(getWhiteContrast(color) >= 4.5)),
    [],
  );
});

test('adjacent periods differ in colour', () => {
  assert.deepEqual(
    periods.slice(1).filter((period, index) => period.color === periods[index].color),
    [],
  );
});

test('the periods leave no year out', () => {
  assert.deepEqual(
    periods.slice(1).filter((period, index) => period.startYear !== addYears(periods[index].endYear, 1)),
    [],
  );
});

test('the last period, polity and field fit in a category', () => {
  const [period, polity, field] = [periods, polities, fields].map(entries => entries.at(-1));
  const category = encodeCategory(
    { civilization: 'china', polityId: polity.id, periodId: period.id, fieldIds: [field.id] },
    taxonomy,
  );
  assert.deepEqual(
    [
      getCategoryPeriod(category, taxonomy),
      getCategoryPolity(category, taxonomy),
      listCategoryFields(category, taxonomy),
    ],
    [period, polity, [field]],
  );
});
