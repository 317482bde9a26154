import { readCheckedDrafts, readDrafts } from './readLetter';

test('the verb "may" is not a month', () => {
  expect(readDrafts('Children may bring a torch on 22 January.')).toMatchObject(
    [{ kind: 'kit', dueDate: '2027-01-22' }],
  );
});

test('a request for money with no date stays undated', () => {
  expect(readDrafts('Please send the money to the office.')).toMatchObject([
    { kind: 'money', dueDate: null },
  ]);
});

test('a short weekday keeps its day number', () => {
  expect(readDrafts('Return the slip by Fri 22nd.')).toMatchObject([
    { kind: 'form', dueDate: '2027-01-22' },
  ]);
});

test('a day number with no month takes its next occurrence', () => {
  expect(readDrafts('Dinner money of £12 is due on the 25th.')).toMatchObject([
    {
      title: 'Pay dinner money',
      dueDate: '2027-01-25',
      amount: { minorUnits: 1200, currency: 'GBP' },
    },
  ]);
});

test.each(['en-GB', 'en-US'])(
  'one date proves the order of the whole letter in %s',
  locale => {
    expect(
      readDrafts('Forms back by 04/02. The trip is on 23/02.', { locale }),
    ).toMatchObject([
      { kind: 'form', dueDate: '2027-02-04' },
      { kind: 'event', dueDate: '2027-02-23' },
    ]);
  },
);

test('a weekday that fits a recent date makes the deadline late', () => {
  expect(
    readCheckedDrafts('Please pay £6 by Friday 18 December.'),
  ).toMatchObject([
    { dueDate: '2026-12-18', warnings: [{ type: 'pastDate' }] },
  ]);
});

test("today's date is today, not next year", () => {
  expect(readDrafts('Return the form by 7 January.')).toMatchObject([
    { dueDate: '2027-01-07', warnings: [] },
  ]);
});

test('a date stands against its weekday, and the weekday is offered', () => {
  expect(
    readCheckedDrafts('Please return the consent form by Friday 14 March.'),
  ).toMatchObject([
    {
      title: 'Return consent form',
      kind: 'form',
      childIds: ['Sam'],
      dueDate: '2027-03-14',
      warnings: [{ type: 'weekdayMismatch', alternativeDate: '2027-03-12' }],
    },
  ]);
});

test('the last day of a range is not a year', () => {
  expect(
    readDrafts(
      'Book fair: Jan 27-28. Half term is Monday 15 - Friday 19 February.',
    ),
  ).toMatchObject([
    { title: 'Book fair', dueDate: '2027-01-27', endDate: '2027-01-28' },
    { dueDate: '2027-02-15', endDate: '2027-02-19', isSchoolClosure: true },
  ]);
});

test('the end of the week is its last school day', () => {
  expect(
    readDrafts('Send the slip back by the end of the week.'),
  ).toMatchObject([{ kind: 'form', dueDate: '2027-01-08' }]);
});

test('a weekday falls in the week that commences after it in the sentence', () => {
  expect(
    readDrafts('Bring swimming kit on Wednesday, w/c 25 January.'),
  ).toMatchObject([{ title: 'Bring swimming kit', dueDate: '2027-01-27' }]);
});

test('year groups and phone numbers are not dates', () => {
  expect(
    readDrafts('Years 3/4: pay £12.50 by 22 January, or ring 01632 960123.'),
  ).toMatchObject([{ dueDate: '2027-01-22', amount: { minorUnits: 1250 } }]);
});

test('"next Friday" is in next week, and the nearer Friday is offered', () => {
  expect(readCheckedDrafts('Bring a costume next Friday.')).toMatchObject([
    {
      dueDate: '2027-01-15',
      warnings: [{ type: 'ambiguousDate', alternativeDate: '2027-01-08' }],
    },
  ]);
});

test('a payment term too long to be a date leaves the payment undated', () => {
  expect(
    readDrafts('Payment of £5 is due within 99999999999 days.'),
  ).toMatchObject([{ kind: 'money', dueDate: null }]);
});
