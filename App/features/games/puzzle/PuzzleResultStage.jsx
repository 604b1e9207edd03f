import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { openFigure } from '../../../navigation/actions.js';
import { useContentWidth } from '../../../ui/layout.js';
import { Portrait } from '../../../ui/Portrait.jsx';
import { Text } from '../../../ui/Text.jsx';
import { FIXED_COLORS, RADII, SPACING } from '../../../ui/tokens.js';
import { useAnnouncement } from '../../../ui/useAnnouncement.js';
import { Confetti } from '../shared/Confetti.jsx';
import { FigureCaption } from '../shared/FigureCaption.jsx';
import { KEYFRAMES, Motion } from '../shared/motion.jsx';
import { FooterButton, Stage } from '../shared/Stage.jsx';
import { useHapticOnMount } from '../shared/useHapticOnMount.js';

const PORTRAIT_WIDTH_RANGE = { min: 150, max: 400 };
const PORTRAIT_ASPECT_RATIO = 0.86;
const SEAL_SIZE = 68;
const MAX_STAGE_WIDTH = 520;
/** The portrait's width takes this share of the height that the rest of the screen leaves. */
const PORTRAIT_HEIGHT_RATIO = 0.7;
const RESERVED_HEIGHT = 380;

/** Reveals the figure of a finished puzzle and stamps its `score` on the portrait. */
export function PuzzleResultStage({ figure, score, nextLabel, onNext }) {
  const { t } = useTranslation('games');
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const maxWidth = Math.min(PORTRAIT_WIDTH_RANGE.max, useContentWidth() - 2 * SEAL_SIZE);
  const width = Math.round(
    Math.max(
      PORTRAIT_WIDTH_RANGE.min,
      Math.min(maxWidth, (height - RESERVED_HEIGHT) * PORTRAIT_HEIGHT_RATIO),
    ),
  );
  const isSolved = score > 0;
  const verdict = t(`puzzle.verdicts.${score}`);
  const pointsText = t('points', { count: score });
  useAnnouncement([verdict, figure.name, pointsText].join('\n'));
  useHapticOnMount(isSolved ? 'success' : 'error');

  return (
    <Stage
      maxWidth={MAX_STAGE_WIDTH}
      details={<FigureCaption figure={figure} />}
      overlay={isSolved ? <Confetti /> : null}
      footer={
        <>
          <FooterButton
            label={t('puzzle.openFigure')}
            variant="secondary"
            onPress={() => openFigure(navigation, figure.id)}
          />
          <FooterButton label={nextLabel} onPress={onNext} />
        </>
      }
    >
      <Text
        variant="title2"
        role="heading"
        maxFontSizeMultiplier={1.4}
        color={isSolved ? 'accent' : 'textSecondary'}
        style={styles.verdict}
      >
        {verdict}
      </Text>
      <View style={styles.picture}>
        <Motion keyframes={KEYFRAMES.flip} durationMs={300}>
          <Portrait
            figure={figure}
            width={width}
            height={Math.round(width / PORTRAIT_ASPECT_RATIO)}
            style={styles.portrait}
          />
        </Motion>
        <Motion keyframes={KEYFRAMES.stamp} delayMs={260} style={styles.sealPosition}>
          <View
            accessible
            role="img"
            aria-label={pointsText}
            style={[styles.seal, !isSolved && styles.failedSeal]}
          >
            <View style={styles.sealBorder}>
              <Text variant="title2" color="onColor" allowFontScaling={false}>
                {isSolved ? `+${score}` : score}
              </Text>
            </View>
          </View>
        </Motion>
      </View>
    </Stage>
  );
}

const styles = StyleSheet.create({
  verdict: { textAlign: 'center' },
  picture: { alignSelf: 'center' },
  portrait: { borderRadius: RADII.lg },
  sealPosition: { position: 'absolute', top: -SPACING.md, right: -SEAL_SIZE / 2 },
  seal: {
    width: SEAL_SIZE,
    height: SEAL_SIZE,
    padding: SPACING.xs,
    borderRadius: RADII.md,
    backgroundColor: FIXED_COLORS.seal,
    transform: [{ rotate: '8deg' }],
  },
  failedSeal: { backgroundColor: FIXED_COLORS.imageOverlay },
  sealBorder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sm,
    borderWidth: 1.5,
    borderColor: FIXED_COLORS.onColor,
  },
});
