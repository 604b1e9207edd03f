import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countVotes, getOutcome, listMostVoted } from '../../../domain/games/undercover.js';
import { SPACING } from '../../../ui/tokens.js';
import { KEYFRAMES, Motion } from '../shared/motion.jsx';
import { PlayerBadge } from '../shared/PlayerBadge.jsx';
import { PlayerEmblem } from '../shared/PlayerEmblem.jsx';
import { PlayerList, PlayerRow } from '../shared/PlayerRow.jsx';
import { PlayerScoreBar } from '../shared/PlayerScoreBar.jsx';
import { FooterButton, Stage, StageHeading } from '../shared/Stage.jsx';
import { useHapticOnMount } from '../shared/useHapticOnMount.js';

function describeTally(game, mostVoted, t) {
  const names = mostVoted.map(index => game.names[index]);
  if (names.length > 1) {
    return {
      title: t('undercover.tally.tie'),
      message: t('undercover.tally.tieMessage', { names: names.join(t('listSeparator')) }),
      actionLabel: t('undercover.tally.revote'),
    };
  }
  const outcome = getOutcome(game);
  return {
    title: t('undercover.tally.eliminated', { name: names[0] }),
    message: t(
      outcome === 'civiliansWon' ? 'undercover.tally.wasUndercover' : 'undercover.tally.wasCivilian',
    ),
    actionLabel: t(outcome ? 'undercover.tally.reveal' : 'undercover.tally.nextRound'),
  };
}

/** The result of a vote: an eliminated player and their role, or a tie. */
export function TallyStage({ game, onClose }) {
  const { t } = useTranslation('games');
  const mostVoted = listMostVoted(game);
  const { title, message, actionLabel } = describeTally(game, mostVoted, t);
  useHapticOnMount('impact');
  return (
    <Stage footer={<FooterButton label={actionLabel} onPress={onClose} />}>
      {mostVoted.length === 1 ? (
        <PlayerEmblem playerIndex={mostVoted[0]} heightRatio={0.22} />
      ) : (
        <View style={styles.tiedPlayers}>
          {mostVoted.map(playerIndex => (
            <PlayerBadge key={playerIndex} playerIndex={playerIndex} size={64} />
          ))}
        </View>
      )}
      <StageHeading title={title} message={message} />
      <PlayerList>
        {countVotes(game)
          .filter(({ voteCount }) => voteCount > 0)
          .map(({ playerIndex, voteCount }, position) => (
            <Motion key={playerIndex} keyframes={KEYFRAMES.rise} delayMs={position * 50}>
              <PlayerRow
                accessible
                playerIndex={playerIndex}
                name={game.names[playerIndex]}
                isHighlighted={mostVoted.includes(playerIndex)}
                detail={
                  <PlayerScoreBar
                    playerIndex={playerIndex}
                    value={voteCount}
                    max={game.ballots.length}
                    caption={t('undercover.vote.count', { count: voteCount })}
                  />
                }
              />
            </Motion>
          ))}
      </PlayerList>
    </Stage>
  );
}

const styles = StyleSheet.create({
  tiedPlayers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
});
