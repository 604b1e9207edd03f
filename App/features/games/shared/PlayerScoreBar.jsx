import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text.jsx';
import { SPACING } from '../../../ui/tokens.js';
import { PLAYER_COLORS } from './palette.js';
import { ProgressBar } from './ProgressBar.jsx';

/** A bar in the player's colour, filled to `value` out of `max`, with an optional `caption` after it. */
export function PlayerScoreBar({ playerIndex, value, max, caption }) {
  return (
    <View style={styles.row}>
      <ProgressBar value={value} max={max} color={PLAYER_COLORS[playerIndex]} style={styles.bar} />
      {caption ? (
        <Text isBold color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.caption}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  bar: { flex: 1, height: 8 },
  caption: { minWidth: 28, textAlign: 'right' },
});
