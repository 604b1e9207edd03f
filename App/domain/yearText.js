import { addYears, ASSUMED_FLORUIT_AGE, hasEstimatedYears } from './years.js';

const CHINESE_WORDS = {
  'zh-Hans': { circa: '约', century: '世纪' },
  'zh-Hant': { circa: '約', century: '世紀' },
};

/** Formats a year for an axis or a range: `前221`, `221 BCE`, `750`. */
export function formatYearNumber(year, language) {
  if (year > 0) return String(year);
  return language === 'en' ? `${-year} BCE` : `前${-year}`;
}

/** Formats a year that stands alone: `前221年`, `221 BCE`, `14 CE`, `750`. */
export function formatYear(year, language) {
  if (language !== 'en') return `${formatYearNumber(year, language)}年`;
  return year > 0 && year < 100 ? `${year} CE` : formatYearNumber(year, language);
}

export function formatYearRange(startYear, endYear, language) {
  if (startYear === endYear) return formatYearNumber(startYear, language);
  return joinDates({ year: startYear, precision: 'year' }, { year: endYear, precision: 'year' }, language);
}

/** Formats a figure's years. The text of an estimate always holds `约` or `est.`. */
export function formatLifespan(figure, language) {
  const { birth, death, positionYear } = figure;
  const text = birth || death ? joinDates(birth, death, language) : formatFloruit(positionYear, language);
  if (!hasEstimatedYears(figure)) return text;
  if (language === 'en') return `est. ${text}`;

  const { circa } = CHINESE_WORDS[language];
  if (birth?.precision === 'year' && death) return text.replace('–', `–${circa}`);
  return birth || !death ? `${circa}${text}` : `${circa} ${text}`;
}

function formatFloruit(positionYear, language) {
  const year = formatYear(addYears(positionYear, ASSUMED_FLORUIT_AGE), language);
  return language === 'en' ? `active ${year}` : `${year}在世`;
}

function joinDates(start, end, language) {
  const [startText, endText] = [start, end].map(date => (date ? formatDate(date, language) : '?'));
  if (start?.precision === 'century' && (!end || startText === endText)) return startText;
  if (!start || !end || start.year > 0) return `${startText}–${endText}`;
  if (end.year > 0) return language === 'en' ? `${startText}–${endText} CE` : `${startText}–公元${endText}`;
  return `${startText.replace(' BCE', '')}–${endText}`;
}

function formatDate({ year, precision }, language) {
  if (precision !== 'century' && precision !== 'decade') return formatYearNumber(year, language);
  const text =
    precision === 'century'
      ? formatCentury(Math.abs(year), language)
      : formatDecade(Math.abs(year), language);
  if (year > 0) return text;
  return language === 'en' ? `${text} BCE` : `前${text}`;
}

function formatDecade(absoluteYear, language) {
  const decade = Math.floor(absoluteYear / 10) * 10;
  if (decade === 0) return String(absoluteYear);
  return language === 'en' ? `${decade}s` : `${decade}年代`;
}

function formatCentury(absoluteYear, language) {
  const century = Math.ceil(absoluteYear / 100);
  if (language !== 'en') return `${century}${CHINESE_WORDS[language].century}`;
  const suffix = century >= 11 && century <= 13 ? 'th' : (['th', 'st', 'nd', 'rd'][century % 10] ?? 'th');
  return `${century}${suffix} century`;
}
