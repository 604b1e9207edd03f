import { foldText } from './searchKeys.js';

/** The kinds of other names that a figure can have, in display order. */
export const NAME_KINDS = ['birthName', 'courtesy', 'art', 'temple', 'posthumous', 'aliases'];

/** These kinds are commonly cited after the surname: 诸葛孔明, 苏东坡. */
export const KINDS_CITED_WITH_SURNAME = ['courtesy', 'art'];

const COMPOUND_SURNAMES = new Set(
  `百里 淳于 第五 东方 独孤 端木 尔朱 公孙 公羊 公冶 哥舒 贺拔 贺兰 贺若 赫连 呼延 斛律 皇甫 沮渠 令狐 闾丘 万俟 慕容 纳兰 南宫
   欧阳 仆固 乞伏 上官 申屠 司空 司马 司徒 太史 澹台 秃发 拓跋 完颜 西门 夏侯 鲜于 耶律 宇文 尉迟 长孙 钟离 仲长 诸葛 主父 毌丘`.split(
    /\s+/,
  ),
);

/** Returns the leading one- or two-character surname of a Chinese personal name, in either script. */
export function getSurname(name) {
  const characters = [...name];
  const firstTwo = characters.slice(0, 2).join('');
  return characters.length > 2 && COMPOUND_SURNAMES.has(foldText(firstTwo)) ? firstTwo : characters[0];
}

/** A display name may be a title (唐太宗), so the birth names supply surnames too. */
export const listSurnames = (name, names) => [...new Set([name, ...(names.birthName ?? [])].map(getSurname))];

// Pinyin is stored with a space between words and a hyphen between the syllables of a word: "zhū-gě liàng".

export const splitSyllables = storedPinyin => storedPinyin.split(/[ -]/);

/** Formats stored pinyin for display: "Zhūgě Liàng", "Wáng Ānshí", "Xiè Dào'ān". */
export function formatPinyin(storedPinyin) {
  return storedPinyin
    .replace(/-(?=[aāáǎàeēéěèoōóǒò])/g, "'")
    .replace(/-/g, '')
    .replace(/(^| )\S/g, wordStart => wordStart.toUpperCase());
}

/** Removes the parenthesis that tells homonyms apart: "贾逵（曹魏）". */
export const removeQualifier = name => name.replace(/(?<=\S)\s*[(（].*[)）]$/, '');

/** Returns the characters that a quiz player spells for `name`: the name without its punctuation. */
export const getQuizAnswer = name => removeQualifier(name).replace(/[^\p{L}]/gu, '');
