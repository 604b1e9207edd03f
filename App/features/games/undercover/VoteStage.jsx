import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../data/services.js';
import { getCurrentVoter, listVoters, listVoteTargets } from '../../../domain/games/undercover.js';
import { Icon } from '../../../ui/Icon.jsx';
import { Text } from '../../../ui/Text.jsx';
import { SPACING } from '../../../ui/tokens.js';
import { Touchable } from '../../../ui/Touchable.jsx';
import { PlayerBadge } from '../shared/PlayerBadge.jsx';
import { PlayerList, PlayerRow } from '../shared/PlayerRow.jsx';
import { FooterButton, Stage, StageHeading } from '../shared/Stage.jsx';

/** The ballot of the current voter. Calls `onVote({voterIndex, targetIndex})`. */
export function VoteStage({ game, onVote }) {
  const { t } = useTranslation('games');
  const { haptics } = useServices();
  const [targetIndex, setTargetIndex] = useState(null);
  const { names, ballots } = game;
  const voterIndex = getCurrentVoter(game);
  const hasTarget = targetIndex !== null;

  function selectTarget(playerIndex) {
    haptics.trigger('selection');
    setTargetIndex(playerIndex);
  }

  return (
    <Stage
      footer={
        <FooterButton
          label={
            hasTarget
              ? t('undercover.vote.confirm', { name: names[targetIndex] })
              : t('undercover.vote.choose')
          }
          disabled={!hasTarget}
          onPress={() => onVote({ voterIndex, targetIndex })}
        />
      }
    >
      <View style={styles.voter}>
        <Text variant="footnote" color="textSecondary">
          {t('undercover.vote.progress', { number: ballots.length + 1, total: listVoters(game).length })}
        </Text>
        <PlayerBadge playerIndex={voterIndex} size={72} />
        <StageHeading title={names[voterIndex]} message={t('undercover.vote.question')} />
      </View>
      <PlayerList role="radiogroup" aria-label={t('undercover.vote.question')}>
        {listVoteTargets(game).map(playerIndex => {
          const isSelected = playerIndex === targetIndex;
          return (
            <Touchable
              key={playerIndex}
              role="radio"
              aria-label={names[playerIndex]}
              aria-checked={isSelected}
              onPress={() => selectTarget(playerIndex)}
            >
              <PlayerRow playerIndex={playerIndex} name={names[playerIndex]} isHighlighted={isSelected}>
                <Icon
                  icon={isSelected ? CircleCheck : Circle}
                  size={26}
                  color={isSelected ? 'accent' : 'borderStrong'}
                />
              </PlayerRow>
            </Touchable>
          );
        })}
      </PlayerList>
    </Stage>
  );
}

const styles = StyleSheet.create({ voter: { alignItems: 'center', gap: SPACING.sm } });
