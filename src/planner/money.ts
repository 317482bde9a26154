import type { Money } from '../types/items';

const DOLLAR_CURRENCIES = ['USD', 'CAD', 'AUD', 'NZD'];
const CURRENCY_MARKER = '£|€|\\$|GBP|EUR|USD|CAD|AUD|NZD';
const CURRENCY_PATTERN = new RegExp(
  `^(?:${CURRENCY_MARKER})|(?:${CURRENCY_MARKER})$`,
);
const PENCE_PATTERN = /^(\d{1,3}) ?P$/;

/**
 * Each pattern captures the integer and fraction digits. "1.200" matches none,
 * because it is as likely to be a mistyped 1.20 as to mean 1200.
 */
const NUMBER_PATTERNS = [
  /^(?=[.,]?\d)(\d{0,9})(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3}){1,2})(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3}){1,2}),(\d{1,2})$/,
  /^([1-9]\d{0,2}(?:\s\d{3}){1,2})(?:[.,](\d{0,2}))?$/,
];

function resolveCurrency(marker: string | undefined, defaultCurrency: string) {
  switch (marker) {
    case '£':
      return 'GBP';
    case '€':
      return 'EUR';
    case '$':
      return DOLLAR_CURRENCIES.includes(defaultCurrency)
        ? defaultCurrency
        : 'USD';
    default:
      return marker ?? defaultCurrency;
  }
}

/**
 * Parses a typed amount such as "12,50", "£1,200" or "50p". Returns `null` if
 * `text` is blank, malformed or ambiguous.
 */
export function parseAmount(
  text: string,
  defaultCurrency: string,
): Money | null {
  const input = text.trim().toUpperCase();
  const pence = PENCE_PATTERN.exec(input);
  if (pence) {
    return { minorUnits: Number(pence[1]), currency: 'GBP' };
  }

  const digits = input.replace(CURRENCY_PATTERN, '').trim();
  const match = NUMBER_PATTERNS.map(pattern => pattern.exec(digits)).find(
    Boolean,
  );
  if (!match) {
    return null;
  }
  const [, integer = '', fraction = ''] = match;
  return {
    minorUnits: Number(integer.replace(/\D/g, '') + fraction.padEnd(2, '0')),
    currency: resolveCurrency(
      CURRENCY_PATTERN.exec(input)?.[0],
      defaultCurrency,
    ),
  };
}

/** Returns "12.50", or "" for `null`: the initial text of an amount field. */
export function formatAmountInput(amount: Money | null): string {
  return amount ? (amount.minorUnits / 100).toFixed(2) : '';
}

/** Returns one total for each currency, in order of first appearance. */
export function sumAmountsByCurrency(
  items: readonly { amount: Money | null }[],
): Money[] {
  const totals = new Map<string, number>();
  for (const { amount } of items) {
    if (amount) {
      const { currency, minorUnits } = amount;
      totals.set(currency, (totals.get(currency) ?? 0) + minorUnits);
    }
  }
  return Array.from(totals, ([currency, minorUnits]) => ({
    minorUnits,
    currency,
  }));
}
