import {
  formatDate,
  formatDateRange,
  formatDaysLate,
  formatList,
  formatMoney,
  formatRecurrence,
  formatRelativeDate,
  formatTime,
} from '../../src/i18n/format';
import { i18n } from '../../src/i18n';
import { describeEachTimeZone } from '../support/timeZones';

const TODAY = '2027-03-09';

describeEachTimeZone(() => {
  it.each([
    ['2027-03-12', 'Fri 12 Mar'],
    ['2028-01-07', 'Fri 7 Jan 2028'],
  ])('formats %s as %s', (date, expected) => {
    expect(formatDate(date, TODAY)).toBe(expected);
  });

  it.each([
    ['2027-03-08', 'Yesterday'],
    ['2027-03-09', 'Today'],
    ['2027-03-10', 'Tomorrow'],
    ['2027-03-11', 'Thu 11 Mar'],
  ])('formats %s relative to today as %s', (date, expected) => {
    expect(formatRelativeDate(date, TODAY)).toBe(expected);
  });

  it('counts whole days late across daylight-saving transitions', () => {
    expect(formatDaysLate('2027-03-10', '2027-04-09')).toBe('30 days late');
  });

  it.each([
    ['02:30', 'en-GB', '2:30'],
    ['15:30', 'en-GB', '15:30'],
    ['15:30', 'en-US', '3:30pm'],
  ])('formats the time %s in %s as %s', (time, locale, expected) => {
    expect(formatTime(time, locale)).toBe(expected);
  });
});

it('formats a one-day range as one date', () => {
  expect(formatDateRange(TODAY, TODAY, TODAY)).toBe('Tue 9 Mar');
});

it.each([
  [1250, 'GBP', 'en-GB', '£12.50'],
  [120000, 'EUR', 'en-IE', '€1,200.00'],
  [500, 'USD', 'en-GB', 'US$5.00'],
])(
  'formats %i minor units of %s in %s',
  (minorUnits, currency, locale, expected) => {
    expect(formatMoney({ minorUnits, currency }, locale)).toBe(expected);
  },
);

it.each([
  [['Sam'], 'Sam'],
  [['Sam', 'Mia', 'Theo'], 'Sam, Mia and Theo'],
])('formats the list %j', (entries, expected) => {
  expect(formatList(entries)).toBe(expected);
});

it.each([
  [
    { frequency: 'weekly', weekday: 2 },
    true,
    null,
    'Every Tuesday in term time',
  ],
  [
    { frequency: 'fortnightly', weekday: 7 },
    false,
    '2027-03-28',
    'Every other Sunday until Sun 28 Mar',
  ],
  [
    { frequency: 'monthly', monthDay: 31 },
    false,
    null,
    'On the 31st of every month',
  ],
])('describes the rule %j', (rule, isTermTimeOnly, endDate, expected) => {
  expect(formatRecurrence({ rule, isTermTimeOnly, endDate }, TODAY)).toBe(
    expected,
  );
});

it.each(['<b>Sam & Mia</b>', '$t(common.appName)', '{{last}}', '$& $1'])(
  'interpolates %s as literal text',
  text => {
    expect(i18n.t('common.list', { head: text, last: 'Mia' })).toBe(
      `${text} and Mia`,
    );
  },
);
