import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text.jsx';
import { FIXED_COLORS, RADII, SPACING } from '../../ui/tokens.js';
import { Touchable } from '../../ui/Touchable.jsx';
import { StylePreview, usePreviewFigures } from './StylePreview.jsx';

/** The wall that each style hangs on. Every colour carries white text. */
const WALL_COLORS = {
  mineral: '#23474A',
  ink_wash: '#484B4A',
  line_drawing: '#66523F',
  dunhuang: '#4A2C21',
  woodblock: '#21453A',
  porcelain: '#1B3163',
  rubbing: '#6A6253',
  gold_indigo: '#3B3022',
  paper_cut: '#5E1A1A',
  shadow_puppet: '#2C1B13',
};
const THUMBNAIL_WIDTH = 64;

/** One preview figure at `portraitWidth`, over thumbnails that select the others. */
export function SetShowcase({ styleId, initialFigureId, portraitWidth, style }) {
  const { t } = useTranslation('gallery');
  const figures = usePreviewFigures();
  const [figureId, setFigureId] = useState(initialFigureId);
  const selectedFigure = figures.find(({ id }) => id === figureId) ?? figures[0];
  return (
    <View style={[styles.wall, { backgroundColor: WALL_COLORS[styleId] }, style]}>
      <View style={styles.mount}>
        <StylePreview styleId={styleId} figure={selectedFigure} width={portraitWidth} />
      </View>
      <Text variant="headline" color="onColor">
        {selectedFigure.name}
      </Text>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('previewFigure')}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.thumbnails}
      >
        {figures.map(figure => (
          <Touchable
            key={figure.id}
            role="radio"
            aria-label={figure.name}
            aria-checked={figure === selectedFigure}
            onPress={() => setFigureId(figure.id)}
            style={[styles.thumbnail, figure === selectedFigure && styles.selected]}
          >
            <StylePreview
              styleId={styleId}
              figure={figure}
              width={THUMBNAIL_WIDTH}
              style={styles.thumbnailImage}
            />
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  wall: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.md,
    borderRadius: RADII.lg,
    overflow: 'hidden',
  },
  mount: { padding: 5, backgroundColor: '#F6F1E7', boxShadow: '0 10px 28px rgba(0, 0, 0, 0.4)' },
  strip: { flexGrow: 0, alignSelf: 'stretch' },
  thumbnails: { flexGrow: 1, justifyContent: 'center', gap: 2, paddingHorizontal: SPACING.md },
  thumbnail: { padding: 2, borderRadius: RADII.sm, borderWidth: 2, borderColor: 'transparent' },
  selected: { borderColor: FIXED_COLORS.gold },
  thumbnailImage: { borderRadius: 6 },
});
