import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PLAYER_COUNT_RANGES } from '../../domain/games/players.js';
import { Button } from '../../ui/Button.jsx';
import { IconButton } from '../../ui/IconButton.jsx';
import { useContentWidth } from '../../ui/layout.js';
import { Screen, ScrollColumn } from '../../ui/Screen.jsx';
import { Text } from '../../ui/Text.jsx';
import { SPACING } from '../../ui/tokens.js';
import { GameCover } from './covers/GameCover.jsx';
import { formatSessionResult } from './shared/resultText.js';
import { useSessions } from './shared/useSessions.js';
import { SoloProgressSummary } from './solo/SoloProgressSummary.jsx';
import { useSoloProgress } from './solo/useSoloProgress.js';

const MAX_COLUMN_WIDTH = 1000;
const MIN_TWO_COLUMN_WIDTH = 680;
const MIN_WIDE_ART_HEIGHT = 160;

export function GamesScreen({ navigation }) {
  const { t } = useTranslation('games');
  const width = Math.min(useContentWidth(), MAX_COLUMN_WIDTH);
  const { height } = useWindowDimensions();
  const hasTwoColumns = width >= MIN_TWO_COLUMN_WIDTH;
  const groupCoverProps = hasTwoColumns
    ? { artHeight: Math.max(MIN_WIDE_ART_HEIGHT, Math.round(height * 0.2)), style: styles.halfCover }
    : { artHeight: Math.round(width * 0.38) };
  return (
    <Screen
      title={t('common:tabs.Games')}
      isTabRoot
      accessory={
        <IconButton
          icon={History}
          label={t('history.title')}
          onPress={() => navigation.navigate('GameHistory')}
        />
      }
    >
      <ScrollColumn maxWidth={MAX_COLUMN_WIDTH} style={styles.covers}>
        <SoloCover
          artHeight={
            hasTwoColumns ? Math.max(MIN_WIDE_ART_HEIGHT, Math.round(height * 0.3)) : Math.round(width * 0.44)
          }
          onPlay={() => navigation.navigate('Solo')}
          onShowLevels={() => navigation.navigate('SoloLevels')}
        />
        <View style={[styles.covers, hasTwoColumns && styles.row]}>
          <GroupCover mode="party" onPlay={() => navigation.navigate('Party')} {...groupCoverProps} />
          <GroupCover
            mode="undercover"
            onPlay={() => navigation.navigate('Undercover')}
            {...groupCoverProps}
          />
        </View>
      </ScrollColumn>
    </Screen>
  );
}

function SoloCover({ onShowLevels, ...props }) {
  const { t } = useTranslation('games');
  const { progress } = useSoloProgress();
  return (
    <GameCover mode="solo" playerRange={t('solo.playerRange')} {...props}>
      <SoloProgressSummary progress={progress} style={styles.progress} />
      <View style={styles.soloButtons}>
        <Button label={t('solo.levels')} variant="secondary" onPress={onShowLevels} />
        <Button
          label={progress.level ? t('solo.playLevel', { level: progress.level }) : t('solo.seeEnding')}
          onPress={props.onPlay}
          style={styles.soloPlayButton}
        />
      </View>
    </GameCover>
  );
}

function GroupCover({ mode, ...props }) {
  const { t } = useTranslation('games');
  const lastSession = useSessions().find(session => session.mode === mode);
  return (
    <GameCover mode={mode} playerRange={t('setup.playerRange', PLAYER_COUNT_RANGES[mode])} {...props}>
      <Text variant="footnote" color="textSecondary" numberOfLines={3} style={styles.status}>
        {lastSession ? t('lastGame', { result: formatSessionResult(lastSession, t) }) : t('notPlayed')}
      </Text>
      <Button
        label={t('play')}
        aria-label={t('playMode', { title: t(`${mode}.title`) })}
        variant="secondary"
        onPress={props.onPlay}
      />
    </GameCover>
  );
}

const styles = StyleSheet.create({
  covers: { gap: SPACING.lg },
  row: { flexDirection: 'row' },
  halfCover: { flex: 1 },
  progress: { flexGrow: 4, flexBasis: 240 },
  soloButtons: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', gap: SPACING.sm },
  soloPlayButton: { flexGrow: 1, flexShrink: 1 },
  status: { flexGrow: 1, flexBasis: 120 },
});
