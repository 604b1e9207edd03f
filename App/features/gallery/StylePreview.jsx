import { useMemo } from 'react';
import { useServices } from '../../data/services.js';
import { useReader } from '../../data/useReader.js';
import { PREVIEW_FIGURE_IDS } from '../../domain/styleSets.js';
import { Portrait } from '../../ui/Portrait.jsx';

export const PREVIEW_HEIGHT_RATIO = 1.25;

export function usePreviewFigures() {
  const reader = useReader();
  return useMemo(() => reader.listFiguresByIds(PREVIEW_FIGURE_IDS), [reader]);
}

/** The bundled, uncropped portrait of a preview figure in the style `styleId`. */
export function StylePreview({ styleId, figure, width, style }) {
  const { bundledAssets } = useServices();
  return (
    <Portrait
      figure={figure}
      uri={bundledAssets.getUri(`portraits/previews/${styleId}/${figure.id}.webp`)}
      width={width}
      height={Math.floor(width * PREVIEW_HEIGHT_RATIO)}
      style={style}
    />
  );
}
