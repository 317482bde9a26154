import { createChild, readCheckedDrafts } from './readLetter';

test.each([
  ['Don’t forget PE kit on Tuesday', 'Bring PE kit'],
  [
    'Please bring bags of unwanted clothes on 18 January.',
    'Bring bags of unwanted clothes',
  ],
  [
    'On 5 February wear something with a number on it.',
    'Wear something with a number',
  ],
  ['On 2 February wear uniform and bring a coat.', 'Wear uniform, bring coat'],
  [
    'On 4 March, dress up as a pirate and bring in a book.',
    'Dress up, bring book',
  ],
  [
    'On 14 January please bring 100g flour, 50g butter and a dish.',
    'Bring ingredients',
  ],
  ['Please let Mrs Jones know by 18 January.', 'Reply to school'],
  [
    'Please sign and return Sam’s reading record by Friday.',
    'Return reading record',
  ],
  ['Please pay £3 for the zoo by 3 March.', 'Pay for zoo'],
  ['Please pay £3 for the flowers fund by 3 March.', 'Pay flowers fund'],
  ['Please pay £3 for the locker by 3 March.', 'Pay for locker'],
  ['Robins class assembly is on 3 March.', 'Class assembly'],
  [
    'Individual and sibling photographs are on 3 March.',
    'Individual and sibling photographs',
  ],
  ['Please email the office by 20 January.', 'Reply to school'],
  [
    'Arbor: your meal account balance is -£4.20. Please top up as soon as possible.',
    'Pay meal account balance',
  ],
  ['Football club payment is due on 15 January.', 'Pay for football club'],
  [
    'The remainder is due in instalments of £50 on 26 February and 26 March.',
    'Pay instalment',
  ],
  [
    'School will finish at 1.30pm on Thursday 25th March.',
    'School closes early',
  ],
  ['On 27 January we will walk to St Mary’s Church.', 'St Mary’s Church trip'],
  [
    'The Year 4 visit to the Roman Baths is on 3 February.',
    'Visit to the Roman Baths',
  ],
])('"%s" is titled "%s"', (text, expected) => {
  expect(readCheckedDrafts(text)[0]?.title).toBe(expected);
});

test("a payment's notes leave out the link to a form", () => {
  const [payment] = readCheckedDrafts(
    '# Residential\nPlease pay £35 on ParentPay by 22 January.\nComplete the medical form at https://example.org/m by 30 April.',
  );
  expect(payment.notes).toBe('How to pay: ParentPay');
});

test('bank details are quoted whole', () => {
  const details = 'Sort code 20-11-03, account 40211233, ref SREED1.';
  const [payment] = readCheckedDrafts(
    `Please pay £95 by 22 January. ${details}`,
  );
  expect(payment.notes).toBe(details);
});

test('an access code is noted, and is not read as year groups', () => {
  expect(
    readCheckedDrafts('Order photos with ID EVT9X2KQ by 22 January.', {
      children: [createChild('Sam', { yearGroup: 'Year 4' })],
    }),
  ).toMatchObject([{ notes: 'Code: EVT9X2KQ' }]);
});

test('a short request has no notes that repeat it', () => {
  expect(readCheckedDrafts('Bring a hat on Friday.')[0].notes).toBeNull();
});

test("the school's name before a text message is not its subject", () => {
  const children = [createChild('Sam', { schoolName: 'Elmwood Park Primary' })];
  expect(
    readCheckedDrafts('Elmwood Park: Please return the slip by Friday.', {
      children,
    }),
  ).toMatchObject([{ title: 'Return slip' }]);
});
