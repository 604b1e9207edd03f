import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAge } from '../../i18n/formatAge.js';
import { openFigure } from '../../navigation/actions.js';
import { ChipGroup } from '../../ui/Chip.jsx';
import { Portrait } from '../../ui/Portrait.jsx';
import { Section } from '../../ui/Section.jsx';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { RADII, SPACING } from '../../ui/tokens.js';
import { Touchable } from '../../ui/Touchable.jsx';

const PORTRAIT_SIZE = { width: 60, height: 74 };

/** A chip for each participant of `event`, with the portrait and the age at its start. */
export function Participants({ event }) {
  const { t } = useTranslation('event');
  const styles = useStyles();
  const navigation = useNavigation();
  if (event.participants.length === 0) return null;

  return (
    <Section title={t('participants')}>
      <ChipGroup>
        {event.participants.map(figure => {
          const age = formatAge(figure, event.year, t);
          return (
            <Touchable
              key={figure.id}
              aria-label={[figure.name, age].filter(Boolean).join(', ')}
              onPress={() => openFigure(navigation, figure.id)}
              style={styles.chip}
            >
              <Portrait figure={figure} {...PORTRAIT_SIZE} style={styles.portrait} />
              <View style={styles.text}>
                <Text isSerif isBold>
                  {figure.name}
                </Text>
                <Text variant="caption" color="textSecondary">
                  {age || figure.polityName}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </ChipGroup>
    </Section>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    flexGrow: 1,
    minWidth: '40%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
    paddingRight: SPACING.md,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  portrait: { borderRadius: RADII.sm },
  text: { flexShrink: 1 },
}));
