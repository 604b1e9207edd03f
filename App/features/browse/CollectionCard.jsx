import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { RADII, SPACING } from '../../ui/tokens.js';
import { Touchable } from '../../ui/Touchable.jsx';
import { CollectionCover } from './CollectionCover.jsx';

const COVER_ASPECT_RATIO = 1.7;

export function CollectionCard({ collection, width, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const countText = t('figureCount', { count: collection.figureCount });
  return (
    <Touchable
      aria-label={`${collection.title}, ${countText}`}
      onPress={() => navigation.navigate('Collection', { collectionId: collection.id })}
      style={[styles.card, { width }, style]}
    >
      <CollectionCover
        collection={collection}
        width={width}
        height={Math.round(width / COVER_ASPECT_RATIO)}
      />
      <View style={styles.text}>
        <View style={styles.heading}>
          <Text variant="headline" style={styles.title}>
            {collection.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {countText}
          </Text>
        </View>
        <Text variant="footnote" color="textSecondary" numberOfLines={2}>
          {collection.introduction}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { borderRadius: RADII.md, overflow: 'hidden', backgroundColor: colors.surface },
  text: { gap: SPACING.xs, padding: SPACING.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  title: { flexShrink: 1 },
}));
