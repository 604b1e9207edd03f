import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RECENT_SEARCHES_RECORD } from '../../data/records/recentSearches.js';
import { useRecord } from '../../data/records/useRecord.js';
import { useReader } from '../../data/useReader.js';
import { openFigure } from '../../navigation/actions.js';
import { Button } from '../../ui/Button.jsx';
import { Chip, ChipGroup } from '../../ui/Chip.jsx';
import { FigureRow } from '../../ui/FigureRow.jsx';
import { ScrollColumn } from '../../ui/Screen.jsx';
import { Section } from '../../ui/Section.jsx';

const EXAMPLE_KEYS = ['courtesy', 'title', 'pinyin', 'initials', 'world', 'period', 'reignEra', 'year'];
const FEATURED_FIGURE_COUNT = 8;

/** What the search screen shows before any typing. */
export function SearchSuggestions({ onSelectQuery }) {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const reader = useReader();
  const [recentSearches, updateRecentSearches] = useRecord(RECENT_SEARCHES_RECORD);
  const figures = useMemo(
    () => reader.listBrowseFigures({ sort: 'prominence', limit: FEATURED_FIGURE_COUNT, offset: 0 }),
    [reader],
  );
  const examples = EXAMPLE_KEYS.map(key => t(`examples.${key}`));

  return (
    <ScrollColumn keyboardDismissMode="on-drag">
      {recentSearches.length > 0 ? (
        <Section
          title={t('recent')}
          accessory={
            <Button variant="plain" label={t('clearRecent')} onPress={() => updateRecentSearches(() => [])} />
          }
        >
          <ChipGroup>
            {recentSearches.map(query => (
              <Chip key={query} icon={Clock} label={query} onPress={() => onSelectQuery(query)} />
            ))}
          </ChipGroup>
        </Section>
      ) : null}
      <Section title={t('suggestions')}>
        <ChipGroup>
          {examples.map(query => (
            <Chip key={query} label={query} onPress={() => onSelectQuery(query)} />
          ))}
        </ChipGroup>
      </Section>
      <Section title={t('featured')}>
        <View>
          {figures.map(figure => (
            <FigureRow key={figure.id} figure={figure} onPress={() => openFigure(navigation, figure.id)} />
          ))}
        </View>
      </Section>
    </ScrollColumn>
  );
}
