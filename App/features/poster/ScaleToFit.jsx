import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

const MAX_SCALE = 1.2;

/** Fills its parent, and centres and scales `children` to fit. Their layout, and so a capture of them, is unscaled. */
export function ScaleToFit({ contentStyle, children }) {
  const [frame, setFrame] = useState(null);
  const [content, setContent] = useState(null);
  const isMeasured = frame !== null && content?.height > 0;
  const scale = isMeasured
    ? Math.min(MAX_SCALE, frame.width / content.width, frame.height / content.height)
    : 1;
  return (
    <View style={styles.frame} onLayout={event => setFrame(event.nativeEvent.layout)}>
      <View
        onLayout={event => setContent(event.nativeEvent.layout)}
        style={[contentStyle, { opacity: isMeasured ? 1 : 0, transform: [{ scale }] }]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
