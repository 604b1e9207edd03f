import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';
import { SPACING } from './tokens.js';

export function IconParagraph({ icon, title, text }) {
  return (
    <View style={styles.paragraph}>
      <Icon icon={icon} color="chinaSeries" />
      <View style={styles.text}>
        <Text isBold>{title}</Text>
        <Text color="textSecondary">{text}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ paragraph: { flexDirection: 'row', gap: SPACING.md }, text: { flex: 1 } });
