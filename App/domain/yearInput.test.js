import fc from 'fast-check';
import { parseYearInput } from './yearInput.js';

test.each([
  ['前221', -221],
  ['公元前221年', -221],
  ['221 BC', -221],
  ['221 bce', -221],
  ['221 B.C.', -221],
  ['-221', -221],
  ['７５０', 750],
  ['750年', 750],
  ['AD 750', 750],
  [' 750 CE ', 750],
])('"%s" is the year %i', (text, year) => {
  expect(parseYearInput(text)).toEqual({ year });
});

test.each([
  ['', 'empty'],
  ['  ', 'empty'],
  ['0', 'yearZero'],
  ['前0年', 'yearZero'],
  ['唐', 'notAYear'],
  ['7.5', 'notAYear'],
  ['1e3', 'notAYear'],
  ['12345', 'notAYear'],
])('"%s" has the error %s', (text, error) => {
  expect(parseYearInput(text)).toEqual({ error });
});

test('any text gives an error or an integer other than 0', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'012前年公元bce-. '), maxLength: 6 });
  fc.assert(
    fc.property(texts, text => {
      const { year, error } = parseYearInput(text);
      return error ? year === undefined : Number.isInteger(year) && year !== 0;
    }),
    { seed: 1 },
  );
});
