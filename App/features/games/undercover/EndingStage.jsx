import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getOutcome } from '../../../domain/games/undercover.js';
import { openFigure } from '../../../navigation/actions.js';
import { Chip } from '../../../ui/Chip.jsx';
import { Portrait } from '../../../ui/Portrait.jsx';
import { Text } from '../../../ui/Text.jsx';
import { RADII, SPACING } from '../../../ui/tokens.js';
import { Touchable } from '../../../ui/Touchable.jsx';
import { Confetti } from '../shared/Confetti.jsx';
import { KEYFRAMES, Motion } from '../shared/motion.jsx';
import { ART_COLORS } from '../shared/palette.js';
import { RematchButtons } from '../shared/RematchButtons.jsx';
import { Stage, StageHeading } from '../shared/Stage.jsx';
import { useStageLayout } from '../shared/stageLayout.js';
import { useHapticOnMount } from '../shared/useHapticOnMount.js';
import { FigureConnection } from './FigureConnection.jsx';

const MAX_STAGE_WIDTH = 500;

export function EndingStage({ game, ...rematchProps }) {
  const { t } = useTranslation('games');
  const { names, undercoverIndex, civilianFigure, undercoverFigure } = game;
  useHapticOnMount('success');
  return (
    <Stage
      maxWidth={MAX_STAGE_WIDTH}
      details={<FigureConnection figure={civilianFigure} otherFigure={undercoverFigure} />}
      overlay={<Confetti />}
      footer={<RematchButtons {...rematchProps} />}
    >
      <StageHeading
        title={t(`undercover.${getOutcome(game)}`)}
        message={t('undercover.undercoverWas', { name: names[undercoverIndex] })}
      />
      <View style={styles.figures}>
        <RevealedFigure
          figure={civilianFigure}
          roleLabel={t('undercover.civilianRole')}
          color={ART_COLORS.jade}
        />
        <RevealedFigure
          figure={undercoverFigure}
          roleLabel={t('undercover.undercoverRole')}
          color={ART_COLORS.vermilion}
          delayMs={240}
        />
      </View>
    </Stage>
  );
}

function RevealedFigure({ figure, roleLabel, color, delayMs }) {
  const navigation = useNavigation();
  const layout = useStageLayout();
  const columnWidth = Math.min(layout.width / (layout.hasTwoColumns ? 2 : 1), MAX_STAGE_WIDTH);
  const width = Math.floor((columnWidth - 3 * SPACING.lg) / 2);
  return (
    <Motion keyframes={KEYFRAMES.flip} durationMs={300} delayMs={delayMs} style={{ width }}>
      <Touchable
        aria-label={`${roleLabel}: ${figure.name}`}
        onPress={() => openFigure(navigation, figure.id)}
        style={styles.figure}
      >
        <Chip label={roleLabel} fillColor={color} />
        <Portrait figure={figure} width={width} style={styles.portrait} />
        <Text variant="title3" maxFontSizeMultiplier={1.4} style={styles.name}>
          {figure.name}
        </Text>
      </Touchable>
    </Motion>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', justifyContent: 'space-between' },
  figure: { alignItems: 'center', gap: SPACING.sm },
  portrait: { borderRadius: RADII.md },
  name: { textAlign: 'center' },
});
