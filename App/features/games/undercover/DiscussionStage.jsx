import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listSpeakers } from '../../../domain/games/undercover.js';
import { Sheet } from '../../../ui/Sheet.jsx';
import { Text } from '../../../ui/Text.jsx';
import { Touchable } from '../../../ui/Touchable.jsx';
import { KEYFRAMES, Motion } from '../shared/motion.jsx';
import { PlayerList, PlayerRow, RowNumber } from '../shared/PlayerRow.jsx';
import { FooterButton, Stage, StageHeading } from '../shared/Stage.jsx';

/** The speaking order of a round, or of the tied players before a re-vote. */
export function DiscussionStage({ game, onCheckCard, onStartVote }) {
  const { t } = useTranslation('games');
  const [isChoosingCard, setIsChoosingCard] = useState(false);
  const { names, activeIndexes, isRevote } = game;
  const eliminatedNames = names.filter((_, index) => !activeIndexes.includes(index));
  return (
    <Stage
      footer={
        <>
          <FooterButton
            label={t('undercover.checkCard')}
            variant="secondary"
            onPress={() => setIsChoosingCard(true)}
          />
          <FooterButton label={t('undercover.discussion.startVote')} onPress={onStartVote} />
        </>
      }
    >
      <StageHeading
        title={t(isRevote ? 'undercover.discussion.revoteTitle' : 'undercover.discussion.title')}
        message={t(isRevote ? 'undercover.discussion.revoteMessage' : 'undercover.discussion.message')}
      />
      <PlayerList>
        {listSpeakers(game).map((playerIndex, position) => (
          <Motion key={playerIndex} keyframes={KEYFRAMES.rise} delayMs={position * 50}>
            <PlayerRow
              accessible
              testID="speaker"
              playerIndex={playerIndex}
              name={names[playerIndex]}
              isHighlighted={position === 0}
              leading={<RowNumber>{position + 1}</RowNumber>}
            >
              {position === 0 ? (
                <Text variant="footnote" isBold color="accent" maxFontSizeMultiplier={1.2}>
                  {t('undercover.discussion.speaksFirst')}
                </Text>
              ) : null}
            </PlayerRow>
          </Motion>
        ))}
      </PlayerList>
      {eliminatedNames.length > 0 ? (
        <Text color="textSecondary" style={styles.eliminated}>
          {t('undercover.discussion.eliminated', { names: eliminatedNames.join(t('listSeparator')) })}
        </Text>
      ) : null}
      {isChoosingCard ? (
        <Sheet title={t('undercover.whoseCard')} onClose={() => setIsChoosingCard(false)}>
          <PlayerList>
            {activeIndexes.map(playerIndex => (
              <Touchable
                key={playerIndex}
                aria-label={names[playerIndex]}
                onPress={() => onCheckCard(playerIndex)}
              >
                <PlayerRow playerIndex={playerIndex} name={names[playerIndex]} />
              </Touchable>
            ))}
          </PlayerList>
        </Sheet>
      ) : null}
    </Stage>
  );
}

const styles = StyleSheet.create({ eliminated: { textAlign: 'center' } });
