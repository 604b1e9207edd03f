import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { rankPlayers } from '../../../domain/games/players.js';
import { Card } from '../../../ui/Card.jsx';
import { IconButton } from '../../../ui/IconButton.jsx';
import { Text } from '../../../ui/Text.jsx';
import { createThemedStyles } from '../../../ui/theme.js';
import { RADII, READING_WIDTH, SPACING } from '../../../ui/tokens.js';
import { CoverArt } from '../covers/CoverArt.jsx';
import { PlayerBadge } from '../shared/PlayerBadge.jsx';
import { formatSessionResult } from '../shared/resultText.js';

const THUMBNAIL_SIZE = 48;

export function SessionCard({ session, dateText, onDelete }) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const { mode, result, players, roundCount, undercoverIndex } = session;
  const title = t(`${mode}.title`);
  const isAbandoned = result === 'abandoned';
  const showsRoundCount = mode !== 'solo' && roundCount > 0;
  return (
    <View style={styles.column}>
      <Card testID="game-session" style={styles.card}>
        <View style={styles.line}>
          <View style={styles.thumbnail}>
            <CoverArt mode={mode} height={THUMBNAIL_SIZE} borderRadius={RADII.sm} />
          </View>
          <View style={styles.fill}>
            <Text variant="headline" role="heading">
              {title}
            </Text>
            <Text variant="footnote" color="textSecondary" maxFontSizeMultiplier={1.5}>
              {dateText}
            </Text>
          </View>
          <IconButton
            icon={Trash}
            label={t('history.deleteGame', { title, date: dateText })}
            color="textSecondary"
            onPress={onDelete}
            style={styles.deleteButton}
          />
        </View>
        <View style={[styles.line, styles.result]}>
          <Text isBold color={isAbandoned ? 'textSecondary' : 'accent'} style={styles.fill}>
            {formatSessionResult(session, t)}
          </Text>
          {showsRoundCount ? (
            <Text variant="footnote" color="textSecondary">
              {t('party.roundCount', { count: roundCount })}
            </Text>
          ) : null}
        </View>
        {rankPlayers(players).map(({ index, name, score }) => (
          <View key={index} accessible testID="session-score" style={styles.line}>
            {mode === 'solo' ? null : <PlayerBadge playerIndex={index} size={24} />}
            <Text style={styles.fill}>{mode === 'solo' ? t('history.you') : name}</Text>
            {index === undercoverIndex ? (
              <Text variant="footnote" color="accent">
                {t('undercover.undercoverRole')}
              </Text>
            ) : null}
            <Text isSerif isBold>
              {t('points', { count: score })}
            </Text>
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: {
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  card: { gap: SPACING.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: { width: THUMBNAIL_SIZE },
  fill: { flex: 1 },
  deleteButton: { marginHorizontal: -SPACING.sm },
  result: { marginTop: SPACING.xs, paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
