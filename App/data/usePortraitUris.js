import { useServices } from './services.js';

/** Returns the image URIs of a figure's illustration, in the order to try them. */
export function usePortraitUris(figureId, isThumbnail) {
  const { bundledAssets } = useServices();
  return [bundledAssets.getUri(`portraits/${isThumbnail ? 'thumbnails/' : ''}${figureId}.webp`)];
}
