import { useTranslation } from 'react-i18next';
import { rankPlayers } from '../../../domain/games/players.js';
import { Text } from '../../../ui/Text.jsx';
import { KEYFRAMES, Motion } from '../shared/motion.jsx';
import { PlayerList, PlayerRow, RowNumber } from '../shared/PlayerRow.jsx';

/** `players`, as from `listPartyPlayers`, in rank order. */
export function Standings({ players, showsRoundScores }) {
  const { t } = useTranslation('games');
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
          >
            {showsRoundScores && roundScore > 0 ? (
              <Text isBold color="chinaSeries" maxFontSizeMultiplier={1.3}>
                +{roundScore}
              </Text>
            ) : null}
            <Text variant="title1" maxFontSizeMultiplier={1.3}>
              {score}
            </Text>
          </PlayerRow>
        </Motion>
      ))}
    </PlayerList>
  );
}
