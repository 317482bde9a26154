import { readDrafts, readLetter } from './readLetter';

function readDueDate(phrase: string, locale = 'en-GB') {
  return readDrafts(`Please return the slip by ${phrase}.`, { locale })[0]
    ?.dueDate;
}

describe('dates', () => {
  test.each([
    '4 February',
    '4th of February',
    'Thursday, 4th Feb',
    'February 4th',
    'Thurs. Feb 4',
    'Feb4th',
    '4thth February',
    '04/02/2027',
    '4.2.27',
    '2027-02-04',
    '4/2',
    'Thursday 4th',
  ])('"%s" is 4 February', phrase => {
    expect(readDueDate(phrase)).toBe('2027-02-04');
  });

  test.each([
    ['tomorrow', '2027-01-08'],
    ['this Friday', '2027-01-08'],
    ['Monday', '2027-01-11'],
    ['Thursday', '2027-01-14'],
    ['Friday next week', '2027-01-15'],
    ['the end of the month', '2027-01-31'],
    ['the end of March', '2027-03-31'],
  ])('"%s" counts from today', (phrase, expected) => {
    expect(readDueDate(phrase)).toBe(expected);
  });

  test('an American locale reads the month first', () => {
    expect(readDueDate('2/4', 'en-US')).toBe('2027-02-04');
  });

  test("last year's number gives way to the weekday", () => {
    expect(readDueDate('Friday 15 January 2026')).toBe('2027-01-15');
  });

  test('a recent date with no weekday rolls over, and offers the past date', () => {
    expect(readDrafts('Return the slip by 18 December.')).toMatchObject([
      {
        dueDate: '2027-12-18',
        warnings: [{ type: 'ambiguousDate', alternativeDate: '2026-12-18' }],
      },
    ]);
  });

  test.each(['12th, 19th and 26th January', 'Jan 12, 19 and 26'])(
    'the days of "%s" share their month',
    phrase => {
      expect(
        readDrafts(`Skating is on ${phrase}.`).map(draft => draft.dueDate),
      ).toEqual(['2027-01-12', '2027-01-19', '2027-01-26']);
    },
  );

  test('a range may cross into the next month', () => {
    expect(readDrafts('Camp is 29 - 2 April.')).toMatchObject([
      { dueDate: '2027-03-29', endDate: '2027-04-02' },
    ]);
  });

  test('a row takes its month from the heading above it', () => {
    expect(readDrafts('# March\n3rd | Science fair')).toMatchObject([
      { dueDate: '2027-03-03' },
    ]);
  });

  test("a calendar's school year keeps its earlier dates in the past", () => {
    const drafts = readDrafts(
      '# Term dates 2026/27\n- Half term: 26 - 30 October\n- Half term: 15 - 19 February',
    );
    expect(drafts).toMatchObject([{ dueDate: '2027-02-15' }]);
  });

  test.each([
    'The choir sang at the library on 14 December.',
    'Thank you to everyone who came on Tuesday.',
    'We are learning about 1/2 and 3/4 of a shape.',
    'The office is open Monday to Friday.',
  ])('"%s" gives no draft', text => {
    expect(readDrafts(text)).toEqual([]);
  });
});

describe('the sent date', () => {
  const LETTER =
    '4th January 2027\nDear parents,\nPlease bring a torch tomorrow.';

  test('is the dateline, which is not an event', () => {
    expect(readLetter(LETTER)).toMatchObject({
      sentDate: '2027-01-04',
      drafts: [{ dueDate: '2027-01-05' }],
    });
  });

  test('can be overridden', () => {
    expect(
      readDrafts(LETTER, { sentDateOverride: '2027-01-06' }),
    ).toMatchObject([{ dueDate: '2027-01-07' }]);
  });

  test("is a chat's timestamp", () => {
    expect(
      readLetter('[05/01/2027, 19:02] Jo: bring a torch tomorrow').sentDate,
    ).toBe('2027-01-05');
  });

  test('is not a date of birth', () => {
    expect(readLetter('Date of birth: 09/03/2016').sentDate).toBeNull();
  });
});

test.each([
  ['at 9.20am', '09:20'],
  ['at 6:30 p.m. in the gym', '18:30'],
  ['from 5.30 - 6.30pm', '17:30'],
  ['10-2pm', '10:00'],
  ['at 3.15', '15:15'],
  ['at noon', '12:00'],
  ['until 5pm', null],
])('an event "%s" starts at %s', (phrase, expected) => {
  expect(readDrafts(`The concert is on 4 February ${phrase}.`)).toMatchObject([
    { dueTime: expected },
  ]);
});

test.each([
  ['£1,195.50', 'en-GB', 119550, 'GBP'],
  ['50p', 'en-GB', 50, 'GBP'],
  ['€7,50', 'en-IE', 750, 'EUR'],
  ['5 euro', 'en-IE', 500, 'EUR'],
  ['$8', 'en-CA', 800, 'CAD'],
  ['NZ$8', 'en-AU', 800, 'NZD'],
])('%s in %s is %i %s minor units', (phrase, locale, minorUnits, currency) => {
  expect(
    readDrafts(`Please pay ${phrase} by 4 February.`, { locale }),
  ).toMatchObject([{ amount: { minorUnits, currency } }]);
});
