import { StyleSheet, View } from 'react-native';
import { Text } from './Text.jsx';
import { SPACING } from './tokens.js';

/** A titled block of a page. `accessory` sits at the end of the title line. */
export function Section({ title, accessory, style, children }) {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.header}>
        <Text variant="title3" role="heading" maxFontSizeMultiplier={1.7} style={styles.title}>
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
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
