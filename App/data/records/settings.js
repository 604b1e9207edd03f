import * as v from 'valibot';
import { LANGUAGES } from '../../domain/languages.js';

export const SETTINGS_RECORD = {
  key: 'settings',
  schemaVersion: 1,
  schema: v.object({
    language: v.picklist(['system', ...LANGUAGES]),
    appearance: v.picklist(['system', 'light', 'dark']),
  }),
  defaultValue: { language: 'system', appearance: 'system' },
};
