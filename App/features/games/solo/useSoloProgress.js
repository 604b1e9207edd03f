import { useMemo } from 'react';
import { SOLO_RECORD } from '../../../data/records/games.js';
import { useRecord } from '../../../data/records/useRecord.js';
import { useReader } from '../../../data/useReader.js';
import { getSoloProgress } from '../../../domain/games/solo.js';

export function useSoloProgress() {
  const [attempts, updateAttempts] = useRecord(SOLO_RECORD);
  const figureIds = useReader().listQuizFigureIds();
  const progress = useMemo(() => getSoloProgress(attempts, figureIds), [attempts, figureIds]);
  return { attempts, updateAttempts, figureIds, progress };
}
