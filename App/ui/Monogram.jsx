import { StyleSheet, View } from 'react-native';
import { Text } from './Text.jsx';

/** One character on a rounded square of `color`. */
export function Monogram({ character, color, size, style }) {
  return (
    <View
      aria-hidden
      style={[
        styles.square,
        { width: size, height: size, borderRadius: size * 0.22, backgroundColor: color },
        style,
      ]}
    >
      <Text
        variant="title1"
        color="onColor"
        allowFontScaling={false}
        style={{ fontSize: size * 0.56, lineHeight: size * 0.8 }}
      >
        {character}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ square: { alignItems: 'center', justifyContent: 'center' } });
