import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Milestone from 'lucide-react-native/icons/milestone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatYear } from '../../domain/yearText.js';
import { FigureRow } from '../../ui/FigureRow.jsx';
import { Icon } from '../../ui/Icon.jsx';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { RADII, SPACING } from '../../ui/tokens.js';
import { Touchable } from '../../ui/Touchable.jsx';

export function FigureResult({ result, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { figure, matchedField, matchedText, highlight } = result;
  return (
    <FigureRow testID="search-result" figure={figure} onPress={onPress}>
      <View style={styles.match}>
        <Text variant="caption" color="textSecondary" style={styles.field}>
          {t(`nameKinds.${matchedField}`)}
        </Text>
        <Text variant="footnote" style={styles.matchedText}>
          {matchedText.slice(0, highlight.start)}
          <Text variant="footnote" isBold color="accent">
            {matchedText.slice(highlight.start, highlight.end)}
          </Text>
          {matchedText.slice(highlight.end)}
        </Text>
      </View>
      <Text variant="footnote" color="textSecondary" numberOfLines={1}>
        {figure.summary}
      </Text>
    </FigureRow>
  );
}

export function JumpResult({ jump, onPress }) {
  const { t, i18n } = useTranslation('search');
  const styles = useStyles();
  const year = formatYear(jump.year, i18n.language);
  return (
    <Touchable testID="search-jump" onPress={onPress} style={styles.jump}>
      <View style={[styles.jumpIcon, jump.color && { backgroundColor: jump.color }]}>
        <Icon icon={Milestone} size={20} color="onColor" />
      </View>
      <View style={styles.jumpText}>
        <Text variant="headline">{jump.name ?? year}</Text>
        <Text variant="footnote" color="textSecondary">
          {t(`jump.${jump.kind}`, { year })}
        </Text>
      </View>
      <Icon icon={ArrowRight} size={18} color="accent" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  match: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  field: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
    borderRadius: 9,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  matchedText: { flexShrink: 1 },
  jump: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  jumpIcon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sm,
    backgroundColor: colors.seal,
  },
  jumpText: { flex: 1 },
}));
