import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTaxonomy } from '../../data/useReader.js';
import { getDecadeReadout } from '../../domain/density.js';
import { getPeriodAt } from '../../domain/periods.js';
import { formatYearRange } from '../../domain/yearText.js';
import { Button } from '../../ui/Button.jsx';
import { Text } from '../../ui/Text.jsx';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/tokens.js';
import { SERIES_COLOR_TOKENS } from './metrics.js';
import { useTimelineData, useTimelineStore } from './timelineStore.js';

/** The decade that holds `year`, its unsmoothed count, and a link to its figures. */
export function DecadeReadout({ year, onBeforeOpen }) {
  const { t, i18n } = useTranslation('density');
  const navigation = useNavigation();
  const { periods } = useTaxonomy();
  const civilization = useTimelineStore(state => state.civilization);
  const { startYear, endYear, counts, figureCount } = getDecadeReadout(useTimelineData().densitySeries, year);

  function openFigures() {
    onBeforeOpen?.();
    navigation.navigate('Range', { startYear, endYear, civilization });
  }

  return (
    <View style={styles.readout}>
      <View style={styles.text}>
        <Text variant="headline">{formatYearRange(startYear, endYear, i18n.language)}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {counts.length === 1
            ? getPeriodAt(periods, startYear).name
            : counts.map(count => (
                <Text
                  key={count.civilization}
                  variant="caption"
                  color={SERIES_COLOR_TOKENS[count.civilization]}
                >
                  {`● ${t(`common:civilization.${count.civilization}`)} ${count.figureCount}  `}
                </Text>
              ))}
        </Text>
      </View>
      {figureCount > 0 ? (
        <Button
          variant="plain"
          label={t('seeFigures', { count: figureCount })}
          onPress={openFigures}
          style={styles.link}
        />
      ) : (
        <Text color="textSecondary">{t('noRecords')}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
  link: { maxWidth: '55%', paddingHorizontal: 0 },
});
