/** Half-widths of the cheek, jaw and chin, and the y of the chin, in head units. */
const FACE_SHAPES = {
  oval: { cheekWidth: 83, jawWidth: 66, chinWidth: 25, chinY: 124 },
  long: { cheekWidth: 81, jawWidth: 66, chinWidth: 26, chinY: 132 },
  tapered: { cheekWidth: 84, jawWidth: 61, chinWidth: 21, chinY: 125 },
  square: { cheekWidth: 85, jawWidth: 76, chinWidth: 32, chinY: 124 },
  round: { cheekWidth: 89, jawWidth: 78, chinWidth: 36, chinY: 122 },
  jowled: { cheekWidth: 91, jawWidth: 86, chinWidth: 44, chinY: 128 },
};

const SHAPES_BY_BUILD = {
  slim: ['long', 'tapered', 'oval'],
  average: ['oval', 'long', 'square', 'oval', 'round'],
  sturdy: ['square', 'round', 'square'],
  heavy: ['jowled', 'round', 'jowled'],
};

/** `browSlant` lowers the inner end of the brow; `smile` raises the corners of the mouth. */
const EXPRESSIONS = {
  serene: { browSlant: 0, eyeOpening: 0.86, smile: 1.6 },
  stern: { browSlant: 6, eyeOpening: 0.92, smile: -1.6 },
  fierce: { browSlant: 11, eyeOpening: 1.15, smile: -3 },
  kind: { browSlant: -2.5, eyeOpening: 0.84, smile: 4.2 },
  pensive: { browSlant: -4, eyeOpening: 0.86, smile: -0.4 },
  proud: { browSlant: 4, eyeOpening: 0.9, smile: 1.4 },
};

const EYE_OPENING_BY_AGE = { young: 1.1, adult: 1, mature: 0.96, old: 0.88 };

/** The measurements of one face, in head units: the origin is between the eyes and y points down. */
export function createFace(random, { build, expression, age, skin, isFemale, isEastAsian }) {
  const shape = FACE_SHAPES[random.pickItem(SHAPES_BY_BUILD[build])];
  const { browSlant, eyeOpening, smile } = EXPRESSIONS[expression];
  const { getNumber, getBoolean, pickItem } = random;
  const youth = age === 'young' ? 1 : 0;
  const fullness = { brown: 1.1, dark: 1.25 }[skin] ?? 1;
  return {
    headWidth: getNumber(0.94, 1.05),
    headHeight: getNumber(0.97, 1.04),
    cheekWidth: shape.cheekWidth + getNumber(-1.5, 1.5) - (isFemale ? 1 : 0),
    jawWidth: shape.jawWidth + getNumber(-3, 3) - (isFemale ? 5 : 0) - youth * 3,
    chinWidth: shape.chinWidth + getNumber(-2, 3) - (isFemale ? 4 : 0),
    chinY: shape.chinY + getNumber(-3, 3) - (isFemale ? 9 : 0) - youth * 4,
    eyeSpacing: getNumber(36.5, 41),
    eyeWidth: getNumber(16.5, 21.5) + (isFemale ? 1 : 0),
    eyeHeight:
      (isEastAsian ? getNumber(8, 11.5) : getNumber(10.5, 13)) * eyeOpening * EYE_OPENING_BY_AGE[age] +
      (isFemale ? 1 : 0),
    eyeSlant: (isEastAsian ? getNumber(1.5, 7) : getNumber(-1, 2.5)) - (age === 'old' ? 2.5 : 0),
    hasLidCrease: !isEastAsian || getBoolean(0.55),
    gaze: expression === 'pensive' || getBoolean(0.2) ? 1 : -1,
    browY: getNumber(-30, -21) - (isFemale ? 3 : 0) + (isEastAsian ? 0 : 3),
    browSlant: (browSlant + getNumber(-1.5, 1.5)) * (isFemale ? 0.55 : 1),
    browArch: isFemale ? getNumber(7, 11) : getNumber(3, 11),
    browThickness: isFemale ? getNumber(3.2, 4.4) : getNumber(5.5, 9.5) + (expression === 'fierce' ? 3 : 0),
    browShape: isFemale
      ? 'willow'
      : pickItem(age === 'old' ? ['drooping', 'willow'] : ['willow', 'sword', 'level']),
    noseLength: getNumber(46, 57) - (isFemale ? 4 : 0) + (isEastAsian ? 0 : 2) - youth * 2,
    noseWidth: (isFemale ? getNumber(12.5, 14.5) : getNumber(15, 20)) * fullness,
    noseBridge: isEastAsian || isFemale ? getNumber(-2, 1.5) : getNumber(1, 6),
    mouthWidth: isFemale ? getNumber(15.5, 19) + (isEastAsian ? 0 : 2) : getNumber(20, 26),
    lipThickness: (isFemale ? getNumber(7, 8.5) : getNumber(5, 7.5)) * fullness,
    smile: smile + getNumber(-0.6, 0.9) + (isFemale ? 0.8 : 0),
    beardLength: getNumber(0.82, 1.2),
    mustacheShape: pickItem(
      isEastAsian ? ['drooping', 'drooping', 'flowing', 'neat'] : ['neat', 'thick', 'upturned'],
    ),
  };
}
