import { useMemo, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getPlayerFigure,
  reduceUndercoverGame,
  summarizeUndercoverGame,
} from '../../../domain/games/undercover.js';
import { GameFrame } from '../shared/GameFrame.jsx';
import { useStoredSession } from '../shared/useStoredSession.js';
import { CardStage } from './CardStage.jsx';
import { DiscussionStage } from './DiscussionStage.jsx';
import { EndingStage } from './EndingStage.jsx';
import { TallyStage } from './TallyStage.jsx';
import { VoteStage } from './VoteStage.jsx';

export function UndercoverGame({ initialGame, ...rematchProps }) {
  const { t } = useTranslation('games');
  const [game, dispatch] = useReducer(reduceUndercoverGame, initialGame);
  const isInProgress = useStoredSession(useMemo(() => summarizeUndercoverGame(game), [game]));
  // The player who is checking their card again, during a discussion.
  const [checkerIndex, setCheckerIndex] = useState(null);

  const renderCard = (playerIndex, onDone) => (
    <CardStage
      key={playerIndex}
      playerIndex={playerIndex}
      name={game.names[playerIndex]}
      figure={getPlayerFigure(game, playerIndex)}
      onDone={onDone}
    />
  );

  function renderStage() {
    if (checkerIndex !== null) return renderCard(checkerIndex, () => setCheckerIndex(null));
    switch (game.phase) {
      case 'deal':
        return renderCard(game.viewerIndex, () =>
          dispatch({ type: 'passCard', playerIndex: game.viewerIndex }),
        );
      case 'discussion':
        return (
          <DiscussionStage
            game={game}
            onCheckCard={setCheckerIndex}
            onStartVote={() => dispatch({ type: 'startVote' })}
          />
        );
      case 'vote':
        return (
          <VoteStage
            key={game.ballots.length}
            game={game}
            onVote={vote => dispatch({ type: 'castVote', ...vote })}
          />
        );
      case 'tally':
        return <TallyStage game={game} onClose={() => dispatch({ type: 'closeTally' })} />;
      default:
        return <EndingStage game={game} {...rematchProps} />;
    }
  }

  function getTitle() {
    if (game.phase === 'ending') return t('undercover.title');
    if (game.phase !== 'deal') return t('round', { round: game.round });
    return t('undercover.dealing', { number: game.viewerIndex + 1, total: game.names.length });
  }

  return (
    <GameFrame title={getTitle()} isInProgress={isInProgress}>
      {renderStage()}
    </GameFrame>
  );
}
