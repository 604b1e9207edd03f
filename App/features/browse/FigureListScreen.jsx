import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePagedList } from '../../data/usePagedList.js';
import { useReader } from '../../data/useReader.js';
import { Screen, ScrollColumn } from '../../ui/Screen.jsx';
import { SegmentedControl } from '../../ui/SegmentedControl.jsx';
import { Text } from '../../ui/Text.jsx';
import { SPACING } from '../../ui/tokens.js';
import { useAnnouncement } from '../../ui/useAnnouncement.js';
import { EmptyFilterState } from './EmptyFilterState.jsx';
import { FigureList } from './FigureList.jsx';
import { FilterBar } from './FilterBar.jsx';
import { useBrowseFilter } from './useBrowseFilter.js';

const SORTS = ['prominence', 'year', 'name'];

export function FigureListScreen({ navigation, route }) {
  const { t } = useTranslation('browse');
  const reader = useReader();
  const [filter, updateFilter] = useBrowseFilter();
  const sort = SORTS.includes(route.params?.sort) ? route.params.sort : SORTS[0];
  const { items, loadNextPage } = usePagedList(
    useCallback(page => reader.listBrowseFigures({ ...filter, sort, ...page }), [reader, filter, sort]),
  );
  const countText = t('common:figureCount', { count: reader.countBrowseFigures(filter) });
  useAnnouncement(countText);

  return (
    <Screen
      title={t('fullList')}
      accessory={
        <Text variant="footnote" color="textSecondary" style={styles.count}>
          {countText}
        </Text>
      }
    >
      <View style={styles.controls}>
        <FilterBar filter={filter} onChange={updateFilter} style={styles.filterBar} />
        <SegmentedControl
          label={t('sort.label')}
          options={SORTS.map(value => ({ value, label: t(`sort.${value}`) }))}
          value={sort}
          onChange={value => navigation.setParams({ sort: value })}
          style={styles.sortControl}
        />
      </View>
      {items.length > 0 ? (
        // The key returns the list to its top when the query changes.
        <FigureList key={JSON.stringify([filter, sort])} figures={items} onEndReached={loadNextPage} />
      ) : (
        <ScrollColumn>
          <EmptyFilterState filter={filter} onChange={updateFilter} />
        </ScrollColumn>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { paddingRight: SPACING.sm },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  filterBar: { flexGrow: 2, flexBasis: 280 },
  sortControl: { flexGrow: 1, flexBasis: 280 },
});
