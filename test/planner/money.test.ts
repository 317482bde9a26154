import fc from 'fast-check';
import { formatMoney } from '../../src/i18n/format';
import {
  formatAmountInput,
  parseAmount,
  sumAmountsByCurrency,
} from '../../src/planner/money';

const PROPERTY_OPTIONS = { seed: 20270107 };
const moneyArbitrary = fc.record({
  minorUnits: fc.integer({ min: 0, max: 999_999_999 }),
  currency: fc.constantFrom('GBP', 'EUR'),
});

describe('parseAmount', () => {
  test.each([
    ['12', 1200],
    ['12.5', 1250],
    ['12,50', 1250],
    ['12.', 1200],
    ['.50', 50],
    ['19.99', 1999],
    [' £ 12.50 ', 1250],
    ['£1,200', 120000],
    ['1,200.50', 120050],
    ['1.200,50', 120050],
    ['1\u00a0200', 120000],
    ['50p', 50],
    ['gbp 4', 400],
  ])('parses %j as %i pence', (text, minorUnits) => {
    expect(parseAmount(text, 'GBP')).toEqual({ minorUnits, currency: 'GBP' });
  });

  test.each([
    ['5', 'NZD', 'NZD'],
    ['5 €', 'GBP', 'EUR'],
    ['$5', 'AUD', 'AUD'],
    ['$5', 'GBP', 'USD'],
  ])('resolves %j with default %s to %s', (text, defaultCurrency, expected) => {
    expect(parseAmount(text, defaultCurrency)?.currency).toBe(expected);
  });

  test.each([
    '',
    '£',
    '.',
    'free',
    '-5',
    '1.200',
    '0,500',
    '12 50',
    '1,2,3',
    '1e3',
    '£5€',
    '9'.repeat(20),
  ])('rejects %j', text => {
    expect(parseAmount(text, 'GBP')).toBeNull();
  });

  test('inverts formatAmountInput', () => {
    fc.assert(
      fc.property(moneyArbitrary, money => {
        expect(parseAmount(formatAmountInput(money), money.currency)).toEqual(
          money,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    ['en-GB', 'GBP'],
    ['de-DE', 'EUR'],
    ['fr-FR', 'EUR'],
  ])('inverts formatMoney for %s and %s', (locale, currency) => {
    fc.assert(
      fc.property(moneyArbitrary, ({ minorUnits }) => {
        const money = { minorUnits, currency };
        expect(parseAmount(formatMoney(money, locale), 'USD')).toEqual(money);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('sumAmountsByCurrency keeps currencies apart', () => {
  const totals = sumAmountsByCurrency([
    { amount: { minorUnits: 1250, currency: 'GBP' } },
    { amount: null },
    { amount: { minorUnits: 500, currency: 'EUR' } },
    { amount: { minorUnits: 100, currency: 'GBP' } },
  ]);
  expect(totals).toEqual([
    { minorUnits: 1350, currency: 'GBP' },
    { minorUnits: 500, currency: 'EUR' },
  ]);
});
