import Dices from 'lucide-react-native/icons/dices';
import { useTranslation } from 'react-i18next';
import { GAME_SETUP_RECORD } from '../../../data/records/games.js';
import { useRecord } from '../../../data/records/useRecord.js';
import { useReader } from '../../../data/useReader.js';
import { createPartyGame, drawPartyLevels } from '../../../domain/games/party.js';
import { MessageState } from '../../../ui/MessageState.jsx';
import { Screen, ScrollColumn } from '../../../ui/Screen.jsx';
import { PlayerSetup } from '../setup/PlayerSetup.jsx';
import { useMatch } from '../setup/useMatch.js';
import { PartyGame } from './PartyGame.jsx';
import { RoundStepper } from './RoundStepper.jsx';

export function PartyScreen() {
  const { t } = useTranslation('games');
  const reader = useReader();
  const [{ roundCount }, updateSetup] = useRecord(GAME_SETUP_RECORD);

  // The game holds its quiz items, so a data update cannot change a game in progress.
  const { match, startMatch, startRematch, returnToSetup } = useMatch(names => {
    const levelCount = reader.countQuizItems();
    const levels = drawPartyLevels({
      playerCount: names.length,
      roundCount,
      levelCount,
      random: Math.random,
    });
    return levels && createPartyGame({ names, quizItems: levels.map(level => reader.getQuizItem(level)) });
  });

  if (!match) {
    return (
      <PlayerSetup mode="party" onStart={startMatch}>
        <RoundStepper
          roundCount={roundCount}
          onChange={count => updateSetup(setup => ({ ...setup, roundCount: count }))}
        />
      </PlayerSetup>
    );
  }
  if (!match.game) {
    return (
      <Screen title={t('party.title')}>
        <ScrollColumn>
          <MessageState
            icon={Dices}
            title={t('party.tooFewFigures.title')}
            message={t('party.tooFewFigures.message')}
            actionLabel={t('changePlayers')}
            onAction={returnToSetup}
          />
        </ScrollColumn>
      </Screen>
    );
  }
  return (
    <PartyGame
      key={match.number}
      initialGame={match.game}
      onRematch={startRematch}
      onChangePlayers={returnToSetup}
    />
  );
}
