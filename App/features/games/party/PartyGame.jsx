import { useMemo, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getPhaseAfterResult,
  getTurn,
  listPartyPlayers,
  reducePartyGame,
  summarizePartyGame,
} from '../../../domain/games/party.js';
import { PuzzleResultStage } from '../puzzle/PuzzleResultStage.jsx';
import { PuzzleStage } from '../puzzle/PuzzleStage.jsx';
import { GameFrame } from '../shared/GameFrame.jsx';
import { HandOverHeading } from '../shared/HandOverHeading.jsx';
import { PlayerEmblem } from '../shared/PlayerEmblem.jsx';
import { FooterButton, Stage, StageHeading } from '../shared/Stage.jsx';
import { useStoredSession } from '../shared/useStoredSession.js';
import { PodiumStage } from './PodiumStage.jsx';
import { Standings } from './Standings.jsx';

export function PartyGame({ initialGame, onRematch, onChangePlayers }) {
  const { t } = useTranslation('games');
  const [game, dispatch] = useReducer(reducePartyGame, initialGame);
  const isInProgress = useStoredSession(useMemo(() => summarizePartyGame(game), [game]));
  const { playerIndex, round, roundCount, quizItem } = getTurn(game);
  const players = listPartyPlayers(game);
  const player = players[playerIndex];
  const roundTitle = t('party.roundOf', { round, roundCount });

  switch (game.phase) {
    case 'handover':
      return (
        <GameFrame title={roundTitle} isInProgress={isInProgress}>
          <Stage
            key="handover"
            footer={<FooterButton label={t('party.ready')} onPress={() => dispatch({ type: 'startTurn' })} />}
          >
            <PlayerEmblem playerIndex={playerIndex} heightRatio={0.34} />
            <HandOverHeading name={player.name} />
          </Stage>
        </GameFrame>
      );
    case 'puzzle':
      return (
        <GameFrame title={player.name} score={player.score} isInProgress={isInProgress}>
          <PuzzleStage
            quizItem={quizItem}
            clueCount={game.attempt.clueCount}
            onMove={move => dispatch({ type: 'playMove', move })}
          />
        </GameFrame>
      );
    case 'result':
      return (
        <GameFrame title={player.name} score={player.score} isInProgress={isInProgress}>
          <PuzzleResultStage
            figure={quizItem.figure}
            score={game.attempt.score}
            nextLabel={t(`party.afterResult.${getPhaseAfterResult(game)}`)}
            onNext={() => dispatch({ type: 'closeResult' })}
          />
        </GameFrame>
      );
    case 'scoreboard':
      return (
        <GameFrame title={roundTitle} isInProgress={isInProgress}>
          <Stage
            key="scoreboard"
            footer={
              <FooterButton
                label={t('party.startRound', { round: round + 1 })}
                onPress={() => dispatch({ type: 'startRound' })}
              />
            }
          >
            <StageHeading title={t('party.scoreboard')} />
            <Standings players={players} showsRoundScores />
          </Stage>
        </GameFrame>
      );
    default:
      return (
        <GameFrame title={t('party.finalScores')} isInProgress={isInProgress}>
          <PodiumStage players={players} onRematch={onRematch} onChangePlayers={onChangePlayers} />
        </GameFrame>
      );
  }
}
