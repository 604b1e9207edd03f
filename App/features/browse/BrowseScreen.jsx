import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/IconButton.jsx';
import { useContentWidth } from '../../ui/layout.js';
import { Screen, ScrollColumn } from '../../ui/Screen.jsx';
import { SPACING } from '../../ui/tokens.js';
import { CollectionStrip } from './CollectionStrip.jsx';
import { EventLinks } from './EventLinks.jsx';
import { FilterBar } from './FilterBar.jsx';
import { PickPanel } from './PickPanel.jsx';
import { useBrowseFilter } from './useBrowseFilter.js';

export function BrowseScreen({ navigation }) {
  const { t } = useTranslation();
  const contentWidth = useContentWidth();
  const [filter, updateFilter] = useBrowseFilter();
  return (
    <Screen
      isTabRoot
      title={t('tabs.Browse')}
      accessory={
        <IconButton icon={Search} label={t('search:label')} onPress={() => navigation.navigate('Search')} />
      }
    >
      <ScrollColumn maxWidth={contentWidth} style={styles.column}>
        <View style={styles.picker}>
          <FilterBar filter={filter} onChange={updateFilter} />
          <PickPanel width={contentWidth - 2 * SPACING.lg} filter={filter} onChangeFilter={updateFilter} />
        </View>
        <CollectionStrip />
        <EventLinks />
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.lg, paddingTop: 0 },
  picker: { gap: SPACING.md },
});
