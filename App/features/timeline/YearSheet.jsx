import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { parseYearInput } from '../../domain/yearInput.js';
import { addYears, countYearsBetween } from '../../domain/years.js';
import { formatYear, formatYearNumber } from '../../domain/yearText.js';
import { Button } from '../../ui/Button.jsx';
import { IconButton } from '../../ui/IconButton.jsx';
import { Sheet } from '../../ui/Sheet.jsx';
import { Text } from '../../ui/Text.jsx';
import { TextField } from '../../ui/TextField.jsx';
import { useTheme } from '../../ui/theme.js';
import { FONT_FAMILIES, SPACING } from '../../ui/tokens.js';
import { selectYear, useTimelineActions, useTimelineData, useTimelineStore } from './timelineStore.js';
import { useYearCaption } from './useYearCaption.js';

/** Takes an exact year: typed, stepped, or dragged within its period. */
export function YearSheet({ onClose }) {
  const { t, i18n } = useTranslation('timeline');
  const { colors } = useTheme();
  const { spanScale } = useTimelineData();
  const { goToYear } = useTimelineActions();
  const [year, setYear] = useState(spanScale.clampYear(useTimelineStore(selectYear)));
  const [text, setText] = useState(formatYearNumber(year, i18n.language));
  const [error, setError] = useState(null);
  const { period, caption } = useYearCaption(year);

  function parseText(input) {
    const result = parseYearInput(input);
    return result.error || spanScale.clampYear(result.year) === result.year
      ? result
      : { error: 'outOfRange' };
  }

  function changeText(input) {
    setText(input);
    setError(null);
    setYear(parseText(input).year ?? year);
  }

  const changeYear = nextYear => changeText(formatYearNumber(spanScale.clampYear(nextYear), i18n.language));

  function submitYear() {
    const result = parseText(text);
    if (result.error) {
      setError(result.error);
      return;
    }
    goToYear(result.year);
    onClose();
  }

  const limits = {
    first: formatYear(spanScale.startYear, i18n.language),
    last: formatYear(spanScale.endYear, i18n.language),
  };
  return (
    <Sheet title={t('yearSheet.title')} onClose={onClose}>
      <View style={styles.stepper}>
        <IconButton
          isFilled
          icon={Minus}
          label={t('yearSheet.previous')}
          onPress={() => changeYear(addYears(year, -1))}
        />
        <TextField
          label={t('yearSheet.field')}
          placeholder={t('yearSheet.placeholder')}
          value={text}
          error={error && t(`yearSheet.errors.${error}`, limits)}
          keyboardType="numbers-and-punctuation"
          returnKeyType="go"
          autoCorrect={false}
          selectTextOnFocus
          onChangeText={changeText}
          onSubmitEditing={submitYear}
          style={styles.field}
          inputStyle={styles.input}
        />
        <IconButton
          isFilled
          icon={Plus}
          label={t('yearSheet.next')}
          onPress={() => changeYear(addYears(year, 1))}
        />
      </View>
      <Text variant="body" style={styles.caption}>
        {caption}
      </Text>
      <View>
        {/* Values count from 1, because the slider treats a value of 0 as unset. */}
        <Slider
          accessibilityLabel={period.name}
          accessibilityValue={{ text: formatYear(year, i18n.language) }}
          minimumValue={1}
          maximumValue={countYearsBetween(period.startYear, period.endYear) + 1}
          step={1}
          tapToSeek
          value={countYearsBetween(period.startYear, year) + 1}
          onValueChange={value => changeYear(addYears(period.startYear, value - 1))}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.neutralBar}
          thumbTintColor={colors.accent}
        />
        <View style={styles.limits}>
          {[period.startYear, period.endYear].map(limitYear => (
            <Text key={limitYear} variant="caption" color="textSecondary">
              {formatYear(limitYear, i18n.language)}
            </Text>
          ))}
        </View>
      </View>
      <Button label={t('yearSheet.submit')} onPress={submitYear} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  field: { flex: 1 },
  input: {
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.xs,
    fontFamily: FONT_FAMILIES.serifBold,
    fontSize: 24,
    textAlign: 'center',
  },
  caption: { textAlign: 'center' },
  limits: { flexDirection: 'row', justifyContent: 'space-between' },
});
