import { readFileSync } from 'node:fs';
import { darken, getLuminance, measureColorDistance, mixColors } from '../drawing/colors.js';
import { createRandom } from '../drawing/random.js';
import { createFace } from './createFace.js';
import {
  ACCENT_COLORS,
  DAY_SCENERIES,
  HAIR_COLORS,
  NIGHT_SCENERIES,
  ROBE_PALETTES,
  SKIN_COLORS,
} from './palettes.js';
import { SIGNATURES } from './signatures.js';

const taxonomy = JSON.parse(readFileSync(new URL('../../content/taxonomy.json', import.meta.url), 'utf8'));
const CHINESE_POLITIES = taxonomy.polities
  .filter(({ civilization }) => civilization === 'china')
  .map(({ id }) => id);
const EAST_ASIAN_POLITIES = new Set([
  ...CHINESE_POLITIES,
  ...['mongol_empire', 'southeast_asia', 'silla', 'goryeo', 'joseon', 'other_korea'],
  ...['early_japan', 'edo', 'modern_japan'],
]);
const BODY_WIDTHS = { slim: 0.94, average: 1, sturdy: 1.08, heavy: 1.14 };
const NIGHT_BACKGROUNDS = ['moon', 'stars'];
const WATER_BACKGROUNDS = ['river', 'waves', 'lotus', 'willow'];
const WATER_SCENERY_NAMES = ['silk', 'gilt', 'celadon', 'azure', 'malachite', 'dusk'];
const MINIMUM_SKY_DISTANCE = 85;
const MINIMUM_SKIN_DISTANCE = 40;

function getYear({ birth, death, floruit }) {
  const parseYear = date => Number(String(date?.year ?? date).replace('c. ', ''));
  return [parseYear(floruit), parseYear(birth) + 40, parseYear(death) - 15].find(Number.isFinite) ?? 0;
}

/** The fields of a catalog record that its portrait depends on. */
export function selectPortraitInput(figure) {
  const { id, gender, polity, portrait } = figure;
  return { id, gender, polity, portrait, floruit: getYear(figure) };
}

function selectSceneries(background) {
  if (NIGHT_BACKGROUNDS.includes(background)) return Object.values(NIGHT_SCENERIES);
  if (WATER_BACKGROUNDS.includes(background)) return WATER_SCENERY_NAMES.map(name => DAY_SCENERIES[name]);
  return Object.values(DAY_SCENERIES);
}

function pickScenery(random, background, robeColor) {
  const sceneries = selectSceneries(background);
  const candidates = sceneries.filter(
    ({ sky }) => measureColorDistance(sky, robeColor) > MINIMUM_SKY_DISTANCE,
  );
  return random.pickItem(candidates.length > 0 ? candidates : sceneries);
}

function pickHairColor(random, { hair, age }, isEastAsian) {
  if (hair) return HAIR_COLORS[hair];
  if (age === 'old') return mixColors(HAIR_COLORS.gray, HAIR_COLORS.white, random.getNumber(0.2, 1));
  const color = isEastAsian ? HAIR_COLORS.black : mixColors(HAIR_COLORS.black, HAIR_COLORS.brown, 0.4);
  return age === 'mature' ? mixColors(color, HAIR_COLORS.gray, random.getNumber(0, 0.22)) : color;
}

function pickColors(random, descriptor, { isFemale, isEastAsian }) {
  const { shades, trims } = ROBE_PALETTES[descriptor.color];
  const skin = random.pickItem(SKIN_COLORS[descriptor.skin ?? (isFemale ? 'fair' : 'light')]);
  const shade = random.pickItem(shades);
  // Brown or ochre cloth is darkened where it would be mistaken for skin.
  const isSkinLike =
    ['brown', 'ochre'].includes(descriptor.color) &&
    measureColorDistance(shade, skin) < MINIMUM_SKIN_DISTANCE;
  const robe = isSkinLike ? darken(shade, 0.35) : shade;
  const trim = random.pickItem(trims);
  const accents = ACCENT_COLORS.filter(color => color !== trim);
  return {
    robe,
    trim,
    accent: random.pickItem(
      accents.filter(color => Math.abs(getLuminance(color) - getLuminance(robe)) > 0.06),
    ),
    skin,
    hair: pickHairColor(random, descriptor, isEastAsian),
    iris: ['blond', 'red'].includes(descriptor.hair) && !isEastAsian ? '#4d6a78' : '#3d291f',
  };
}

/**
 * Resolves a figure to everything that the drawing functions read: its descriptor, the traits seeded
 * by its id, and the overrides of its signature.
 */
export function createSubject(figure) {
  const signature = SIGNATURES[figure.id] ?? {};
  const descriptor = { ...figure.portrait, ...signature.portrait };
  const random = createRandom(`${figure.id}:subject`);
  const traits = {
    isFemale: figure.gender === 'female',
    isEastAsian: EAST_ASIAN_POLITIES.has(figure.polity),
  };
  const colors = { ...pickColors(random, descriptor, traits), ...signature.colors };
  const scenery = pickScenery(random, descriptor.background, colors.robe);
  return {
    ...descriptor,
    ...traits,
    id: figure.id,
    polity: figure.polity,
    year: getYear(figure),
    isChinese: CHINESE_POLITIES.includes(figure.polity),
    colors,
    scenery: { ...DAY_SCENERIES, ...NIGHT_SCENERIES }[signature.scenery] ?? scenery,
    face: {
      ...createFace(createRandom(`${figure.id}:face`), { ...descriptor, ...traits }),
      ...signature.face,
    },
    pose: {
      direction: random.pickItem([-1, 1]),
      turn: random.getNumber(0.35, 1.1),
      tilt: random.getNumber(-3, 2.5) + ({ pensive: 3.5, proud: -2.5 }[descriptor.expression] ?? 0),
      bodyWidth: BODY_WIDTHS[descriptor.build] * (traits.isFemale ? 0.88 : 1) * random.getNumber(0.98, 1.02),
      prefersTwoHands: random.getBoolean(0.4),
      ...signature.pose,
    },
    marks: signature.marks ?? [],
    random: createRandom(`${figure.id}:drawing`),
  };
}
