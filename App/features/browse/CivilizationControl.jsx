import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../ui/SegmentedControl.jsx';
import { CIVILIZATIONS } from './useBrowseFilter.js';

export function CivilizationControl(props) {
  const { t } = useTranslation('browse');
  const options = CIVILIZATIONS.map(value => ({ value, label: t(`common:civilization.${value}`) }));
  return <SegmentedControl label={t('civilization')} options={options} {...props} />;
}
