import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReader } from '../../../data/useReader.js';
import { isAttemptFinished } from '../../../domain/games/puzzle.js';
import { getAttempt, recordMove, summarizeSoloGame } from '../../../domain/games/solo.js';
import { PuzzleResultStage } from '../puzzle/PuzzleResultStage.jsx';
import { PuzzleStage } from '../puzzle/PuzzleStage.jsx';
import { GameFrame } from '../shared/GameFrame.jsx';
import { useStoredSession } from '../shared/useStoredSession.js';
import { SoloEnding } from './SoloEnding.jsx';
import { useSoloProgress } from './useSoloProgress.js';

export function SoloScreen() {
  const { figureIds, progress } = useSoloProgress();
  // The level of the last move stays on screen, to show its result, until the player moves on.
  const [playedFigureId, setPlayedFigureId] = useState(null);
  const playedIndex = figureIds.indexOf(playedFigureId);
  const level = playedIndex === -1 ? progress.level : playedIndex + 1;
  if (level === null) return <SoloEnding />;
  return <SoloGame level={level} onPlayedFigureChange={setPlayedFigureId} />;
}

function SoloGame({ level, onPlayedFigureChange }) {
  const { t } = useTranslation('games');
  const reader = useReader();
  const { attempts, updateAttempts, progress } = useSoloProgress();
  const [initialAttempts] = useState(attempts);
  const isInProgress = useStoredSession(
    useMemo(() => summarizeSoloGame(initialAttempts, attempts), [initialAttempts, attempts]),
  );
  const quizItem = useMemo(() => reader.getQuizItem(level), [reader, level]);
  const { figure } = quizItem;
  const attempt = getAttempt(attempts, figure.id);

  function playMove(move) {
    onPlayedFigureChange(figure.id);
    updateAttempts(current => recordMove(current, figure.id, move));
  }

  return (
    <GameFrame
      title={t('solo.level', { level })}
      score={progress.totalScore}
      isInProgress={isInProgress}
      quitMessage={t('solo.quitMessage')}
    >
      {isAttemptFinished(attempt) ? (
        <PuzzleResultStage
          figure={figure}
          score={attempt.score}
          nextLabel={t(progress.level === null ? 'solo.seeEnding' : 'solo.nextLevel')}
          onNext={() => onPlayedFigureChange(null)}
        />
      ) : (
        <PuzzleStage key={figure.id} quizItem={quizItem} clueCount={attempt.clueCount} onMove={playMove} />
      )}
    </GameFrame>
  );
}
