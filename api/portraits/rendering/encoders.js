import { openPixels } from './renderPortrait.js';

/** Keeps a set of 1,100 images under 100 MB. */
const DOWNLOAD_BYTE_LIMIT = 90_000;
const DOWNLOAD_QUALITIES = [74, 64, 54, 44, 34];

async function encodeDownload(pixels) {
  let image;
  for (const quality of DOWNLOAD_QUALITIES) {
    image = await openPixels(pixels).jpeg({ quality, quantisationTable: 3 }).toBuffer();
    if (image.length <= DOWNLOAD_BYTE_LIMIT) break;
  }
  return image;
}

/** For each output format, the function that encodes a portrait's RGB pixels. */
export const ENCODERS = {
  full: pixels => openPixels(pixels).webp({ quality: 41, effort: 2 }).toBuffer(),
  thumbnail: pixels => openPixels(pixels).resize(288, 360).webp({ quality: 50, effort: 2 }).toBuffer(),
  preview: pixels => openPixels(pixels).resize(480, 600).webp({ quality: 68, effort: 2 }).toBuffer(),
  download: encodeDownload,
};
