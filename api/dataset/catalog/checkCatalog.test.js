import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createYamlFigure, writeCatalog } from '../../../test/datasetFixtures.js';
import { checkCatalog } from './checkCatalog.js';
import { loadCatalog } from './loadCatalog.js';
import { formatProblem } from './problems.js';

const hasGlyph = codePoint => codePoint <= 0xffff;

async function listProblems(testContext, files) {
  const { catalog, problems } = await loadCatalog(await writeCatalog(testContext, files));
  return [...problems, ...checkCatalog(catalog, hasGlyph)].map(formatProblem);
}

const DU_FU = { id: 'du_fu', name: '杜甫 | Du Fu', birth: 712, death: 770 };
const LONG_SUMMARY = '他一生漫游天下，留下了近千首诗。 | He wandered.';

const withClue = clue => ({
  courtesy: ['太白'],
  portrait: 'ornament',
  highlights: ['一 | One', '二 | Two', '三 | Three'],
  clues: [clue, '二 | Two', '三 | Three', '四 | Four'],
});

for (const [description, figures, expected] of [
  ['an unknown key', [{ birthday: 701 }], /^figures\/a.yaml: li_bai: birthday: /],
  ['the year 0', [{ birth: 0 }], /li_bai: birth.year: there is no year 0/],
  ['a missing language', [{ summary: '诗仙。' }], /li_bai: summary: expected both languages/],
  ['a death before the birth', [{ death: 'c. 690' }], /li_bai: death: 690 is before the birth/],
  ['no year at all', [{ birth: null, death: null }], /li_bai: floruit: required/],
  ['a dangling id', [{ relations: { friend: ['du_fu'] } }], /li_bai: relations.friend: unknown id du_fu/],
  ['a repeated id', [{}, { ...DU_FU, id: 'li_bai' }], /li_bai: id: li_bai is already used/],
  ['a duplicate person', [{}, { id: 'li_taibai', birth: 700 }], /li_taibai: name: the same person as li_bai/],
  [
    'a friend of another century',
    [{ relations: { friend: ['du_fu'] } }, { ...DU_FU, birth: 812, death: 870 }],
    /does not fit/,
  ],
  [
    'a father who is younger',
    [{ relations: { father: ['du_fu'] } }, DU_FU],
    /relations.father: du_fu \(712 to 770\)/,
  ],
  ['highlights without clues', [{ ...withClue(''), clues: [] }], /li_bai: clues: expected 4, found 0/],
  [
    'a clue with a courtesy name',
    [withClue('我字太白。 | I am a poet.')],
    /clues.0: contains the figure's name "太白"/,
  ],
  [
    'a clue with the English name',
    [withClue('我是诗人。 | Call me LI BAI.')],
    /clues.0: contains the figure's name "Li Bai"/,
  ],
  [
    'a clue with a romanized name',
    [withClue('我是诗人。 | I am styled Taibai.')],
    /clues.0: contains the figure's name/,
  ],
  [
    'a repeated sentence',
    [{ summary: LONG_SUMMARY }, { ...DU_FU, summary: LONG_SUMMARY }],
    /du_fu: summary: repeats .* of li_bai/,
  ],
  ['a character with no glyph', [{ aliases: ['李𪟝'] }], /li_bai: aliases: the font has no glyph for 𪟝/],
]) {
  test(`reports ${description}`, async testContext => {
    const problems = await listProblems(testContext, { 'figures/a.yaml': figures.map(createYamlFigure) });
    assert.equal(problems.length, 1, problems.join('\n'));
    assert.match(problems[0], expected);
  });
}

test('reports a YAML syntax error with its file and line', async testContext => {
  const [problem] = await listProblems(testContext, { 'figures/a.yaml': '- id: a\n  summary: a: b\n' });
  assert.match(problem, /^figures\/a.yaml: .* line 2/);
});

test('reports a participant who was not alive', async testContext => {
  const texts = Object.fromEntries(
    ['title', 'summary', 'cause', 'course', 'result', 'impact'].map(key => [key, '文 | Text']),
  );
  const event = {
    id: 'red_cliffs',
    ...texts,
    year: 208,
    civilization: 'china',
    prominence: 90,
    participants: ['li_bai'],
    sources: ['《三国志》'],
  };
  assert.deepEqual(
    await listProblems(testContext, { 'figures/a.yaml': [createYamlFigure()], 'events/a.yaml': [event] }),
    ['events/a.yaml: red_cliffs: participants: li_bai (701 to 762) was not alive in 208'],
  );
});

test('accepts a valid catalog with a homonym and a clue that only contains part of a name', async testContext => {
  const figures = [
    withClue('我姓李，白日放歌。 | I was a liberal bailiff.'),
    { id: 'li_bai_republic', birth: 1910, death: 1949 },
  ];
  assert.deepEqual(await listProblems(testContext, { 'figures/a.yaml': figures.map(createYamlFigure) }), []);
});

for (const [description, overrides, expected] of [
  ['an unknown figure', [{ id: 'wang_wei', same: ['Q1'] }], /wang_wei: id: unknown id wang_wei/],
  ['a malformed import id', [{ id: 'li_bai', same: ['du_fu'] }], /li_bai: same.0: expected an id such as/],
  [
    'one import for two figures',
    [
      { id: 'li_bai', same: ['Q1'] },
      { id: 'du_fu', same: ['Q1'] },
    ],
    /du_fu: same: Q1 is already used/,
  ],
  [
    'an import that is both same and different',
    [{ id: 'li_bai', same: ['Q1'], different: ['Q1'] }],
    /li_bai: different: Q1 is also listed in same/,
  ],
]) {
  test(`reports a merge override with ${description}`, async testContext => {
    const files = { 'figures/a.yaml': [{}, DU_FU].map(createYamlFigure), 'merge_overrides.yaml': overrides };
    assert.match((await listProblems(testContext, files)).join('\n'), expected);
  });
}

test('accepts two homonyms with close years when each has its own import', async testContext => {
  const files = {
    'figures/a.yaml': [{}, { id: 'li_bai_other', birth: 700 }].map(createYamlFigure),
    'merge_overrides.yaml': [
      { id: 'li_bai', same: ['Q1'] },
      { id: 'li_bai_other', same: ['Q2'] },
    ],
  };
  assert.deepEqual(await listProblems(testContext, files), []);
});
