import BookOpen from 'lucide-react-native/icons/book-open';
import Brush from 'lucide-react-native/icons/brush';
import Castle from 'lucide-react-native/icons/castle';
import Compass from 'lucide-react-native/icons/compass';
import Crown from 'lucide-react-native/icons/crown';
import Feather from 'lucide-react-native/icons/feather';
import Flame from 'lucide-react-native/icons/flame';
import MapIcon from 'lucide-react-native/icons/map';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Shapes from 'lucide-react-native/icons/shapes';
import Stamp from 'lucide-react-native/icons/stamp';
import Swords from 'lucide-react-native/icons/swords';
import Telescope from 'lucide-react-native/icons/telescope';
import Venus from 'lucide-react-native/icons/venus';
import { useTranslation } from 'react-i18next';
import { useReader, useTaxonomy } from '../../data/useReader.js';
import { Sheet } from '../../ui/Sheet.jsx';
import { FilterOption, FilterOptionGroup } from './FilterOption.jsx';

const FIELD_ICONS = {
  ruler: Crown,
  politics: Stamp,
  military: Swords,
  strategy: MapIcon,
  literature: Feather,
  philosophy: BookOpen,
  history: ScrollText,
  arts: Brush,
  science: Telescope,
  religion: Flame,
  commerce_exploration: Compass,
  royal_family: Castle,
  notable_women: Venus,
};

/** Picks a field. The counts follow the dynasty of `filter`. */
export function FieldSheet({ filter, onSelect, onClose }) {
  const { t } = useTranslation('browse');
  const reader = useReader();
  const { fields } = useTaxonomy();
  const { byField } = reader.getBrowseCounts(filter);
  return (
    <Sheet title={t('field.choose')} onClose={onClose}>
      <FilterOptionGroup label={t('field.label')}>
        <FilterOption
          label={t('field.all')}
          icon={Shapes}
          figureCount={reader.countBrowseFigures({ ...filter, fieldId: undefined })}
          isSelected={!filter.fieldId}
          onPress={() => onSelect({ fieldId: undefined })}
        />
        {fields.map(({ id, name }) => (
          <FilterOption
            key={id}
            label={name}
            icon={FIELD_ICONS[id] ?? Shapes}
            figureCount={byField[id]}
            isSelected={filter.fieldId === id}
            onPress={() => onSelect({ fieldId: id })}
          />
        ))}
      </FilterOptionGroup>
    </Sheet>
  );
}
