import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useContext } from 'react';
import { View } from 'react-native';
import { formatLifespan } from '../domain/yearText.js';
import { useLanguage } from '../i18n/useLanguage.js';
import { Icon } from './Icon.jsx';
import { SelectedFigureContext } from './layout.js';
import { Portrait } from './Portrait.jsx';
import { Text } from './Text.jsx';
import { createThemedStyles } from './theme.js';
import { RADII, SPACING } from './tokens.js';
import { Touchable } from './Touchable.jsx';

/** A figure in a list: picture, name, polity and years, then `children` or, without them, the summary. */
export function FigureRow({ figure, children, ...props }) {
  const styles = useStyles();
  const language = useLanguage();
  const isSelected = useContext(SelectedFigureContext) === figure.id;
  return (
    <Touchable style={styles.row} {...props}>
      <View style={styles.picture}>
        <Portrait
          figure={figure}
          width={figure.hasPortrait ? 62 : 48}
          height={figure.hasPortrait ? 78 : 48}
          style={styles.portrait}
        />
      </View>
      <View style={styles.text}>
        <View style={styles.heading}>
          <Text variant="headline" color={isSelected ? 'accent' : 'textPrimary'} style={styles.name}>
            {figure.name}
          </Text>
          <Text variant="footnote" color="textSecondary" style={styles.name}>
            {figure.polityName} · {formatLifespan(figure, language)}
          </Text>
        </View>
        {children ?? (
          <Text variant="footnote" color="textSecondary" numberOfLines={2}>
            {figure.summary}
          </Text>
        )}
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
    paddingVertical: SPACING.sm,
    minHeight: 72,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  picture: { width: 62, alignItems: 'center' },
  portrait: { borderRadius: RADII.sm },
  text: { flex: 1, gap: SPACING.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  name: { flexShrink: 1 },
}));
