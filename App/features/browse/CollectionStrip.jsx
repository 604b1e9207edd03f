import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useReader } from '../../data/useReader.js';
import { Button } from '../../ui/Button.jsx';
import { Section } from '../../ui/Section.jsx';
import { SPACING } from '../../ui/tokens.js';
import { CollectionCard } from './CollectionCard.jsx';

const CARD_WIDTH = 264;

export function CollectionStrip() {
  const { t } = useTranslation('browse');
  const navigation = useNavigation();
  const collections = useReader().listCollections();
  return (
    <Section
      title={t('collections.title')}
      accessory={
        <Button
          variant="plain"
          label={t('collections.showAll', { count: collections.length })}
          onPress={() => navigation.navigate('Collections')}
        />
      }
      style={styles.section}
    >
      <FlatList
        horizontal
        data={collections}
        renderItem={({ item }) => <CollectionCard collection={item} width={CARD_WIDTH} />}
        initialNumToRender={5}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        snapToInterval={CARD_WIDTH + SPACING.md}
        decelerationRate="fast"
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  // The strip extends through the page's padding to the edges of the screen.
  list: { marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
