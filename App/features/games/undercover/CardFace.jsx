import { StyleSheet } from 'react-native';
import { Card } from '../../../ui/Card.jsx';
import { Portrait } from '../../../ui/Portrait.jsx';
import { FIXED_COLORS, FLOATING_SHADOW, RADII, SPACING } from '../../../ui/tokens.js';
import { FigureCaption } from '../shared/FigureCaption.jsx';
import { useStageLayout } from '../shared/stageLayout.js';

const BORDER_WIDTH = 2;
const LANDSCAPE_SIZES = { card: 520, picture: 170 };

/** A dealt figure. On a phone in landscape, the portrait is beside the text. */
export function CardFace({ figure, width, maxPictureHeight }) {
  const { isLandscapePhone } = useStageLayout();
  const pictureSize = isLandscapePhone
    ? { width: LANDSCAPE_SIZES.picture }
    : { width: width - 2 * (SPACING.sm + BORDER_WIDTH), height: Math.min(width, maxPictureHeight) };
  return (
    <Card testID="secret-card" style={[styles.card, isLandscapePhone ? styles.landscapeCard : { width }]}>
      <Portrait figure={figure} {...pictureSize} style={styles.portrait} />
      <FigureCaption
        figure={figure}
        isCompact
        style={[styles.caption, isLandscapePhone && styles.landscapeCaption]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.sm,
    borderRadius: RADII.lg,
    borderWidth: BORDER_WIDTH,
    borderColor: FIXED_COLORS.gold,
    boxShadow: FLOATING_SHADOW,
  },
  landscapeCard: { width: LANDSCAPE_SIZES.card, flexDirection: 'row', alignItems: 'center' },
  portrait: { borderRadius: RADII.md },
  caption: { padding: SPACING.md },
  landscapeCaption: { flex: 1 },
});
