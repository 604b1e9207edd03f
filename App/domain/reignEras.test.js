import fc from 'fast-check';
import { formatReignYear, formatSexagenaryYear, getReignYear, parseRegnalYear } from './reignEras.js';
import { addYears } from './years.js';

const createEra = (name, polityId, startYear, endYear, firstRegnalYear = 1) => ({
  name,
  polityId,
  startYear,
  endYear,
  firstRegnalYear,
});

describe('getReignYear', () => {
  test('counts from 1 in the first year of an era', () => {
    expect(getReignYear([createEra('天宝', 'tang', 742, 756)], 750)).toEqual({
      name: '天宝',
      polityId: 'tang',
      regnalYear: 9,
    });
  });

  test('is null outside every era', () => {
    expect(getReignYear([createEra('天宝', 'tang', 742, 756)], 741)).toBeNull();
  });

  test('continues a count that does not start at 1', () => {
    expect(getReignYear([createEra('天福', 'five_dynasties', 947, 947, 12)], 947).regnalYear).toBe(12);
  });

  test('takes the new era in a year of change', () => {
    const eras = [createEra('天宝', 'tang', 742, 756), createEra('至德', 'tang', 756, 758)];
    expect(getReignYear(eras, 756).name).toBe('至德');
  });

  test('takes the main line where states are concurrent', () => {
    const eras = [createEra('崇祯', 'ming', 1628, 1644), createEra('崇德', 'qing', 1636, 1643)];
    expect(getReignYear(eras, 1640).name).toBe('崇祯');
  });
});

test.each([
  ['天宝', 9, 750, 'zh-Hans', '天宝九载'],
  ['天寶', 9, 750, 'zh-Hant', '天寶九載'],
  ['天宝', 2, 743, 'zh-Hans', '天宝二年'],
  ['景云', 1, 710, 'zh-Hans', '景云元年'],
  ['康熙', 61, 1722, 'zh-Hans', '康熙六十一年'],
  ['Tianbao', 9, 750, 'en', 'Tianbao 9'],
])('%s %i in %i and %s reads %s', (name, regnalYear, year, language, expected) => {
  expect(formatReignYear({ name, regnalYear }, year, language)).toBe(expected);
});

test('a formatted regnal year parses back', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 99 }),
      fc.constantFrom('zh-Hans', 'zh-Hant', 'en'),
      (regnalYear, language) => {
        return parseRegnalYear(formatReignYear({ name: '', regnalYear }, 750, language)) === regnalYear;
      },
    ),
    { seed: 1 },
  );
});

test.each([
  [750, 'zh-Hans', '庚寅'],
  [1911, 'zh-Hant', '辛亥'],
  [-221, 'zh-Hans', '庚辰'],
  [1898, 'en', 'Wuxu'],
])('the sexagenary name of %i in %s is %s', (year, language, expected) => {
  expect(formatSexagenaryYear(year, language)).toBe(expected);
});

test('the sexagenary name repeats after 60 years, across 1 BCE too', () => {
  const years = fc.integer({ min: -200, max: 200 }).filter(year => year !== 0);
  fc.assert(
    fc.property(
      years,
      year => formatSexagenaryYear(year, 'en') === formatSexagenaryYear(addYears(year, 60), 'en'),
    ),
    { seed: 1 },
  );
});
