import * as v from 'valibot';
import { FREE_STYLE_ID } from '../../domain/styleSets.js';

/**
 * `ownedSets` has one entry for each purchased set, by style id. `localPath` is relative to the documents directory,
 * which iOS moves on app updates, and is null unless `downloadState` is `ready`.
 */
export const STYLE_SETS_RECORD = {
  key: 'styleSets',
  schemaVersion: 1,
  schema: v.object({
    activeStyleId: v.string(),
    ownedSets: v.record(
      v.string(),
      v.object({
        downloadState: v.picklist(['none', 'downloading', 'ready', 'failed']),
        localPath: v.nullable(v.string()),
      }),
    ),
  }),
  defaultValue: { activeStyleId: FREE_STYLE_ID, ownedSets: {} },
};

export const GALLERY_RECORDS = [STYLE_SETS_RECORD];
