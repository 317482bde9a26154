import {
  getNextYearGroup,
  getSchoolYearStart,
  shouldConfirmYearGroups,
} from '../../src/planner/schoolYear';

it.each([
  ['2027-08-14', 'en-GB', '2026-08-15'],
  ['2027-08-15', 'en-GB', '2027-08-15'],
  ['2027-01-07', 'en-AU', '2026-01-20'],
  ['2027-09-01', 'en-NZ', '2027-01-20'],
])('on %s in %s the school year began on %s', (today, locale, expected) => {
  expect(getSchoolYearStart(today, locale)).toBe(expected);
});

describe('shouldConfirmYearGroups', () => {
  const schoolYearStart = '2027-08-15';
  const child = {
    yearGroup: 'Year 4',
    className: null,
    createdAt: '2027-01-07T18:00:00.000Z',
  };

  it.each([
    ['a year group from last year', child, '2027-01-07', true],
    ['a confirmation this year', child, '2027-08-15', false],
    [
      'no year group or class',
      { ...child, yearGroup: null },
      '2027-01-07',
      false,
    ],
    [
      'a child added this year',
      { ...child, createdAt: '2027-08-20T09:00:00.000Z' },
      '2027-01-07',
      false,
    ],
  ])('with %s', (_description, testChild, confirmedOn, expected) => {
    expect(
      shouldConfirmYearGroups([testChild], confirmedOn, schoolYearStart),
    ).toBe(expected);
  });
});

it.each([
  ['Year 4', 'Year 5'],
  ['P6', 'P7'],
  ['Grade 9', 'Grade 10'],
  ['reception', 'Year 1'],
  ['2nd Class', null],
  ['', null],
])('the year group after "%s" is %s', (yearGroup, expected) => {
  expect(getNextYearGroup(yearGroup)).toBe(expected);
});
