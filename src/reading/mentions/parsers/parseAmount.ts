import type { Money } from '../../../types/items';
import { getToken, isAttached } from '../tokens';
import type { Match, Token } from '../types';

/** "$" stands for the letter's dollar currency. */
const CURRENCY_BY_UNIT = new Map([
  ...['£', 'gbp', 'pound', 'pounds', 'p', 'pence'].map(toEntry('GBP')),
  ...['€', 'eur', 'euro', 'euros'].map(toEntry('EUR')),
  ...['$', 'dollar', 'dollars', 'cent', 'cents', '¢'].map(toEntry('$')),
]);

const MINOR_UNITS = new Set(['p', 'pence', 'cent', 'cents', '¢']);
const MAX_DIGIT_COUNT = 7;
const MAX_THOUSANDS_GROUP_COUNT = 2;

function toEntry(currency: string) {
  return (unit: string) => [unit, currency] as const;
}

/** Returns the digits after the separator at `index`, or "" if there are none. */
function getDigitGroup(
  tokens: Token[],
  index: number,
  separators: string[],
): string {
  const digits = getToken(tokens, index + 1);
  return digits.tags.number &&
    separators.includes(getToken(tokens, index).key) &&
    isAttached(tokens, index + 1)
    ? digits.key
    : '';
}

/** Parses "1,195.50" or "12,50" as a count of hundredths. */
function parseDecimal(tokens: Token[], index: number): Match<number> | null {
  const first = getToken(tokens, index);
  if (!first.tags.number || first.key.length > MAX_DIGIT_COUNT) {
    return null;
  }
  let digits = first.key;
  let endIndex = index + 1;
  for (let count = 0; count < MAX_THOUSANDS_GROUP_COUNT; count++) {
    const group = getDigitGroup(tokens, endIndex, [',']);
    if (group.length === 3) {
      digits += group;
      endIndex += 2;
    }
  }
  const fraction = getDigitGroup(tokens, endIndex, ['.', ',']).slice(0, 2);
  return {
    value: Number(digits + fraction.padEnd(2, '0')),
    endIndex: endIndex + (fraction ? 2 : 0),
  };
}

/** Parses "£12.50", "50p" or "5 euro". */
export function parseAmount(
  tokens: Token[],
  index: number,
  dollarCurrency: string,
): Match<Money> | null {
  const hasPrefix = getToken(tokens, index).tags.currencyPrefix;
  const decimal = parseDecimal(tokens, hasPrefix ? index + 1 : index);
  if (!decimal) {
    return null;
  }
  const unitIndex = hasPrefix ? index : decimal.endIndex;
  const unit = getToken(tokens, unitIndex).key;
  const currency = CURRENCY_BY_UNIT.get(unit);
  const isUnitOfNextNumber =
    !hasPrefix && getToken(tokens, unitIndex + 1).tags.number;
  // "5P" is more often a class than five pence.
  const isClassName = unit === 'p' && decimal.value < 1000;
  if (!currency || isUnitOfNextNumber || isClassName) {
    return null;
  }
  return {
    value: {
      minorUnits: MINOR_UNITS.has(unit)
        ? Math.round(decimal.value / 100)
        : decimal.value,
      currency: currency === '$' ? dollarCurrency : currency,
    },
    endIndex: decimal.endIndex + (hasPrefix ? 0 : 1),
  };
}
