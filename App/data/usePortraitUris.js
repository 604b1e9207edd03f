import { STYLE_SETS_RECORD } from './records/gallery.js';
import { useRecord } from './records/useRecord.js';
import { useServices } from './services.js';

/** Returns the image URIs of a figure's illustration, in the order to try them: the active set, then the free one. */
export function usePortraitUris(figureId, isThumbnail) {
  const { bundledAssets, fileSystem } = useServices();
  const [{ activeStyleId, ownedSets }] = useRecord(STYLE_SETS_RECORD);
  const localPath = ownedSets[activeStyleId]?.localPath;
  const freeUri = bundledAssets.getUri(`portraits/${isThumbnail ? 'thumbnails/' : ''}${figureId}.webp`);
  return localPath ? [fileSystem.getUri(`${localPath}/${figureId}.jpg`), freeUri] : [freeUri];
}
