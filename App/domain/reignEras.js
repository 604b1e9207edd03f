import { foldText } from './searchKeys.js';
import { addYears, countYearsBetween, toOrdinal } from './years.js';

const DIGITS = '〇一二三四五六七八九';
const STEMS = { zh: [...'甲乙丙丁戊己庚辛壬癸'], en: 'Jia Yi Bing Ding Wu Ji Geng Xin Ren Gui'.split(' ') };
const BRANCHES = {
  zh: [...'子丑寅卯辰巳午未申酉戌亥'],
  en: 'zi chou yin mao chen si wu wei shen you xu hai'.split(' '),
};
/** 4 CE is a 甲子 year, the first of the cycle. */
const CYCLE_START_YEAR = 4;
/** The Tang court wrote 载 for 年 from Tianbao 3 to the end of Zhide. */
const ZAI_YEARS = { startYear: 744, endYear: 757 };

// The traditional main line, in order of precedence: where two of these states overlap, the earlier entry counts
// the year until its `endYear`. Wei, the southern dynasties and Song take precedence over their rivals.
const MAIN_LINE = [
  ['western_han', 8],
  ['xin', 23],
  ['eastern_han', 219],
  ['cao_wei', 264],
  ['western_jin', 316],
  ['eastern_jin', 419],
  ['liu_song', 478],
  ['southern_qi', 501],
  ['liang', 556],
  ['chen', 588],
  ['sui', 617],
  ['tang', 906],
  ['five_dynasties', 959],
  ['northern_song', 1126],
  ['southern_song', 1278],
  ['yuan', 1367],
  ['ming', 1643],
  ['qing', 1911],
  ['republic', 1949],
].map(([polityId, endYear]) => ({ polityId, endYear }));

/** Returns `{name, polityId, regnalYear}` for `year`, or null. In a year with a change of era, the new era wins. */
export function getReignYear(reignEras, year) {
  const currentEras = reignEras.filter(era => era.startYear <= year && year <= era.endYear);
  if (currentEras.length === 0) return null;
  const mainPolityId = MAIN_LINE.find(({ endYear }) => year <= endYear)?.polityId;
  const mainEras = currentEras.filter(era => era.polityId === mainPolityId);
  const era = (mainEras.length > 0 ? mainEras : currentEras).reduce((latest, candidate) =>
    candidate.startYear >= latest.startYear ? candidate : latest,
  );
  const regnalYear = countYearsBetween(era.startYear, year) + era.firstRegnalYear;
  return { name: era.name, polityId: era.polityId, regnalYear };
}

/** Returns the calendar year of `regnalYear` in `era`, or null when the era has no such year. */
export function getCalendarYear(era, regnalYear) {
  const year = addYears(era.startYear, regnalYear - era.firstRegnalYear);
  return era.startYear <= year && year <= era.endYear ? year : null;
}

function formatChineseNumber(number) {
  const tens = Math.floor(number / 10);
  const units = number % 10;
  return (tens > 1 ? DIGITS[tens] : '') + (tens > 0 ? '十' : '') + (units > 0 ? DIGITS[units] : '');
}

/** Parses the part that follows an era name: "元年", "三年", "廿三载", "3". Returns null for other text. */
export function parseRegnalYear(text) {
  const numeral = foldText(text)
    .replace(/[年载]$/, '')
    .replace('元', '一')
    .replace('廿', '二十')
    .replace('卅', '三十');
  if (/^\d{1,2}$/.test(numeral)) return Number(numeral);
  const match = /^(?:([二三四五六七八九])?(十))?([一二三四五六七八九])?$/.exec(numeral);
  if (!match || numeral === '') return null;
  const [, tens = '一', tenSign, units = '〇'] = match;
  return (tenSign ? DIGITS.indexOf(tens) * 10 : 0) + DIGITS.indexOf(units);
}

export function formatReignYear({ name, regnalYear }, year, language) {
  if (language === 'en') return `${name} ${regnalYear}`;
  const usesZai = ZAI_YEARS.startYear <= year && year <= ZAI_YEARS.endYear;
  const zai = language === 'zh-Hant' ? '載' : '载';
  return name + (regnalYear === 1 ? '元' : formatChineseNumber(regnalYear)) + (usesZai ? zai : '年');
}

/** Returns the name of `year` in the 60-year cycle: "庚寅" or "Gengyin" for 750. */
export function formatSexagenaryYear(year, language) {
  const script = language === 'en' ? 'en' : 'zh';
  const cycleIndex = (((toOrdinal(year) - CYCLE_START_YEAR) % 60) + 60) % 60;
  return STEMS[script][cycleIndex % 10] + BRANCHES[script][cycleIndex % 12];
}
