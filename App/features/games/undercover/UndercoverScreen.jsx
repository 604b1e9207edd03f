import Shuffle from 'lucide-react-native/icons/shuffle';
import { useTranslation } from 'react-i18next';
import { useReader } from '../../../data/useReader.js';
import { createUndercoverGame } from '../../../domain/games/undercover.js';
import { dealFigures } from '../../../domain/games/undercoverDeal.js';
import { MessageState } from '../../../ui/MessageState.jsx';
import { Screen, ScrollColumn } from '../../../ui/Screen.jsx';
import { PlayerSetup } from '../setup/PlayerSetup.jsx';
import { useMatch } from '../setup/useMatch.js';
import { UndercoverGame } from './UndercoverGame.jsx';

export function UndercoverScreen() {
  const { t } = useTranslation('games');
  const reader = useReader();
  const { match, startMatch, startRematch, returnToSetup } = useMatch(names => {
    const figures = dealFigures(reader.listUndercoverCandidates(), Math.random);
    return figures && createUndercoverGame({ names, figures, random: Math.random });
  });

  if (!match) return <PlayerSetup mode="undercover" onStart={startMatch} />;
  if (!match.game) {
    return (
      <Screen title={t('undercover.title')}>
        <ScrollColumn>
          <MessageState
            icon={Shuffle}
            title={t('undercover.dealFailed.title')}
            message={t('undercover.dealFailed.message')}
            actionLabel={t('undercover.dealFailed.action')}
            onAction={startRematch}
          />
        </ScrollColumn>
      </Screen>
    );
  }
  return (
    <UndercoverGame
      key={match.number}
      initialGame={match.game}
      onRematch={startRematch}
      onChangePlayers={returnToSetup}
    />
  );
}
