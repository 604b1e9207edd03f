import fc from 'fast-check';
import { LANGUAGES } from './languages.js';
import { formatLifespan, formatYear } from './yearText.js';

const createDate = (year, precision = 'year') => ({ year, precision });

test.each([
  [-221, 'zh-Hans', '前221年'],
  [-221, 'en', '221 BCE'],
  [1, 'en', '1 CE'],
  [750, 'zh-Hant', '750年'],
])('formats year %i in %s as %s', (year, language, expected) => {
  expect(formatYear(year, language)).toBe(expected);
});

test.each([
  [createDate(-63), createDate(14), '前63–公元14', '63 BCE–14 CE'],
  [createDate(-551), createDate(-479), '前551–前479', '551–479 BCE'],
  [null, createDate(30), '约 ?–30', 'est. ?–30'],
  [createDate(704, 'circa'), createDate(765), '约704–765', 'est. 704–765'],
  [createDate(701), createDate(762, 'circa'), '701–约762', 'est. 701–762'],
  [createDate(700, 'century'), null, '约7世纪', 'est. 7th century'],
  [null, null, '约750年在世', 'est. active 750'],
])('formats the lifespan %j to %j', (birth, death, expectedChinese, expectedEnglish) => {
  const figure = { birth, death, positionYear: 720 };
  expect([formatLifespan(figure, 'zh-Hans'), formatLifespan(figure, 'en')]).toEqual([
    expectedChinese,
    expectedEnglish,
  ]);
});

test('no lifespan shows a minus sign or a year 0', () => {
  const anyDate = fc.record({
    year: fc.integer({ min: -3200, max: 1949 }).filter(year => year !== 0),
    precision: fc.constantFrom('year', 'circa', 'decade', 'century'),
  });
  fc.assert(
    fc.property(anyDate, fc.option(anyDate), fc.constantFrom(...LANGUAGES), (birth, death, language) => {
      expect(formatLifespan({ birth, death }, language)).not.toMatch(/-|(?<!\d)0/);
    }),
    { seed: 63 },
  );
});
