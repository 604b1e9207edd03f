import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Info from 'lucide-react-native/icons/info';
import { memo, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getDecadeReadout } from '../../domain/density.js';
import { Icon } from '../../ui/Icon.jsx';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { FLOATING_SHADOW, RADII, SPACING } from '../../ui/tokens.js';
import { Touchable } from '../../ui/Touchable.jsx';
import { useAnnouncement } from '../../ui/useAnnouncement.js';
import { DecadeReadout } from './DecadeReadout.jsx';
import { DensityNote } from './DensityNote.jsx';
import { SpanChart, SpanThumb } from './SpanChart.jsx';
import { TimelineStoreContext, useTimelineData, useTimelineStore } from './timelineStore.js';
import { useDisplayedYear } from './useDisplayedYear.js';
import { useYearCaption } from './useYearCaption.js';
import { YearSheet } from './YearSheet.jsx';

const SCREEN_READER_YEAR_STEP = 25;
const MAX_FONT_SCALE = 1.2;

// The year changes on nearly every scrolled frame, so only the small components that show it subscribe to it.
export const YearSlider = memo(function YearSlider() {
  const styles = useStyles();
  const store = useContext(TimelineStoreContext);
  const navigation = useNavigation();

  const showEra = useCallback(
    year => {
      const { eraYear, setEraYear } = store.getState();
      setEraYear(year);
      if (eraYear === null) navigation.navigate('Timeline', { screen: 'Era' });
    },
    [store, navigation],
  );

  return (
    <View style={styles.container}>
      <CurveReadout />
      <View style={styles.panel}>
        <View style={styles.heading}>
          <YearButton />
          <NoteButton />
        </View>
        <SpanChart testID="year-slider" curveHeight={30} onChangeYear={showEra}>
          <YearThumb onChangeYear={showEra} />
        </SpanChart>
      </View>
    </View>
  );
});

function CurveReadout() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { densitySeries } = useTimelineData();
  const readoutYear = useTimelineStore(state => state.readoutYear);
  useAnnouncement(
    readoutYear && t('figureCount', { count: getDecadeReadout(densitySeries, readoutYear).figureCount }),
  );
  if (readoutYear === null) return null;
  return (
    <View style={[styles.panel, styles.readout]}>
      <DecadeReadout year={readoutYear} />
    </View>
  );
}

function YearButton() {
  const { t } = useTranslation('timeline');
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('enterYear')}
        hitSlop={8}
        onPress={() => setIsSheetOpen(true)}
        style={styles.yearButton}
      >
        <YearLabels />
      </Touchable>
      {isSheetOpen ? <YearSheet onClose={() => setIsSheetOpen(false)} /> : null}
    </>
  );
}

const CHEVRON = <Icon icon={ChevronDown} size={14} color="textSecondary" />;

function YearLabels() {
  const styles = useStyles();
  const { yearText, caption } = useYearCaption(useDisplayedYear());
  return (
    <>
      <Text testID="slider-year" variant="title3" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {yearText}
      </Text>
      {CHEVRON}
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.caption}
      >
        {caption}
      </Text>
    </>
  );
}

function NoteButton() {
  const { t } = useTranslation('density');
  const styles = useStyles();
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('button')}
        hitSlop={14}
        onPress={() => setIsNoteOpen(true)}
        style={styles.noteButton}
      >
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.noteLabel}
        >
          {t('button').replace(' ', '\n')}
        </Text>
        <Icon icon={Info} size={16} color="textSecondary" />
      </Touchable>
      {isNoteOpen ? <DensityNote onClose={() => setIsNoteOpen(false)} /> : null}
    </>
  );
}

function YearThumb({ onChangeYear }) {
  const { t } = useTranslation('timeline');
  const year = useDisplayedYear();
  const { yearText, caption } = useYearCaption(year);
  return (
    <SpanThumb
      year={year}
      yearStep={SCREEN_READER_YEAR_STEP}
      label={t('yearSlider')}
      valueText={`${yearText}, ${caption}`}
      onChangeYear={onChangeYear}
    />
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
  yearButton: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  noteButton: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  caption: { flex: 1, lineHeight: 15 },
  noteLabel: { lineHeight: 14, textAlign: 'right' },
}));
