import { readCheckedDrafts } from './readLetter';

function listCharges(text: string) {
  return readCheckedDrafts(text)
    .filter(draft => draft.kind === 'money')
    .map(draft => [draft.dueDate, draft.amount?.minorUnits ?? null]);
}

test.each([
  [
    'a subsidy',
    'The trip costs £18, however the PTA have agreed to pay £6 towards this, so we are asking for £12. Please pay by 29 January.',
    [['2027-01-29', 1200]],
  ],
  [
    'a price before its subsidy',
    'The cost is £16.40, but the PTA have subsidised this, bringing it down to £11. Please pay by 29 January.',
    [['2027-01-29', 1100]],
  ],
  [
    'a line of a bill',
    '# Theatre trip\nTicket £10.50\nCoach £4.75\nTotal £15.25\nPlease pay by 29 January.',
    [['2027-01-29', 1525]],
  ],
  [
    'the sum of instalments',
    'The balance of £260 is to be paid as follows.\n- £130 by 1 February\n- £130 by 1 March',
    [
      ['2027-02-01', 13000],
      ['2027-03-01', 13000],
    ],
  ],
  [
    'late postage',
    'Orders close on 17 January, after which there is a £4.95 postage charge.',
    [],
  ],
  ['a refund', 'Refunds of £14.50 will be made by 12 February.', []],
  [
    'what the school pays',
    'The zoo trip is on 4 February. The cost of the coach is £420. We are asking for £16 by 28 January.',
    [['2027-01-28', 1600]],
  ],
  [
    'a daily rate',
    'Please pay any outstanding dinner money by 15 January. Meals are £2.60 a day.',
    [['2027-01-15', null]],
  ],
  [
    'an optional purchase',
    'Exams start on 1 February. Students need a calculator, which can be bought for £9.99.',
    [],
  ],
  [
    'a penalty',
    'Sam has a library book. Please return it by Friday or a £5 replacement charge will apply.',
    [],
  ],
  [
    '"owing to"',
    'Owing to a burst pipe the school will be closed tomorrow.',
    [],
  ],
])('%s is not a charge', (_, text, expected) => {
  expect(listCharges(text)).toEqual(expected);
});

test.each([
  [
    'a new deadline',
    'Club payment of £30 is overdue. It was due on 4 January. Please pay by 15 January.',
    ['2027-01-15', 3000],
  ],
  [
    'a payment term',
    'Invoice date 05/01/2027\nGuitar lessons cost £64. Payment is due within 14 days.',
    ['2027-01-19', 6400],
  ],
  [
    'its own sentence',
    'There is a one-off charge of £10, due by 16 January.',
    ['2027-01-16', 1000],
  ],
  [
    'its booking',
    'Movie night is on 28 January. £4 including popcorn. Book by 25 January.',
    ['2027-01-25', 400],
  ],
  [
    'an extension',
    'We have not yet received your payment of £24. The deadline is 13 January.',
    ['2027-01-13', 2400],
  ],
])('a charge is dated by %s', (_, text, expected) => {
  expect(listCharges(text)).toEqual([expected]);
});

test("a course's total is paid once, although its rate is weekly", () => {
  const drafts = readCheckedDrafts(
    'Swimming is every Tuesday from 19 January. We ask for £2.50 per week (£22.50 in total).',
  );
  expect(drafts.filter(draft => draft.kind === 'money')).toMatchObject([
    {
      title: 'Pay for swimming',
      amount: { minorUnits: 2250 },
      recurrence: null,
    },
  ]);
});
