import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatAge } from '../../i18n/formatAge.js';
import { openFigure } from '../../navigation/actions.js';
import { ChipGroup } from '../../ui/Chip.jsx';
import { Monogram } from '../../ui/Monogram.jsx';
import { Section } from '../../ui/Section.jsx';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../ui/tokens.js';
import { Touchable } from '../../ui/Touchable.jsx';

/** A chip for each participant of `event`, with the age at its start. */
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
              <Monogram
                character={[...figure.chineseName][0]}
                color={figure.color}
                size={32}
                style={styles.monogram}
              />
              <Text isSerif isBold style={styles.name}>
                {figure.name}
              </Text>
              {age ? (
                <Text variant="caption" color="textSecondary" style={styles.age}>
                  {age}
                </Text>
              ) : null}
            </Touchable>
          );
        })}
      </ChipGroup>
    </Section>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 5,
    paddingRight: 14,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  monogram: { borderRadius: RADII.pill },
  name: { flexShrink: 1 },
  age: { flexShrink: 0 },
}));
