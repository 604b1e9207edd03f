import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../ui/theme.js';
import { MIN_TOUCH_SIZE, RADII } from '../../ui/tokens.js';
import { Touchable } from '../../ui/Touchable.jsx';

export function PalettePicker({ palettes, value, onChange }) {
  const { t } = useTranslation('poster');
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('palette.label')} style={styles.picker}>
      {Object.entries(palettes).map(([paletteId, { background }]) => (
        <Touchable
          key={paletteId}
          role="radio"
          aria-label={t(`palette.${paletteId}`)}
          aria-checked={paletteId === value}
          onPress={() => onChange(paletteId)}
          style={[styles.option, paletteId === value && styles.selected]}
        >
          <View style={[styles.swatch, { backgroundColor: background }]} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  picker: { flexDirection: 'row' },
  option: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 4,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
  swatch: { flex: 1, borderRadius: RADII.pill, borderWidth: 1, borderColor: colors.borderStrong },
}));
