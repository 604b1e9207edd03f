import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fitFontSize } from '../../../domain/textWidth.js';
import { useContentWidth, useWindowClass } from '../../../ui/layout.js';
import { Text } from '../../../ui/Text.jsx';
import { READING_WIDTH, SPACING, TYPE_SCALE } from '../../../ui/tokens.js';
import { useAnnouncement } from '../../../ui/useAnnouncement.js';

const MAX_TABLET_FONT_SIZE = 64;

/** Says who takes the device next, with `name` as large as one line allows. */
export function HandOverHeading({ name }) {
  const { t } = useTranslation('games');
  const { isTablet } = useWindowClass();
  const width = Math.min(useContentWidth(), READING_WIDTH) - 2 * SPACING.xl;
  const maxFontSize = isTablet ? MAX_TABLET_FONT_SIZE : TYPE_SCALE.display.fontSize;
  const fontSize = fitFontSize(name, width, TYPE_SCALE.title3.fontSize, maxFontSize);
  useAnnouncement(`${t('handTo')} ${name}`);
  return (
    <View>
      <Text variant="body" color="textSecondary" style={styles.centered}>
        {t('handTo')}
      </Text>
      <Text
        variant="display"
        role="heading"
        maxFontSizeMultiplier={1.2}
        style={[styles.centered, { fontSize, lineHeight: Math.ceil(fontSize * 1.4) }]}
      >
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
