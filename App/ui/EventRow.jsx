import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { formatYearNumber } from '../domain/yearText.js';
import { useLanguage } from '../i18n/useLanguage.js';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';
import { createThemedStyles } from './theme.js';
import { SPACING } from './tokens.js';
import { Touchable } from './Touchable.jsx';

/** An event in a list. `note` appears under its year. */
export function EventRow({ event, note, ...props }) {
  const styles = useStyles();
  const language = useLanguage();
  return (
    <Touchable style={styles.row} {...props}>
      <View style={styles.date}>
        <Text isSerif isBold color="accent" maxFontSizeMultiplier={1.2} style={styles.centered}>
          {formatYearNumber(event.year, language)}
        </Text>
        {note ? (
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2} style={styles.centered}>
            {note}
          </Text>
        ) : null}
      </View>
      <View style={styles.text}>
        <Text variant="headline">{event.title}</Text>
        <Text variant="footnote" color="textSecondary" numberOfLines={2}>
          {event.summary}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  date: { width: 58 },
  centered: { textAlign: 'center' },
  text: { flex: 1, gap: 2 },
}));
