import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatPinyin } from '../../../App/domain/chineseNames.js';
import { getPinyin, romanize } from './pinyin.js';
import { convertName, createTextConverter } from './traditional.js';

const parsePairs = text =>
  text
    .trim()
    .split(/\s+/)
    .map(pair => pair.split(':'));

const NAMES = parsePairs(`
  范缜:范縝 岳钟琪:岳鍾琪 于定国:于定國 朴趾源:朴趾源 余玠:余玠 干宝:干寶 游酢:游酢 里克:里克 独孤后:獨孤后
  萧后:蕭后 曹冲:曹沖 征和:征和 子云:子雲 李承乾:李承乾 徐乾学:徐乾學 魏征:魏徵 李后主:李後主 后唐庄宗:後唐莊宗
  祖暅:祖暅
`);
for (const [simplified, traditional] of NAMES) {
  test(`the name ${simplified} converts to ${traditional}`, () =>
    assert.equal(convertName(simplified), traditional));
}

const TEXTS = parsePairs(`
  范缜与于定国:范縝與于定國 立为后:立為后 字子云:字子雲 征和二年:征和二年 独立后，国势渐强:獨立後，國勢漸強
  立为后嗣:立為後嗣 武帝后来:武帝後來 三征高丽:三征高麗 征税:徵稅 位于成都:位於成都
`);
for (const [simplified, traditional] of TEXTS) {
  test(`the text ${simplified} converts to ${traditional}`, () => {
    const convertText = createTextConverter({ names: ['范缜'], minorNames: ['于定国', '于成'] });
    assert.equal(convertText(simplified), traditional);
  });
}

for (const [name, englishName, expected] of [
  ['诸葛亮', null, 'Zhūgě Liàng'],
  ['曾国藩', null, 'Zēng Guófān'],
  ['单雄信', null, 'Shàn Xióngxìn'],
  ['王安石', null, 'Wáng Ānshí'],
  ['刘禅', 'Liu Shan', 'Liú Shàn'],
  ['贾逵（曹魏）', null, 'Jiǎ Kuí'],
]) {
  test(`${name} reads ${expected}`, () => {
    assert.equal(formatPinyin(getPinyin(name, { isChinese: true, englishName })), expected);
  });
}

test('a romanized name keeps ü and marks a syllable that starts with a vowel', () => {
  assert.equal(romanize(getPinyin('吕子安', { isChinese: true })), "Lü Zi'an");
});

test('traditional text uses corner quotes', () => {
  assert.equal(createTextConverter({ names: [] })('人称“诗仙”'), '人稱「詩仙」');
});
