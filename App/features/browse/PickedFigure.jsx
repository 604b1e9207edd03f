import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { formatLifespan } from '../../domain/yearText.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { Icon } from '../../ui/Icon.jsx';
import { useHasLargeText } from '../../ui/layout.js';
import { Portrait } from '../../ui/Portrait.jsx';
import { Text } from '../../ui/Text.jsx';
import { RADII, SPACING } from '../../ui/tokens.js';
import { Touchable } from '../../ui/Touchable.jsx';
import { useAnnouncement } from '../../ui/useAnnouncement.js';

/** The name ball's pick. With `portraitSize` (`{width, height}`) the portrait is above the text, else beside it. */
export function PickedFigure({ figure, portraitSize, onPress }) {
  const language = useLanguage();
  const hasThumbnail = !useHasLargeText() && !portraitSize;
  useAnnouncement(figure.name);
  return (
    <Touchable testID="picked-figure" onPress={onPress} style={portraitSize && styles.stacked}>
      {portraitSize ? <Portrait figure={figure} {...portraitSize} /> : null}
      <View style={styles.row}>
        {hasThumbnail ? <Portrait figure={figure} width={96} height={118} style={styles.thumbnail} /> : null}
        <View style={styles.text}>
          <Text testID="picked-name" variant="title3" maxFontSizeMultiplier={1.7}>
            {figure.name}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {figure.polityName} · {formatLifespan(figure, language)}
          </Text>
          <Text variant={language === 'en' ? 'footnote' : 'callout'} isSerif numberOfLines={3}>
            {figure.summary}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  stacked: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  thumbnail: { borderRadius: RADII.sm },
  text: { flex: 1, gap: 2 },
});
