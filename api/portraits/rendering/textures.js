/** Noise fields of the canvas size, and the pixel operations that apply them to RGBA buffers in place. */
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

const toClamped = pixels => new Uint8ClampedArray(pixels.buffer, pixels.byteOffset, pixels.length);

/** Adds `field`, in levels of 255, to the brightness. */
export function addGrain(pixels, field) {
  const channels = toClamped(pixels);
  for (let index = 0; index < PIXEL_COUNT; index += 1) {
    const offset = index * 4;
    channels[offset] += field[index];
    channels[offset + 1] += field[index];
    channels[offset + 2] += field[index];
  }
  return pixels;
}

/** Blends each pixel towards `color` by `getRatio(index, x, y)`, clamped to the range 0 to 1. */
export function blendTowards(pixels, color, getRatio) {
  const target = parseColor(color);
  for (let index = 0; index < PIXEL_COUNT; index += 1) {
    const ratio = clamp(getRatio(index, index % CANVAS_WIDTH, Math.floor(index / CANVAS_WIDTH)), 0, 1);
    for (let channel = 0; ratio > 0 && channel < 3; channel += 1) {
      pixels[index * 4 + channel] = interpolate(pixels[index * 4 + channel], target[channel], ratio);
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
  return multiplyLayers(pixels, Buffer.alloc(pixels.length, Buffer.from([...parseColor(color), 255])));
}

/** Scales the darkness of each pixel by 1 + `field`, as pigment that settles unevenly on white. */
export function varyDensity(pixels, field) {
  const channels = toClamped(pixels);
  for (let offset = 0; offset < pixels.length; offset += 1) {
    channels[offset] = 255 - (255 - channels[offset]) * (1 + field[Math.floor(offset / 4)]);
  }
  return pixels;
}

/** A copy of `pixels` sampled at the offsets `getOffset(index, x, y)`, which returns [x, y] in pixels. */
export function displacePixels(pixels, getOffset) {
  const result = Buffer.alloc(pixels.length, 255);
  for (let index = 0; index < PIXEL_COUNT; index += 1) {
    const [x, y] = [index % CANVAS_WIDTH, Math.floor(index / CANVAS_WIDTH)];
    const [offsetX, offsetY] = getOffset(index, x, y);
    const sourceX = clamp(x + offsetX, 0, CANVAS_WIDTH - 1.001);
    const sourceY = clamp(y + offsetY, 0, CANVAS_HEIGHT - 1.001);
    const upper = (Math.floor(sourceY) * CANVAS_WIDTH + Math.floor(sourceX)) * 4;
    const lower = upper + CANVAS_WIDTH * 4;
    const [ratioX, ratioY] = [sourceX - Math.floor(sourceX), sourceY - Math.floor(sourceY)];
    for (let channel = 0; channel < 3; channel += 1) {
      const upperValue = interpolate(pixels[upper + channel], pixels[upper + 4 + channel], ratioX);
      const lowerValue = interpolate(pixels[lower + channel], pixels[lower + 4 + channel], ratioX);
      result[index * 4 + channel] = Math.round(interpolate(upperValue, lowerValue, ratioY));
    }
  }
  return result;
}

/** 0 at the centre of the face and 1 well outside it. Styles scale damage by it, to keep faces intact. */
export function getDistanceFromFace(x, y) {
  return clamp(Math.sqrt(((x - 384) / 190) ** 2 + ((y - 370) / 220) ** 2) - 0.45, 0, 1);
}
