import { readFileSync } from 'node:fs';

export const VOCABULARY = JSON.parse(readFileSync(new URL('../vocabulary.json', import.meta.url), 'utf8'));

const FEMALE_VALUES =
  /_bun$|^(phoenix_crown|gugu_hat|liangbatou|bob|veil|updo|straight_long_hair|quju|ruqun|beizi|empress_robe|qipao|gown)$/;
const CYCLED_KEYS = ['color', 'age', 'build', 'beard', 'object', 'background', 'expression'];

/** One synthetic figure for each value of the vocabulary's `key`, for tests and contact sheets. */
export function createSampleFigures(key) {
  return VOCABULARY[key].map((value, index) => {
    const isFemale = FEMALE_VALUES.test(value);
    const cycled = CYCLED_KEYS.map(name => [name, VOCABULARY[name][index % VOCABULARY[name].length]]);
    const portrait = {
      ...Object.fromEntries(cycled),
      ...(isFemale
        ? { headdress: 'high_bun', garment: 'ruqun', beard: 'none' }
        : { headdress: 'topknot', garment: 'cross_collar_robe' }),
      [key]: value,
    };
    return { id: value, gender: isFemale ? 'female' : 'male', polity: 'tang', birth: 700, portrait };
  });
}
