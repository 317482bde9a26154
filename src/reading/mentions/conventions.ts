import { getDefaultCurrency, getRegion } from '../../utils/locale';
import type { DateOrder, Line } from './types';

const DOLLAR_CURRENCIES = ['USD', 'CAD', 'AUD', 'NZD'];
/** A currency code, a prefixed dollar sign or a country's web domain. */
const DOLLAR_EVIDENCE: [RegExp, string][] = [
  [/\bAUD\b|\bAU?\$|\.au\b/i, 'AUD'],
  [/\bNZD\b|\bNZ\$|\.nz\b/i, 'NZD'],
  [/\bCA?\$|\d CAD\b|\.ca\b(?!\.)/i, 'CAD'],
  [/\bUSD\b|\bUS\$|\.k12\./i, 'USD'],
];

/** Returns the currency of "$", from the letter if it shows, else from `locale`. */
export function detectDollarCurrency(text: string, locale: string): string {
  const evidence =
    text.includes('$') &&
    DOLLAR_EVIDENCE.find(([pattern]) => pattern.test(text));
  const currency = evidence ? evidence[1] : getDefaultCurrency(locale);
  return DOLLAR_CURRENCIES.includes(currency) ? currency : 'USD';
}

/** Returns the order that most of the letter's dates prove, else that of `locale`. */
export function detectDateOrder(lines: Line[], locale: string): DateOrder {
  const counts = { dayFirst: 0, monthFirst: 0, unknown: 0 };
  for (const { tokens } of lines) {
    for (const { mention } of tokens) {
      if (mention?.date?.first.numericOrder) {
        counts[mention.date.first.numericOrder]++;
      }
    }
  }
  const isMonthFirst =
    counts.dayFirst === counts.monthFirst
      ? ['US', 'CA'].includes(getRegion(locale))
      : counts.monthFirst > counts.dayFirst;
  return isMonthFirst ? 'monthFirst' : 'dayFirst';
}
