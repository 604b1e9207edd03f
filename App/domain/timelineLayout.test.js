import fc from 'fast-check';
import { anyYear, anyYearCounts, createYearCount } from '../../test/yearCounts.js';
import { filterByView, getFigureCount } from './density.js';
import { LANGUAGES } from './languages.js';
import { createTimelineLayout, getOffsetAtPosition, getPositionAtOffset } from './timelineLayout.js';
import { ZOOM_LEVELS } from './timelineZoom.js';
import { addYears } from './years.js';

const SEED = { seed: 1911 };
const DEFAULTS = {
  events: [],
  view: 'china',
  yearsPerRow: 10,
  endYear: 400,
  width: 272,
  language: 'zh-Hans',
  fontScale: 1,
};
const anyOptions = fc.record({
  yearCounts: anyYearCounts,
  view: fc.constantFrom('china', 'world', 'all'),
  yearsPerRow: fc.constantFrom(...ZOOM_LEVELS),
  width: fc.integer({ min: 200, max: 1200 }),
  language: fc.constantFrom(...LANGUAGES),
  fontScale: fc.constantFrom(1, 1.35, 2),
});
const createLayout = options => createTimelineLayout({ ...DEFAULTS, ...options });
const assertForLayouts = predicate =>
  fc.assert(
    fc.property(anyOptions, options => predicate(createLayout(options), options)),
    SEED,
  );
const listColumns = layout => layout.rows.flatMap(row => row.columns);

const doFramesOverlap = (first, second) =>
  first.left < second.left + second.width &&
  second.left < first.left + first.width &&
  first.top < second.top + second.height &&
  second.top < first.top + first.height;

test('rows follow each other with no gap in years or in offset', () => {
  assertForLayouts(({ rows }) =>
    rows
      .slice(1)
      .every(
        (row, index) =>
          row.startYear === addYears(rows[index].endYear, 1) &&
          row.offset === rows[index].offset + rows[index].height,
      ),
  );
});

test('row heights are whole pixels', () => {
  assertForLayouts(({ rows }) => rows.every(row => Number.isInteger(row.height)));
});

test('every figure is counted in one row', () => {
  assertForLayouts((layout, { yearCounts, view }) => {
    const expected = filterByView(yearCounts, view).reduce(
      (sum, yearCount) => sum + getFigureCount(yearCount),
      0,
    );
    expect(listColumns(layout).reduce((sum, column) => sum + column.figureCount, 0)).toBe(expected);
  });
});

test('no two cards overlap', () => {
  assertForLayouts(layout =>
    listColumns(layout).every(({ frames }) =>
      frames.every((frame, index) => !frames.slice(0, index).some(other => doFramesOverlap(frame, other))),
    ),
  );
});

test('every column fits in its row', () => {
  assertForLayouts(({ rows }) =>
    rows.every(row =>
      row.columns.every(
        ({ frames, grid, height }) =>
          height < row.height && frames.every(frame => frame.left + frame.width <= grid.width + 0.01),
      ),
    ),
  );
});

test('getPositionAtOffset inverts getOffsetAtPosition', () => {
  fc.assert(
    fc.property(anyOptions, anyYear, (options, position) => {
      const layout = createLayout({
        ...options,
        yearCounts: [...options.yearCounts, createYearCount(-400)],
        view: 'all',
      });
      fc.pre(position > -399);
      expect(getPositionAtOffset(layout, getOffsetAtPosition(layout, position))).toBeCloseTo(position, 0);
    }),
    SEED,
  );
});

test('a decade of 400 figures gets a few cards and a line for the rest', () => {
  const [row] = createLayout({
    yearCounts: [createYearCount(100, { tier1Count: 5, tier2Count: 45, tier3Count: 350 })],
  }).rows;
  expect(row.columns[0]).toMatchObject({ figureCount: 400, nameLineCount: 1, frames: { length: 8 } });
});

test('an empty century is one row', () => {
  const { rows } = createLayout({ yearCounts: [createYearCount(99), createYearCount(200)], yearsPerRow: 1 });
  expect(rows[1]).toMatchObject({ startYear: 100, endYear: 199, isEmpty: true });
});
