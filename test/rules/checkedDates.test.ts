import { createChild, readCheckedDrafts } from './readLetter';

const children = [
  createChild('Sam', { yearGroup: 'Year 4', className: 'Badgers' }),
];

function listChecked(text: string) {
  return readCheckedDrafts(text, { children }).map(
    ({ kind, dueDate, endDate, dueTime }) =>
      [kind, dueDate?.slice(5), endDate?.slice(5), dueTime]
        .filter(Boolean)
        .join(' '),
  );
}

test.each([
  ['Early release 1/27 at 12:45.', ['event 01-27 12:45']],
  ['The disco is on Tuesday; see you there.', ['event 01-12']],
  ['INSET days for 2026-27: 1st September, 22nd February.', ['event 02-22']],
  ['Mill Lane Primary will be closed tomorrow.', ['event 01-08']],
  ['Please return the form before we break up on 12 February.', ['form 02-12']],
  [
    'Your appointment is confirmed for 9 February at 16:20.',
    ['event 02-09 16:20'],
  ],
  [
    'Swimming is every Friday. Don’t forget goggles + £1 for the locker!',
    ['money 01-08', 'kit 01-08'],
  ],
  [
    'Photos are on 27 January. If you have a child in Nursery, come early. Orders must be placed by 10 February.',
    ['event 01-27', 'form 02-10'],
  ],
  ['The cake sale is 22nd after school.', ['event 01-22']],
  [
    'The exams take place between Monday 7 June and Friday 18 June.',
    ['event 06-07 06-18'],
  ],
  ['Bikeability is on 8th, 9th and 10th March.', ['event 03-08 03-10']],
  [
    'The party is on 12 February.\nMaths test Tuesday. Spelling test Friday.',
    ['event 02-12', 'event 01-12', 'event 01-08'],
  ],
  [
    'We visit the zoo on 25 January. On 27 January we visit the farm, returning in time for lunch.',
    ['event 01-25', 'event 01-27'],
  ],
  [
    'Sports Day is 22 June (reserve date 29 June). KS1 at 9.30am and KS2 at 1.15pm.',
    ['event 06-22 13:15'],
  ],
  ['Disco! Fri 5th Feb\nKS1 4.30-5.30\nKS2 6-7.15', ['event 02-05 18:00']],
  [
    '# Forest School\nBadgers go on 14 Jan. Otters go on 21 Jan. Please bring wellies.',
    ['event 01-14', 'kit 01-14'],
  ],
  [
    '# FOREST SCHOOL\nBADGERS GO ON 14 JAN. OTTERS GO ON 21 JAN.',
    ['event 01-14'],
  ],
])('"%s" gives %j', (text, expected) => {
  expect(listChecked(text)).toEqual(expected);
});

test.each([
  [
    'the day that booking opens',
    'Book online from Mon 18th, closes 26th Jan at noon.',
    ['form 01-26 12:00'],
  ],
  [
    'a request to some families',
    'If your child has free school meals and you would like the kitchen to provide a lunch, please tell the office by 21 January.',
    [],
  ],
  ["the school's own deadline", 'You will be notified by 22 January.', []],
  [
    'a price rise',
    '# Dinner money\nFrom 1 February a meal rises to £2.75.',
    [],
  ],
  ['an issue number', '# Newsletter 2 - 7th January 2027', []],
  ["another year's form", 'Year group: 2\nThe farm trip is on 2 February.', []],
  [
    'the time of return',
    'The trip is on 14 January. We will be back at 4.30pm.',
    ['event 01-14'],
  ],
  ['a closed car park', 'The car park will be closed on 18 January.', []],
  ['applying sun cream', 'Please apply sun cream before school.', []],
  [
    'the time that a link closes',
    'The vaccination is on 9 February. The link will close at 11am.',
    ['event 02-09'],
  ],
])('%s is not checked', (_, text, expected) => {
  expect(listChecked(text)).toEqual(expected);
});

test.each([
  'The disco on 19 January has moved to the library.',
  'The assembly on 19 January will now start at 2.45pm rather than 9am.',
])('"%s" does not cancel the event', text => {
  expect(readCheckedDrafts(text)).toMatchObject([
    { dueDate: '2027-01-19', scheduleChange: { type: 'moved' } },
  ]);
});

test('homework that is set and due on weekdays repeats', () => {
  expect(
    readCheckedDrafts(
      'Homework is set on Friday and is due in the following Wednesday.',
    ),
  ).toMatchObject([{ kind: 'other', recurrence: { rule: { weekday: 3 } } }]);
});

test('a child named Will can start a sentence', () => {
  const family = [createChild('Will'), createChild('Mia')];
  expect(
    readCheckedDrafts('Will has a detention on 12 January.', {
      children: family,
    }),
  ).toMatchObject([{ childIds: ['Will'] }]);
});

test.each([
  'Our PE days are:\nYear 4 - Monday\nYear 5 - Tuesday',
  'Library - Monday (please send a library bag)',
  '| Monday | Reading books, please\n| Friday | Year 5 PE',
])('"%s" repeats on Mondays', text => {
  expect(readCheckedDrafts(text, { children })).toMatchObject([
    { recurrence: { rule: { weekday: 1 } } },
  ]);
});

test('two year groups in one sentence each keep their own kit and day', () => {
  expect(
    readCheckedDrafts(
      'Year 2 need a jar for Tuesday and Year 4 need a torch (named please) for Wednesday.',
      { children },
    ),
  ).toMatchObject([{ title: 'Bring torch', dueDate: '2027-01-13' }]);
});
