import { useTaxonomy } from '../../data/useReader.js';
import { getPeriodAt } from '../../domain/periods.js';
import { formatReignYear, formatSexagenaryYear, getReignYear } from '../../domain/reignEras.js';
import { formatYear } from '../../domain/yearText.js';
import { useLanguage } from '../../i18n/useLanguage.js';

/** Returns the period of `year`, the year's text, and its caption: 唐 · 天宝九载 · 庚寅. */
export function useYearCaption(year) {
  const language = useLanguage();
  const { periods, reignEras } = useTaxonomy();
  const period = getPeriodAt(periods, year);
  const reignYear = getReignYear(reignEras, year);
  const parts = [
    period.name,
    reignYear && formatReignYear(reignYear, year, language),
    formatSexagenaryYear(year, language),
  ];
  return { period, yearText: formatYear(year, language), caption: parts.filter(Boolean).join(' · ') };
}
