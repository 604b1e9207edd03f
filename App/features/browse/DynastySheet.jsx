import Earth from 'lucide-react-native/icons/earth';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReader, useTaxonomy } from '../../data/useReader.js';
import { getPeriodCharacter } from '../../domain/periods.js';
import { Sheet } from '../../ui/Sheet.jsx';
import { Text } from '../../ui/Text.jsx';
import { CivilizationControl } from './CivilizationControl.jsx';
import { FilterOption, FilterOptionGroup } from './FilterOption.jsx';
import { ANY_DYNASTY, findById } from './useBrowseFilter.js';

/** Returns the one character that stands for a world polity: 埃 for 古埃及. */
const getWorldCharacter = polity => polity.chineseName.replace(/^古代?/, '')[0];

/** Picks a Chinese period, a polity or a whole civilization. The counts follow the field of `filter`. */
export function DynastySheet({ filter, onSelect, onClose }) {
  const { t } = useTranslation('browse');
  const reader = useReader();
  const { periods, polities } = useTaxonomy();
  const [civilization, setCivilization] = useState(filter.civilization ?? 'china');
  const { fieldId, periodId, polityId } = filter;
  const { byPeriod, byPolity } = reader.getBrowseCounts({ civilization, fieldId });
  const isChina = civilization === 'china';

  const renderDynasty = (dynasty, filterKey, counts) => (
    <FilterOption
      key={dynasty.id}
      label={dynasty.name}
      figureCount={counts[dynasty.id]}
      monogram={{
        character: isChina ? getPeriodCharacter(dynasty) : getWorldCharacter(dynasty),
        color: dynasty.color,
      }}
      isSelected={filter[filterKey] === dynasty.id}
      onPress={() => onSelect({ ...ANY_DYNASTY, [filterKey]: dynasty.id })}
    />
  );
  // A polity that shares its id with a period is already offered as that period.
  const polityOptions = polities
    .filter(polity => polity.civilization === civilization && !findById(periods, polity.id))
    .map(polity => renderDynasty(polity, 'polityId', byPolity));

  return (
    <Sheet title={t('dynasty.choose')} onClose={onClose}>
      <CivilizationControl value={civilization} onChange={setCivilization} />
      <FilterOptionGroup label={t('dynasty.label')}>
        <FilterOption
          label={t('dynasty.all')}
          icon={InfinityIcon}
          figureCount={reader.countBrowseFigures({ fieldId })}
          isSelected={!filter.civilization}
          onPress={() => onSelect(ANY_DYNASTY)}
        />
        <FilterOption
          label={t(`dynasty.${civilization}`)}
          icon={isChina ? Landmark : Earth}
          figureCount={reader.countBrowseFigures({ civilization, fieldId })}
          isSelected={filter.civilization === civilization && !periodId && !polityId}
          onPress={() => onSelect({ ...ANY_DYNASTY, civilization })}
        />
        {isChina ? periods.map(period => renderDynasty(period, 'periodId', byPeriod)) : polityOptions}
      </FilterOptionGroup>
      {isChina ? (
        <>
          <Text variant="headline" role="heading">
            {t('dynasty.states')}
          </Text>
          <FilterOptionGroup label={t('dynasty.states')}>{polityOptions}</FilterOptionGroup>
        </>
      ) : null}
    </Sheet>
  );
}
