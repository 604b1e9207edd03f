import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTaxonomy } from '../../data/useReader.js';
import { getPeriodAt, getPeriodCharacter } from '../../domain/periods.js';
import { formatYearRange } from '../../domain/yearText.js';
import { useFontScale } from '../../ui/layout.js';
import { Monogram } from '../../ui/Monogram.jsx';
import { Sheet } from '../../ui/Sheet.jsx';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { RADII, SPACING } from '../../ui/tokens.js';
import { Touchable } from '../../ui/Touchable.jsx';
import { selectYear, useTimelineActions, useTimelineData, useTimelineStore } from './timelineStore.js';

const MIN_CELL_WIDTH = 142;

export function PeriodSheet({ onClose }) {
  const { t, i18n } = useTranslation('timeline');
  const styles = useStyles();
  const fontScale = useFontScale();
  const { periods } = useTaxonomy();
  const { spanScale } = useTimelineData();
  const { jumpToYear } = useTimelineActions();
  const currentPeriod = getPeriodAt(periods, useTimelineStore(selectYear));

  function selectPeriod(period) {
    jumpToYear(spanScale.clampYear(period.startYear));
    onClose();
  }

  return (
    <Sheet title={t('choosePeriod')} onClose={onClose}>
      <View style={styles.grid}>
        {periods.map(period => (
          <Touchable
            key={period.id}
            aria-selected={period === currentPeriod}
            onPress={() => selectPeriod(period)}
            style={[
              styles.period,
              { minWidth: MIN_CELL_WIDTH * fontScale },
              period === currentPeriod && styles.current,
            ]}
          >
            <Monogram character={getPeriodCharacter(period)} color={period.color} size={36} />
            <View style={styles.text}>
              <Text isSerif isBold>
                {period.name}
              </Text>
              <Text variant="caption" color="textSecondary">
                {formatYearRange(period.startYear, period.endYear, i18n.language)}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  period: {
    flexBasis: '47%',

    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  current: { borderColor: colors.accent, backgroundColor: colors.accentMuted },
  text: { flex: 1 },
}));
