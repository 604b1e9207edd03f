import { rename, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { ENCODERS } from './encoders.js';
import { renderPixels } from './renderPortrait.js';

// The pool already has one worker per core.
sharp.concurrency(1);
sharp.cache(false);

/** Renders one portrait and writes it to each of `outputs`, given as `{format, cachePath}`. */
export default async function renderJob({ figure, styleId, outputs }) {
  try {
    const pixels = renderPixels(figure, styleId);
    for (const { format, cachePath } of outputs) {
      const temporaryPath = `${cachePath}.${process.pid}.tmp`;
      await writeFile(temporaryPath, await ENCODERS[format](pixels));
      await rename(temporaryPath, cachePath);
    }
  } catch (error) {
    throw new Error(`Cannot render figure "${figure.id}" in style "${styleId}": ${error.message}`, {
      cause: error,
    });
  }
}
