import path from 'node:path';
import { listPortraitRecords, loadCatalog } from '../../api/dataset/catalog/loadCatalog.js';
import { CONTENT_DIRECTORY, resolveProjectPath } from '../../api/dataset/paths.js';
import { buildPaidSets } from '../../api/portraits/buildPortraits.js';
import { PREVIEW_FIGURE_IDS } from '../../App/domain/styleSets.js';
import { createSetRouter } from './setRouter.js';

/** Serves the paid sets, rendered on first request. With `hasSampleSets`, a set holds only the preview figures. */
export function createPaidSetRouter({ hasSampleSets }) {
  const directory = resolveProjectPath(`build/dev-sets/${hasSampleSets ? 'sample' : 'full'}`);

  async function buildSet({ styleId, outputDirectory }) {
    const { catalog } = await loadCatalog(CONTENT_DIRECTORY);
    const figures = listPortraitRecords(catalog).filter(
      ({ id }) => !hasSampleSets || PREVIEW_FIGURE_IDS.includes(id),
    );
    await buildPaidSets({
      figures,
      styleIds: [styleId],
      outputDirectory,
      cacheDirectory: path.join(directory, 'cache'),
    });
  }

  return createSetRouter({ directory, buildSet });
}
