import { CARD_GAP, getCardGrid, layOutCards } from './cardLayout.js';
import { listCivilizations } from './density.js';
import { getBucketIndex, getBucketRange, toOrdinal } from './years.js';

export const ROW_PADDING = 8;
export const COLUMN_GAP = 8;

const EMPTY_ROW_HEIGHT = 44;
const MAX_EVENTS_PER_ROW = 3;
const NO_FIGURES = [0, 0, 0];

/**
 * Lays the whole timeline out from counts alone, so any year's offset is known without loading a figure.
 * `width` is the width left for cards. A row is `{startYear, endYear, offset, height, events, columns}`; a run of empty
 * buckets within one century is a single short row.
 */
export function createTimelineLayout({
  yearCounts,
  events,
  view,
  yearsPerRow,
  endYear,
  width,
  language,
  fontScale,
}) {
  const civilizations = listCivilizations(view);
  const buckets = groupIntoBuckets({ yearCounts, events, civilizations, yearsPerRow });
  const columnWidth = (width - COLUMN_GAP * (civilizations.length - 1)) / civilizations.length;
  const eventHeight = Math.ceil(16 + (language === 'en' ? 28 : 22) * fontScale);
  const getGrids = hasLongYears =>
    civilizations.map(civilization =>
      getCardGrid({
        width: columnWidth,
        language,
        fontScale,
        showsPolity: civilization === 'world',
        hasLongYears,
      }),
    );
  const grids = { bce: getGrids(true), ce: getGrids(false) };

  const lastIndex = Math.max(getBucketIndex(endYear, yearsPerRow), ...buckets.keys());
  const rows = [];
  let offset = 0;
  for (let index = Math.min(lastIndex, ...buckets.keys()); index <= lastIndex; index++) {
    const range = getBucketRange(index, yearsPerRow);
    const bucket = buckets.get(index);
    if (range.startYear > range.endYear) continue;
    if (!bucket && rows.at(-1)?.isEmpty && range.startYear % 100 !== 0 && range.startYear !== 1) {
      rows.at(-1).endYear = range.endYear;
      continue;
    }
    const content = bucket
      ? layOutBucket({
          bucket,
          civilizations,
          grids: grids[index < 0 ? 'bce' : 'ce'],
          eventHeight,
          yearsPerRow,
        })
      : { isEmpty: true, events: [], columns: [], height: EMPTY_ROW_HEIGHT };
    rows.push({ ...range, ...content, offset });
    offset += content.height;
  }
  return { rows, height: offset, eventHeight };
}

function groupIntoBuckets({ yearCounts, events, civilizations, yearsPerRow }) {
  const buckets = new Map();
  function getBucket(year) {
    const index = getBucketIndex(year, yearsPerRow);
    if (!buckets.has(index)) buckets.set(index, { events: [], tierCounts: {} });
    return buckets.get(index);
  }
  for (const { year, civilization, tier1Count, tier2Count, tier3Count } of yearCounts) {
    if (!civilizations.includes(civilization)) continue;
    const { tierCounts } = getBucket(year);
    const [count1, count2, count3] = tierCounts[civilization] ?? NO_FIGURES;
    tierCounts[civilization] = [count1 + tier1Count, count2 + tier2Count, count3 + tier3Count];
  }
  for (const event of events) {
    if (civilizations.includes(event.civilization)) getBucket(event.year).events.push(event);
  }
  return buckets;
}

function layOutBucket({ bucket, civilizations, grids, eventHeight, yearsPerRow }) {
  const layOutColumns = minHeight =>
    civilizations.map((civilization, index) =>
      layOutColumn({
        civilization,
        grid: grids[index],
        tierCounts: bucket.tierCounts[civilization] ?? NO_FIGURES,
        minHeight,
      }),
    );
  const naturalColumns = layOutColumns(0);
  const columnHeight = Math.max(...naturalColumns.map(column => column.height));
  // The closest zoom level shows every event, so that each one can be reached.
  const events = [...bucket.events]
    .sort((first, second) => second.prominence - first.prominence)
    .slice(0, yearsPerRow === 1 ? undefined : MAX_EVENTS_PER_ROW)
    .sort((first, second) => first.year - second.year);
  return {
    isEmpty: false,
    events,
    columns: civilizations.length > 1 ? layOutColumns(columnHeight) : naturalColumns,
    height: ROW_PADDING + events.length * eventHeight + columnHeight + 2,
  };
}

/** Lays out one civilization's figures. With `minHeight`, it shows more of them, to match a taller column. */
function layOutColumn({ civilization, grid, tierCounts: [tier1Count, tier2Count, tier3Count], minHeight }) {
  const figureCount = tier1Count + tier2Count + tier3Count;
  const isNarrow = grid.columnCount === 1;
  const nameLineHeight = grid.nameHeight + CARD_GAP;
  const largeCount = Math.min(
    tier1Count,
    grid.stackedPortraitHeight ? 1 : Math.max(2, grid.largeCardsPerLine),
  );
  const mediumCount = tier1Count + tier2Count - largeCount;
  const { frames, height: namesTop } = layOutCards(grid, {
    largeCount,
    mediumCount,
    maxMediumLineCount: isNarrow ? 3 : 2,
  });

  const fillingLineCount = Math.floor((minHeight - namesTop) / nameLineHeight);
  const nameLineCount = Math.min(figureCount - frames.length, Math.max(isNarrow ? 2 : 1, fillingLineCount));
  return {
    civilization,
    grid,
    figureCount,
    frames,
    namesTop,
    nameLineCount,
    height: namesTop + nameLineCount * nameLineHeight,
  };
}

/** Returns the index of the last row for which `startsAtOrBefore(row)` holds, or 0. */
function findRowIndex(rows, startsAtOrBefore) {
  let low = 0;
  let high = rows.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (startsAtOrBefore(rows[middle])) low = middle;
    else high = middle - 1;
  }
  return low;
}

const clampToUnit = value => Math.max(0, Math.min(1, value));
const countRowYears = row => row.endYear - row.startYear + 1;

// A position is a fractional ordinal year (see `toOrdinal`). It is linear in the offset within each row.

export const getRowAtPosition = ({ rows }, position) =>
  rows[findRowIndex(rows, row => toOrdinal(row.startYear) <= position)];

export const getPositionInRow = (row, rowOffset) =>
  toOrdinal(row.startYear) + clampToUnit(rowOffset / row.height) * countRowYears(row);

export const getOffsetInRow = (row, position) =>
  clampToUnit((position - toOrdinal(row.startYear)) / countRowYears(row)) * row.height;

export function getOffsetAtPosition(layout, position) {
  const row = getRowAtPosition(layout, position);
  return row.offset + getOffsetInRow(row, position);
}

export const getRowIndexAtOffset = ({ rows }, offset) => findRowIndex(rows, row => row.offset <= offset);

export function getPositionAtOffset(layout, offset) {
  const row = layout.rows[getRowIndexAtOffset(layout, offset)];
  // An offset past the last row must stay in that row's last year.
  return Math.min(getPositionInRow(row, offset - row.offset), toOrdinal(row.endYear) + 0.999);
}
