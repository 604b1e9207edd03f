import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTaxonomy } from '../../data/useReader.js';
import { Icon } from '../../ui/Icon.jsx';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { RADII, SPACING } from '../../ui/tokens.js';
import { Touchable } from '../../ui/Touchable.jsx';
import { DynastySheet } from './DynastySheet.jsx';
import { FieldSheet } from './FieldSheet.jsx';
import { findById } from './useBrowseFilter.js';

/** The dynasty and field pickers. `onChange` receives the keys of `filter` that changed. */
export function FilterBar({ filter, onChange, style }) {
  const { t } = useTranslation('browse');
  const styles = useStyles();
  const { periods, polities, fields } = useTaxonomy();
  const [openPicker, setOpenPicker] = useState(null);
  const dynasty = findById(polities, filter.polityId) ?? findById(periods, filter.periodId);
  const field = findById(fields, filter.fieldId);

  const sheetProps = {
    filter,
    onClose: () => setOpenPicker(null),
    onSelect(changes) {
      setOpenPicker(null);
      onChange(changes);
    },
  };

  return (
    <View style={[styles.bar, style]}>
      <PickerButton
        label={t('dynasty.label')}
        value={dynasty?.name ?? t(`dynasty.${filter.civilization ?? 'all'}`)}
        isSet={Boolean(filter.civilization)}
        onPress={() => setOpenPicker('dynasty')}
      />
      <PickerButton
        label={t('field.label')}
        value={field?.name ?? t('field.all')}
        isSet={Boolean(field)}
        onPress={() => setOpenPicker('field')}
      />
      {openPicker === 'dynasty' ? <DynastySheet {...sheetProps} /> : null}
      {openPicker === 'field' ? <FieldSheet {...sheetProps} /> : null}
    </View>
  );
}

function PickerButton({ label, value, isSet, onPress }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.picker}>
      <View style={styles.text}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text isSerif isBold color={isSet ? 'accent' : 'textPrimary'} maxFontSizeMultiplier={1.5}>
          {value}
        </Text>
      </View>
      <Icon icon={ChevronDown} size={18} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: { flexDirection: 'row', gap: SPACING.sm },
  picker: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
}));
