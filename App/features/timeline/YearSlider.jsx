import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon.jsx';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { FLOATING_SHADOW, RADII, SPACING } from '../../ui/tokens.js';
import { Touchable } from '../../ui/Touchable.jsx';
import { DecadeReadout } from './DecadeReadout.jsx';
import { DensityNote } from './DensityNote.jsx';
import { SpanChart } from './SpanChart.jsx';
import { selectYear, useTimelineActions, useTimelineStore } from './timelineStore.js';
import { useYearCaption } from './useYearCaption.js';
import { YearSheet } from './YearSheet.jsx';

const SCREEN_READER_YEAR_STEP = 25;
const MAX_FONT_SCALE = 1.2;

export function YearSlider({ onOpenEra }) {
  const { t } = useTranslation('timeline');
  const styles = useStyles();
  const year = useTimelineStore(selectYear);
  const isEraOpen = useTimelineStore(state => state.eraYear !== null);
  const readoutYear = useTimelineStore(state => state.readoutYear);
  const { setEraYear, jumpToYear } = useTimelineActions();
  const { yearText, caption } = useYearCaption(year);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  function showEra(eraYear) {
    setEraYear(eraYear);
    if (!isEraOpen) onOpenEra();
  }

  return (
    <View style={styles.container}>
      {readoutYear === null ? null : (
        <View style={[styles.panel, styles.readout]}>
          <DecadeReadout year={readoutYear} />
        </View>
      )}
      <View style={styles.panel}>
        <View style={styles.heading}>
          <Touchable
            aria-label={t('enterYearFrom', { year: yearText, caption })}
            hitSlop={8}
            onPress={() => setOpenSheet('year')}
            style={styles.yearButton}
          >
            <View style={styles.inline}>
              <Text testID="slider-year" variant="title3" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {yearText}
              </Text>
              <Icon icon={ChevronDown} size={14} color="textSecondary" />
            </View>
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.caption}
            >
              {caption}
            </Text>
          </Touchable>
          <Touchable
            aria-label={t('density:button')}
            hitSlop={14}
            onPress={() => setOpenSheet('note')}
            style={styles.inline}
          >
            <Text
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.noteLabel}
            >
              {t('density:button').replace(' ', '\n')}
            </Text>
            <Icon icon={Info} size={16} color="textSecondary" />
          </Touchable>
        </View>
        <SpanChart
          testID="year-slider"
          year={year}
          curveHeight={30}
          yearStep={SCREEN_READER_YEAR_STEP}
          label={t('yearSlider')}
          valueText={`${yearText}, ${caption}`}
          onChangeYear={showEra}
        />
      </View>
      {openSheet === 'year' ? (
        <YearSheet initialYear={year} onSubmit={isEraOpen ? setEraYear : jumpToYear} onClose={closeSheet} />
      ) : null}
      {openSheet === 'note' ? <DensityNote initialYear={year} onClose={closeSheet} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom: SPACING.sm,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  panel: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  readout: { borderColor: colors.accent },
  heading: { minHeight: 34, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  yearButton: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  caption: { flex: 1, lineHeight: 15 },
  noteLabel: { lineHeight: 14, textAlign: 'right' },
}));
