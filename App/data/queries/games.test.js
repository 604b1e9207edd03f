import fc from 'fast-check';
import { createTestDataStore } from '../../../test/createTestDataStore.js';
import { createFigure } from '../../../test/factories.js';
import { SAMPLE_RECORDS } from '../../../test/sampleRecords.js';

const CLUES = ['一 | One', '二 | Two', '三 | Three', '四 | Four'];

const listItems = reader =>
  Array.from({ length: reader.countQuizItems() }, (_, index) => reader.getQuizItem(index + 1));

function canSpell(tiles, name) {
  const count = (characters, character) => characters.filter(other => other === character).length;
  const tileCharacters = tiles.map(tile => tile.character);
  return [...name].every(character => count(tileCharacters, character) >= count([...name], character));
}

function getItemFor(overrides, language) {
  const figures = [...SAMPLE_RECORDS.figures, createFigure({ id: 'subject', clues: CLUES, ...overrides })];
  return listItems(createTestDataStore({ figures }).getReader(language)).find(
    item => item.figure.id === 'subject',
  );
}

test.each(['zh-Hans', 'zh-Hant', 'en'])(
  'every level has 4 clues and 18 tiles that spell the answer in %s',
  language => {
    const items = listItems(createTestDataStore().getReader(language));
    expect(
      items.map(({ clues, tiles, answer }) => [clues.length, tiles.length, canSpell(tiles, answer)]),
    ).toEqual(Array(12).fill([4, 18, true]));
  },
);

test('any name can be spelled in both scripts', () => {
  const names = fc.string({ unit: fc.constantFrom(...'勃勃征钟后乾干云𫖯刘·'), minLength: 1, maxLength: 5 });
  fc.assert(
    fc.property(names, fc.constantFrom('zh-Hans', 'zh-Hant'), (name, language) => {
      const { tiles, answer } = getItemFor({ name: `李${name} | Li` }, language);
      return tiles.length === 18 && canSpell(tiles, answer);
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('the tiles do not spell another name of the figure', () => {
  const { tiles } = getItemFor(
    { name: '李甲 | Li Jia', aliases: ['杜甫'], courtesy: ['白'], birth: 705 },
    'zh-Hans',
  );
  expect([canSpell(tiles, '杜甫'), canSpell(tiles, '李白')]).toEqual([false, false]);
});

test('a tile has the reading of the name', () => {
  expect(getItemFor({ name: '单雄信 | Shan Xiongxin' }, 'en').tiles).toContainEqual({
    character: '单',
    pinyin: 'shàn',
  });
});

test('levels start with the most famous figure and mix periods', () => {
  const [first, second, third] = listItems(createTestDataStore().getReader('en'));
  expect([first, second, third].map(item => item.figure.id)).toEqual(['confucius', 'li_bai', 'zhuge_liang']);
});

test.each([0, 13])('level %i does not exist', level => {
  expect(createTestDataStore().getReader('en').getQuizItem(level)).toBeNull();
});

test('an Undercover candidate has its period and faction', () => {
  expect(createTestDataStore().getReader('en').listUndercoverCandidates()).toContainEqual(
    expect.objectContaining({
      id: 'liu_bei',
      periodId: 'three_kingdoms',
      factionId: 'liu_bei_camp',
      factionName: "Liu Bei's camp",
    }),
  );
});

test('a figure without both dates is no Undercover candidate', () => {
  const figures = [...SAMPLE_RECORDS.figures, createFigure({ id: 'undated', clues: CLUES, death: 750 })];
  const candidates = createTestDataStore({ figures }).getReader('en').listUndercoverCandidates();
  expect(candidates.map(({ id }) => id)).not.toContain('undated');
});
