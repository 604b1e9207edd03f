import { StyleSheet, View } from 'react-native';
import { Text } from './Text.jsx';
import { SPACING } from './tokens.js';

/** A titled block of a page. `accessory` sits at the end of the title line. */
export function Section({ title, accessory, style, children }) {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.header}>
        <Text variant="title3" role="heading" style={styles.title}>
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
