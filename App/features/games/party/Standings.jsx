import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { rankPlayers } from '../../../domain/games/players.js';
import { Text } from '../../../ui/Text.jsx';
import { KEYFRAMES, Motion } from '../shared/motion.jsx';
import { PlayerList, PlayerRow, RowNumber } from '../shared/PlayerRow.jsx';
import { PlayerScoreBar } from '../shared/PlayerScoreBar.jsx';

/** `players`, as from `listPartyPlayers`, in rank order. */
export function Standings({ players, showsRoundScores }) {
  const { t } = useTranslation('games');
  const topScore = Math.max(...players.map(player => player.score));
  return (
    <PlayerList>
      {rankPlayers(players).map(({ index, name, rank, score, roundScore }, position) => (
        <Motion key={index} keyframes={KEYFRAMES.rise} delayMs={position * 50}>
          <PlayerRow
            accessible
            role="group"
            aria-label={t('party.standing', { rank, name, points: t('points', { count: score }) })}
            playerIndex={index}
            name={name}
            isHighlighted={rank === 1 && score > 0}
            leading={<RowNumber>{rank}</RowNumber>}
            detail={
              <PlayerScoreBar
                playerIndex={index}
                value={score}
                max={topScore}
                caption={showsRoundScores ? `+${roundScore}` : null}
              />
            }
          >
            <Text variant="title1" style={styles.score} maxFontSizeMultiplier={1.3}>
              {score}
            </Text>
          </PlayerRow>
        </Motion>
      ))}
    </PlayerList>
  );
}

const styles = StyleSheet.create({ score: { minWidth: 40, textAlign: 'right' } });
