import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatYear, formatYearNumber } from '../../domain/yearText.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { openEvent } from '../../navigation/actions.js';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { RADII, SPACING } from '../../ui/tokens.js';
import { Touchable } from '../../ui/Touchable.jsx';
import { AXIS_LEFT, CARDS_LEFT, CARDS_RIGHT_MARGIN } from './metrics.js';

const DIAMOND_SIZE = 11;

export function EventMarker({ event, height, isHighlighted }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const language = useLanguage();
  const color = isHighlighted ? 'onAccent' : 'accent';
  return (
    <View style={[styles.marker, { height }]}>
      <View style={styles.leader} />
      <View style={[styles.diamond, isHighlighted && styles.highlightedDiamond]} />
      <Touchable
        testID="event-marker"
        aria-label={`${formatYear(event.year, language)}, ${event.title}`}
        aria-selected={isHighlighted}
        hitSlop={6}
        onPress={() => openEvent(navigation, event.id)}
        style={[styles.label, isHighlighted && styles.highlightedLabel]}
      >
        <Text variant="footnote" color={color} maxFontSizeMultiplier={1} style={styles.year}>
          {formatYearNumber(event.year, language)}
        </Text>
        <Text
          isSerif
          isBold
          color={color}
          maxFontSizeMultiplier={1.3}
          numberOfLines={language === 'en' ? 2 : 1}
          style={[styles.title, language === 'en' && styles.englishTitle]}
        >
          {event.title}
        </Text>
        <Text color={color} maxFontSizeMultiplier={1}>
          ›
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: 6,
    marginLeft: AXIS_LEFT,
    marginRight: CARDS_RIGHT_MARGIN,
    pointerEvents: 'box-none',
  },
  leader: { width: CARDS_LEFT - AXIS_LEFT, height: 1, backgroundColor: colors.accent, pointerEvents: 'none' },
  diamond: {
    position: 'absolute',
    left: -DIAMOND_SIZE / 2,
    width: DIAMOND_SIZE,
    height: DIAMOND_SIZE,
    borderWidth: 1.5,
    borderColor: colors.background,
    backgroundColor: colors.accent,
    transform: [{ rotate: '45deg' }],
    pointerEvents: 'none',
  },
  highlightedDiamond: { transform: [{ rotate: '45deg' }, { scale: 1.5 }] },
  label: {
    flexShrink: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.sm,
  },
  highlightedLabel: { paddingHorizontal: SPACING.md, backgroundColor: colors.accent },
  year: { flexShrink: 0 },
  title: { flexShrink: 1 },
  englishTitle: { fontSize: 13, lineHeight: 18 },
}));
