import { createChild, readDrafts } from './readLetter';

const children = [
  createChild('Sam', {
    schoolName: 'Larkfield Primary',
    yearGroup: 'Year 4',
    className: 'Otters',
  }),
  createChild('May', {
    schoolName: 'Larkfield Primary',
    yearGroup: 'Year 1',
    className: 'Wrens',
  }),
  createChild('Kit', { schoolName: 'Redwater High', yearGroup: 'Year 9' }),
];

function readChildIds(text: string) {
  return readDrafts(`# Larkfield Primary School\n${text}`, { children }).map(
    draft => draft.childIds,
  );
}

test.each([
  ['Years 3, 4 and 5', 'Year 4', 'Year 6'],
  ['Y3/4', '4', '5'],
  ['KS2', 'Year 3', 'Year 2'],
  ['Reception to Year 2', 'Year 1', 'Nursery'],
  ['P2-4', 'P3', 'S3'],
  ['Grades K-2', 'Kindergarten', '3rd grade'],
  ['1st & 2nd grade', 'Grade 2', 'Grade 4'],
  ['Junior Infants', 'Junior Infants', 'Senior Infants'],
  ['3rd Class and up', '5th Class', '2nd Class'],
  ['All pupils except Year 6', 'Year 5', 'Year 6'],
])('"%s" includes %s and not %s', (phrase, included, excluded) => {
  const pair = [
    createChild('Ann', { yearGroup: included }),
    createChild('Bob', { yearGroup: excluded }),
  ];
  expect(
    readDrafts(`${phrase} should bring a torch on 4 February.`, {
      children: pair,
    }),
  ).toMatchObject([{ childIds: ['Ann'] }]);
});

test('a request to nobody in particular is for every child at the school', () => {
  expect(readChildIds('Bring a torch on 4 February.')).toEqual([
    ['Sam', 'May'],
  ]);
});

test('a name selects that child', () => {
  expect(readChildIds("Please bring Sam's inhaler by 4 February.")).toEqual([
    ['Sam'],
  ]);
});

test('a month is not a child of the same name', () => {
  expect(readChildIds('Bring a torch on 4 May.')).toEqual([['Sam', 'May']]);
});

test('a class overrules the year', () => {
  expect(
    readChildIds(
      '# Zoo trip\nHerons (Year 4): 3 February\nOtters (Year 4): 4 February',
    ),
  ).toEqual([[], ['Sam']]);
});

test("a heading's audience governs the lines under it", () => {
  expect(
    readChildIds(
      '# Year 1\nBring a torch on 4 February.\n# Year 4\nBring a towel on 5 February.',
    ),
  ).toEqual([['May'], ['Sam']]);
});

test("the salutation's audience governs the letter", () => {
  expect(
    readChildIds('Dear Year 4 parents,\nBring a torch on 4 February.'),
  ).toEqual([['Sam']]);
});

test("a closure in one year's letter is for the whole school", () => {
  expect(
    readChildIds('Dear Year 4 parents,\nSchool is closed on 4 February.'),
  ).toEqual([['Sam', 'May']]);
});

test("another year's request is offered unchecked", () => {
  const [draft] = readDrafts('Year 6 should bring a torch on 4 February.', {
    children,
  });
  expect(draft?.warnings).toEqual([{ type: 'otherAudience' }]);
  expect(draft?.confidence).toBeLessThan(0.5);
});

test("a secondary school's letter to a primary year is not for its own pupil", () => {
  const drafts = readDrafts(
    '# Redwater High School\nDear Year 4 parents,\nOur taster day is on 4 February.',
    { children },
  );
  expect(drafts).toMatchObject([{ childIds: ['Sam'] }]);
});

test('a child with no year group is not excluded by one', () => {
  expect(
    readDrafts('Year 6 should bring a torch on 4 February.'),
  ).toMatchObject([{ childIds: ['Sam'] }]);
});

test('a cancellation for one year is for that year only', () => {
  expect(
    readChildIds(
      '# Newsletter\nThere is no swimming for Year 4 on 28 January.',
    ),
  ).toEqual([['Sam']]);
});
