import { useState } from 'react';

import { Image, StyleSheet, View } from 'react-native';
import { usePortraitUris } from '../data/usePortraitUris.js';
import { useTranslate } from '../i18n/useLanguage.js';
import { Monogram } from './Monogram.jsx';
import { Text } from './Text.jsx';
import { FIXED_COLORS, RADII, SPACING } from './tokens.js';

const IMAGE_ASPECT_RATIO = 768 / 960;
const MAX_THUMBNAIL_WIDTH = 150;
const MIN_FULL_LABEL_WIDTH = 240;

/**
 * Draws a figure's illustration, cropped from the top, with its "not a historical likeness" label. Every
 * illustration goes through this component, so no screen can omit the label. A figure with no illustration gets
 * its monogram. Keep `width` at 56 or more, or the label stops being legible.
 *
 * `uri` replaces the user's chosen style, for previews. `labelInset` lifts the label above an overlapping panel.
 */
export function Portrait({ figure, width, height = width, uri, labelInset = 0, onLoad, style }) {
  const t = useTranslate();
  const styleUris = usePortraitUris(figure.id, width <= MAX_THUMBNAIL_WIDTH);
  const [failedUris, setFailedUris] = useState([]);
  const imageUri = (uri ? [uri] : styleUris).find(candidate => !failedUris.includes(candidate));
  const frameStyle = [styles.frame, { width, height, backgroundColor: figure.color }, style];

  if (!figure.hasPortrait || !imageUri) {
    return (
      <View style={[frameStyle, styles.centered]}>
        <Monogram
          character={[...figure.chineseName][0]}
          color={figure.color}
          size={Math.min(width, height)}
        />
      </View>
    );
  }

  const imageWidth = Math.max(width, height * IMAGE_ASPECT_RATIO);
  return (
    <View style={frameStyle}>
      <Image
        source={{ uri: imageUri }}
        onLoad={onLoad}
        onError={() => setFailedUris([...failedUris, imageUri])}
        fadeDuration={0}
        accessibilityIgnoresInvertColors
        style={{ width: imageWidth, height: imageWidth / IMAGE_ASPECT_RATIO }}
      />
      {width >= MIN_FULL_LABEL_WIDTH ? (
        <Text
          variant="caption"
          color="onColor"
          maxFontSizeMultiplier={1.3}
          style={[styles.pillLabel, { bottom: labelInset + SPACING.md }]}
        >
          {t('portraitLabel.full')}
        </Text>
      ) : (
        <Text color="onColor" allowFontScaling={false} style={styles.stripLabel}>
          {t(width >= 88 ? 'portraitLabel.short' : 'portraitLabel.shortest')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center' },
  centered: { justifyContent: 'center' },
  pillLabel: {
    position: 'absolute',
    right: SPACING.md,
    maxWidth: '90%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.md,
    overflow: 'hidden',
    backgroundColor: FIXED_COLORS.imageOverlay,
  },
  stripLabel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingVertical: 3,
    fontSize: 10,
    lineHeight: 11,
    textAlign: 'center',
    backgroundColor: FIXED_COLORS.imageOverlay,
  },
});
