import { View } from 'react-native';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { Text } from '../../../ui/Text.jsx';
import { createThemedStyles } from '../../../ui/theme.js';

const TEXT_COLORS = { available: 'textPrimary', placed: 'background', rejected: 'onAccent' };

/** Returns the accessibility label of a tile: its character and, in English, its pinyin. */
export const getTileLabel = (tile, language) =>
  language === 'en' ? `${tile.character} ${tile.pinyin}` : tile.character;

/** A square with one character. `state` is `available`, `placed` or `rejected`. */
export function Tile({ tile, size, state }) {
  const styles = useStyles();
  const showsPinyin = useLanguage() === 'en';
  const fontSize = Math.round(size * (showsPinyin ? 0.42 : 0.52));
  const pinyinFontSize = Math.max(11, Math.round(size * 0.2));
  const color = TEXT_COLORS[state];
  return (
    <View style={[styles.tile, styles[state], { width: size, height: size, borderRadius: size * 0.2 }]}>
      <Text
        variant="title2"
        color={color}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.25) }}
      >
        {tile.character}
      </Text>
      {showsPinyin ? (
        <Text
          color={color}
          allowFontScaling={false}
          style={{ fontSize: pinyinFontSize, lineHeight: pinyinFontSize + 3 }}
        >
          {tile.pinyin}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: { alignItems: 'center', justifyContent: 'center' },
  available: {
    borderWidth: 1,
    borderBottomWidth: 3,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  placed: { backgroundColor: colors.textPrimary },
  rejected: { backgroundColor: colors.accent },
}));
