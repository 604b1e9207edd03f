import { useMemo, useState } from 'react';
import { useReader } from '../../data/useReader.js';
import { pickFigure } from '../../domain/weightedPick.js';

const PROMINENT_COUNT = 400;
const LONG_TAIL_COUNT = 60;

/** Returns the most prominent matches and one random page of the others, so that no list is loaded whole. */
function listCandidates(reader, filter) {
  const longTailCount = Math.max(0, reader.countBrowseFigures(filter) - PROMINENT_COUNT);
  const pageIndex = Math.floor(Math.random() * Math.ceil(longTailCount / LONG_TAIL_COUNT));
  const offset = PROMINENT_COUNT + pageIndex * LONG_TAIL_COUNT;
  return [
    ...reader.listBrowseFigures({ ...filter, limit: PROMINENT_COUNT }),
    ...reader.listBrowseFigures({ ...filter, limit: LONG_TAIL_COUNT, offset }),
  ];
}

/** Picks a figure that matches `filter`, and picks again when it changes. `pickedFigure` is null without a match. */
export function useFigurePick(filter) {
  const reader = useReader();
  const candidates = useMemo(() => listCandidates(reader, filter), [reader, filter]);
  const initialFigure = useMemo(() => pickFigure(candidates, Math.random), [candidates]);
  const [selection, setSelection] = useState(null);
  const pickedFigure = selection?.candidates === candidates ? selection.figure : initialFigure;

  const selectFigure = figure => setSelection({ candidates, figure });
  const rerollFigure = () => selectFigure(pickFigure(candidates, Math.random, pickedFigure.id));
  return { candidates, pickedFigure, selectFigure, rerollFigure };
}
