import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { openFigure } from '../../navigation/actions.js';
import { FigureRow } from '../../ui/FigureRow.jsx';
import { useContentWidth, useFontScale } from '../../ui/layout.js';
import { SPACING } from '../../ui/tokens.js';

const MIN_TWO_COLUMN_WIDTH = 680;

/** A FlashList of figures that open on a tap, in two columns on a wide screen. */
export function FigureList({ figures, ...props }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const columnCount = useContentWidth() / useFontScale() >= MIN_TWO_COLUMN_WIDTH ? 2 : 1;
  return (
    <FlashList
      data={figures}
      numColumns={columnCount}
      keyExtractor={figure => figure.id}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <FigureRow testID="figure-row" figure={item} onPress={() => openFigure(navigation, item.id)} />
        </View>
      )}
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.xl }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: SPACING.lg },
});
