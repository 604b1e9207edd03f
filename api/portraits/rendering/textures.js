/** Noise fields of the canvas size, and the pixel operations that apply them to RGB pixels (a Uint8ClampedArray) in place. */
import { parseColor } from '../drawing/colors.js';
import { clamp, interpolate } from '../drawing/geometry.js';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from '../drawing/nodes.js';
import { createRandom } from '../drawing/random.js';

export const PIXEL_COUNT = CANVAS_WIDTH * CANVAS_HEIGHT;

const smoothStep = ratio => ratio * ratio * (3 - 2 * ratio);

/** Adds one octave of value noise, which tiles in both directions, to `field`. */
function addOctave(field, random, cellWidth, cellHeight, amplitude) {
  const columnCount = Math.max(1, Math.round(CANVAS_WIDTH / cellWidth));
  const rowCount = Math.max(1, Math.round(CANVAS_HEIGHT / cellHeight));
  const lattice = Float32Array.from({ length: columnCount * rowCount }, () => random.getNumber(-1, 1));
  for (let y = 0; y < CANVAS_HEIGHT; y += 1) {
    const row = (y * rowCount) / CANVAS_HEIGHT;
    const upper = Math.floor(row) * columnCount;
    const lower = ((Math.floor(row) + 1) % rowCount) * columnCount;
    const ratioY = smoothStep(row % 1);
    for (let x = 0; x < CANVAS_WIDTH; x += 1) {
      const column = (x * columnCount) / CANVAS_WIDTH;
      const left = Math.floor(column);
      const right = (left + 1) % columnCount;
      const ratioX = smoothStep(column - left);
      const upperValue = interpolate(lattice[upper + left], lattice[upper + right], ratioX);
      const lowerValue = interpolate(lattice[lower + left], lattice[lower + right], ratioX);
      field[y * CANVAS_WIDTH + x] += amplitude * interpolate(upperValue, lowerValue, ratioY);
    }
  }
}

/**
 * Returns a function that yields the sum of `octaves`, each [cellWidth, cellHeight, amplitude]. The field
 * is computed on first use. Given a random generator, the function rotates it, so that portraits differ.
 */
export function defineNoise(seed, octaves) {
  let doubledField;
  return random => {
    if (!doubledField) {
      const latticeRandom = createRandom(seed);
      doubledField = new Float32Array(PIXEL_COUNT * 2);
      octaves.forEach(octave => addOctave(doubledField, latticeRandom, ...octave));
      doubledField.copyWithin(PIXEL_COUNT, 0, PIXEL_COUNT);
    }
    const offset = Math.floor(random.getNumber(0, PIXEL_COUNT));
    return doubledField.subarray(offset, offset + PIXEL_COUNT);
  };
}

/** Adds `field`, in levels of 255, to the brightness. */
export function addGrain(pixels, field) {
  for (let index = 0; index < PIXEL_COUNT; index += 1) {
    const level = field[index] | 0;
    const offset = index * 3;
    pixels[offset] += level;
    pixels[offset + 1] += level;
    pixels[offset + 2] += level;
  }
  return pixels;
}

/** Blends each pixel towards `color` by `getRatio(index, x, y)`, clamped to the range 0 to 1. */
export function blendTowards(pixels, color, getRatio) {
  const [red, green, blue] = parseColor(color);
  for (let y = 0, index = 0; y < CANVAS_HEIGHT; y += 1) {
    for (let x = 0; x < CANVAS_WIDTH; x += 1, index += 1) {
      const ratio = Math.min(1, getRatio(index, x, y));
      if (ratio <= 0) continue;
      const offset = index * 3;
      pixels[offset] += (red - pixels[offset]) * ratio;
      pixels[offset + 1] += (green - pixels[offset + 1]) * ratio;
      pixels[offset + 2] += (blue - pixels[offset + 2]) * ratio;
    }
  }
  return pixels;
}

/** Multiplies `pixels` by `layer`, as one translucent pigment over another. */
export function multiplyLayers(pixels, layer) {
  for (let offset = 0; offset < pixels.length; offset += 1)
    pixels[offset] = (pixels[offset] * layer[offset]) / 255;
  return pixels;
}

export function multiplyByColor(pixels, color) {
  const [red, green, blue] = parseColor(color).map(channel => channel / 255);
  for (let offset = 0; offset < pixels.length; offset += 3) {
    pixels[offset] *= red;
    pixels[offset + 1] *= green;
    pixels[offset + 2] *= blue;
  }
  return pixels;
}

/** Scales the darkness of each pixel by 1 + `field`, as pigment that settles unevenly on white. */
export function varyDensity(pixels, field) {
  for (let index = 0; index < PIXEL_COUNT; index += 1) {
    const density = 1 + field[index];
    for (let offset = index * 3; offset < index * 3 + 3; offset += 1)
      pixels[offset] = 255 - (255 - pixels[offset]) * density;
  }
  return pixels;
}

/** A copy of `pixels` moved right and down by whole pixels, with white in the uncovered rows. */
export function shiftPixels(pixels, offsetX, offsetY) {
  const result = new Uint8ClampedArray(pixels.length).fill(255);
  const offset = (offsetY * CANVAS_WIDTH + offsetX) * 3;
  result.set(pixels.subarray(0, pixels.length - offset), offset);
  return result;
}

/** 0 at the centre of the face and 1 well outside it. Styles scale damage by it, to keep faces intact. */
export function getDistanceFromFace(x, y) {
  const ratioX = (x - 384) / 190;
  const ratioY = (y - 370) / 220;
  return clamp(Math.sqrt(ratioX * ratioX + ratioY * ratioY) - 0.45, 0, 1);
}

/** A copy of `pixels` sampled at offsets from two noise fields, scaled by `faceStrength` on the face. */
export function displacePixels(pixels, fieldX, fieldY, faceStrength) {
  const result = new Uint8ClampedArray(pixels.length).fill(255);
  for (let y = 0, index = 0; y < CANVAS_HEIGHT; y += 1) {
    for (let x = 0; x < CANVAS_WIDTH; x += 1, index += 1) {
      const strength = interpolate(faceStrength, 1, getDistanceFromFace(x, y));
      const sourceX = clamp(x + fieldX[index] * strength, 0, CANVAS_WIDTH - 1.001);
      const sourceY = clamp(y + fieldY[index] * strength, 0, CANVAS_HEIGHT - 1.001);
      const upper = (Math.floor(sourceY) * CANVAS_WIDTH + Math.floor(sourceX)) * 3;
      const lower = upper + CANVAS_WIDTH * 3;
      const ratioX = sourceX - Math.floor(sourceX);
      const ratioY = sourceY - Math.floor(sourceY);
      for (let channel = 0; channel < 3; channel += 1) {
        const upperValue = interpolate(pixels[upper + channel], pixels[upper + 3 + channel], ratioX);
        const lowerValue = interpolate(pixels[lower + channel], pixels[lower + 3 + channel], ratioX);
        result[index * 3 + channel] = interpolate(upperValue, lowerValue, ratioY);
      }
    }
  }
  return result;
}
