import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTaxonomy } from '../../data/useReader.js';

export const CIVILIZATIONS = ['china', 'world'];

/** Spread this before a dynasty choice, so that it replaces the previous one. */
export const ANY_DYNASTY = { civilization: undefined, periodId: undefined, polityId: undefined };

export const findById = (entries, id) => entries.find(entry => entry.id === id);

/** A deep link can hold anything, so unknown ids are dropped. A polity takes precedence over a period. */
function parseFilter({ civilization, periodId, polityId, fieldId }, { periods, polities, fields }) {
  const filter = { ...ANY_DYNASTY, fieldId: findById(fields, fieldId)?.id };
  const polity = findById(polities, polityId);
  if (polity) return { ...filter, civilization: polity.civilization, polityId };
  if (findById(periods, periodId)) return { ...filter, civilization: 'china', periodId };
  return CIVILIZATIONS.includes(civilization) ? { ...filter, civilization } : filter;
}

/** Returns `[filter, updateFilter]`. The filter lives in the route's params, so a link can set it. */
export function useBrowseFilter() {
  const navigation = useNavigation();
  const taxonomy = useTaxonomy();
  const { civilization, periodId, polityId, fieldId } = useRoute().params ?? {};
  const filter = useMemo(
    () => parseFilter({ civilization, periodId, polityId, fieldId }, taxonomy),
    [civilization, periodId, polityId, fieldId, taxonomy],
  );
  return [filter, changes => navigation.setParams(changes)];
}
