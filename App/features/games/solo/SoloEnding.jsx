import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SOLO_RECORD } from '../../../data/records/games.js';
import { countLevelsByScore } from '../../../domain/games/solo.js';
import { Card } from '../../../ui/Card.jsx';
import { ConfirmSheet } from '../../../ui/ConfirmSheet.jsx';
import { useWindowClass } from '../../../ui/layout.js';
import { Text } from '../../../ui/Text.jsx';
import { RADII, SPACING } from '../../../ui/tokens.js';
import { CoverArt } from '../covers/CoverArt.jsx';
import { Confetti } from '../shared/Confetti.jsx';
import { GameFrame } from '../shared/GameFrame.jsx';
import { ProgressBar } from '../shared/ProgressBar.jsx';
import { FooterButton, Stage, StageHeading } from '../shared/Stage.jsx';
import { useHapticOnMount } from '../shared/useHapticOnMount.js';
import { useSoloProgress } from './useSoloProgress.js';

/** Shown when every level is finished. */
export function SoloEnding() {
  const { t } = useTranslation('games');
  const navigation = useNavigation();
  const { isTablet } = useWindowClass();
  const { attempts, updateAttempts, progress } = useSoloProgress();
  const [isRestarting, setIsRestarting] = useState(false);
  useHapticOnMount('success');

  return (
    <GameFrame title={t('solo.title')} isInProgress={false}>
      <Stage
        overlay={<Confetti />}
        footer={
          <>
            <FooterButton
              label={t('solo.ending.restart')}
              variant="secondary"
              onPress={() => setIsRestarting(true)}
            />
            <FooterButton
              label={t('solo.levels')}
              onPress={() => navigation.navigate('SoloLevels', undefined, { pop: true })}
            />
          </>
        }
      >
        <CoverArt mode="solo" height={isTablet ? 220 : 150} borderRadius={RADII.lg} />
        <StageHeading
          title={t('solo.ending.title')}
          message={t('solo.ending.message', { count: progress.levelCount })}
        />
        <Card style={styles.scores}>
          <Text variant="display" color="accent" maxFontSizeMultiplier={1.2} style={styles.total}>
            {t('points', { count: progress.totalScore })}
          </Text>
          {countLevelsByScore(attempts).map(({ score, count }) => (
            <View key={score} accessible style={styles.scoreLine}>
              <Text variant="footnote" color="textSecondary" style={styles.label}>
                {t('points', { count: score })}
              </Text>
              <ProgressBar value={count} max={progress.levelCount} style={styles.bar} />
              <Text variant="footnote" isBold style={[styles.label, styles.count]}>
                {count}
              </Text>
            </View>
          ))}
        </Card>
      </Stage>
      {isRestarting ? (
        <ConfirmSheet
          title={t('solo.ending.restartTitle')}
          message={t('solo.ending.restartMessage')}
          confirmLabel={t('solo.ending.restartConfirm')}
          onConfirm={() => updateAttempts(() => SOLO_RECORD.defaultValue)}
          onCancel={() => setIsRestarting(false)}
        />
      ) : null}
    </GameFrame>
  );
}

const styles = StyleSheet.create({
  scores: { gap: SPACING.sm },
  total: { textAlign: 'center' },
  scoreLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { minWidth: 36 },
  count: { textAlign: 'right' },
  bar: { flex: 1 },
});
