import { parseYearInput } from '../../domain/yearInput.js';

// A deep link gives strings, and anything at all; in-app navigation gives numbers.

export const parseYearParam = value => parseYearInput(String(value ?? '')).year ?? null;

export const parseCivilizationParam = value => (['china', 'world', 'all'].includes(value) ? value : null);
