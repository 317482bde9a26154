import { readCheckedDrafts, readDrafts } from './readLetter';

test.each([
  ['Medical forms are due on 4 February.', 'form', 'Return medical forms'],
  ['Please give consent online by 4 February.', 'form', 'Give consent'],
  ['Pizza orders close on 4 February.', 'form', 'Place pizza order'],
  ['Hoodies cost £16, payable by 4 February.', 'money', 'Pay for hoodies'],
  [
    'Please send in a shoebox or a jar by 4 February.',
    'kit',
    'Bring shoebox or jar',
  ],
  [
    'Bring a drink (not cola or juice) and a coat on 4 February.',
    'kit',
    'Bring drink and coat',
  ],
  ['Children may come in pyjamas on 4 February.', 'kit', 'Wear pyjamas'],
  [
    'On 4 February, wear old clothes and bring a towel.',
    'kit',
    'Wear old clothes, bring towel',
  ],
  [
    'All volcano projects must be handed in by 4 February.',
    'other',
    'Hand in volcano projects',
  ],
  [
    'A questionnaire is in bags. Please return it by 4 February.',
    'form',
    'Return questionnaire',
  ],
])('"%s" is a %s draft', (text, kind, title) => {
  expect(readCheckedDrafts(text)).toMatchObject([
    { kind, title, dueDate: '2027-02-04' },
  ]);
});

test.each([
  'There is no need to bring a packed lunch.',
  'A packed lunch is not needed.',
  'Please do not send any money.',
  'Lunch will be provided.',
  'The zoo supplies helmets, boots and gloves.',
  'The Friends are paying £300 for the coach.',
])('"%s" asks for nothing', sentence => {
  expect(
    readDrafts(`The zoo trip is on 4 February. ${sentence}`),
  ).toMatchObject([{ kind: 'event' }]);
});

test.each([
  'The cake sale raised £86.',
  'The first prize is £50.',
  'Your account is £4.20 in credit.',
])('"%s" is not a charge', text => {
  expect(readDrafts(text)).toEqual([]);
});

test('a reduced rate gives way to the full one', () => {
  expect(
    readDrafts('Please pay £9, or £4.50 for funded pupils, by 4 February.'),
  ).toMatchObject([{ amount: { minorUnits: 900 } }]);
});

test('a firm request with no date is checked and undated', () => {
  expect(
    readCheckedDrafts('Please sign and return the agreement.'),
  ).toMatchObject([{ kind: 'form', dueDate: null }]);
});

test('a debt and the paymentRequest to pay it are one draft', () => {
  expect(
    readCheckedDrafts('The balance is £14.40. Please pay as soon as possible.'),
  ).toMatchObject([{ dueDate: null, amount: { minorUnits: 1440 } }]);
});

test('standing advice is not checked', () => {
  expect(
    readCheckedDrafts('Please make sure your child brings a coat every day.'),
  ).toEqual([]);
});

test('a future date with no clear request is offered unchecked', () => {
  expect(readDrafts('Reports will be sent home on 4 February.')).toMatchObject([
    { dueDate: '2027-02-04', warnings: [{ type: 'unclearRequest' }] },
  ]);
});

test('the source line highlights the date, amount and audience', () => {
  const [{ sourceLine, highlights }] = readDrafts(
    'Hello. Year 4 must pay £6 by 4 February.',
  );
  expect(
    highlights.map(({ start, end }) => sourceLine.slice(start, end)),
  ).toEqual(['Year 4', '£6', '4 February']);
});

test.each(['(See the map.)', 'She said “well done.”'])(
  'a source line leaves out the closing mark of %s',
  previousSentence => {
    const sourceLine = 'Please pay £6 by 4 February.';
    expect(readDrafts(`${previousSentence} ${sourceLine}`)).toMatchObject([
      { sourceLine },
    ]);
  },
);
