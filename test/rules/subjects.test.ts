import { createChild, readCheckedDrafts, readDrafts } from './readLetter';

const TRIP_LETTER = `Dear parents,
  # Farm trip
  We will be going on Tuesday 2 February. The coach leaves at 9.15am and is back by 3pm.
  We ask for a contribution of £12.50, on ParentPay.
  Children will need a packed lunch and wellies.
  Please return the consent form by Friday 22 January.
  FORMS BACK BY 22 JANUARY PLEASE
  I enclose £12.50 ☐`;

const TRIP_DRAFTS = [
  { kind: 'event', dueDate: '2027-02-02', dueTime: '09:15' },
  { kind: 'money', dueDate: '2027-01-22', amount: { minorUnits: 1250 } },
  { kind: 'kit', dueDate: '2027-02-02' },
  { kind: 'form', dueDate: '2027-01-22' },
];

describe('a trip letter', () => {
  test("gives kit the trip's date and the cost the form's deadline, once each", () => {
    expect(readDrafts(TRIP_LETTER)).toMatchObject(TRIP_DRAFTS);
  });

  test('names the trip in every title', () => {
    expect(readDrafts(TRIP_LETTER).map(draft => draft.title)).toEqual([
      'Farm trip',
      'Pay for farm trip',
      'Bring packed lunch and wellies for farm trip',
      'Return farm trip consent form',
    ]);
  });

  test('gives its drafts one subject', () => {
    expect(
      new Set(readDrafts(TRIP_LETTER).map(draft => draft.subject)),
    ).toEqual(new Set(['farm trip']));
  });

  test.each([
    ['upper', TRIP_LETTER.toUpperCase()],
    ['lower', TRIP_LETTER.toLowerCase()],
  ])('reads the same in %s case', (_, text) => {
    expect(readDrafts(text)).toMatchObject(TRIP_DRAFTS);
  });

  test('keeps its draft ids under another context', () => {
    const context = {
      children: [createChild('Mia', { yearGroup: 'Year 2' })],
      sentDateOverride: '2027-01-04',
    };
    expect(readDrafts(TRIP_LETTER, context).map(draft => draft.id)).toEqual(
      readDrafts(TRIP_LETTER).map(draft => draft.id),
    );
  });
});

test('each instalment is a draft, and their total is not', () => {
  const drafts = readDrafts(`# Ski trip
    The total cost is £300.
    Payment | Amount | Due by
    Deposit | £100 | 22 January
    Balance | £200 | 19 March`);
  expect(drafts).toMatchObject([
    {
      title: 'Pay ski trip deposit',
      dueDate: '2027-01-22',
      amount: { minorUnits: 10000 },
    },
    {
      title: 'Pay ski trip balance',
      dueDate: '2027-03-19',
      amount: { minorUnits: 20000 },
    },
  ]);
});

test("a newsletter's sections do not share dates", () => {
  const drafts = readDrafts(`# Newsletter
    # Disco
    The disco is on 4 February.
    # Weather
    Children should bring a coat.`);
  expect(drafts).toMatchObject([
    { dueDate: '2027-02-04' },
    { kind: 'kit', dueDate: null },
  ]);
});

test('a diary entry merges with its article and adds its time', () => {
  const drafts = readDrafts(`# Newsletter
    # Spring concert
    Our concert is on 4 February.
    # Dates for your diary
    4 Feb | Concert, 6pm
    9 Feb | Cake sale`);
  expect(drafts).toMatchObject([
    { title: 'Spring concert', dueTime: '18:00' },
    { title: 'Cake sale' },
  ]);
});

test("shared kit is due on each year's own date", () => {
  const children = [
    createChild('Ann', { yearGroup: 'Year 1' }),
    createChild('Bob', { yearGroup: 'Year 2' }),
  ];
  const drafts = readDrafts(
    '# Zoo trip\nYear 1: 3 February\nYear 2: 5 February\nChildren will need a coat.',
    { children },
  );
  expect(drafts.filter(draft => draft.kind === 'kit')).toMatchObject([
    { dueDate: '2027-02-03', childIds: ['Ann'] },
    { dueDate: '2027-02-05', childIds: ['Bob'] },
  ]);
});

test('each sitting of an event has its own time and children', () => {
  const children = [
    createChild('Ann', { yearGroup: 'Year 1' }),
    createChild('Bob', { yearGroup: 'Year 5' }),
  ];
  expect(
    readDrafts('The disco is on 4 February. KS1 is at 4.30pm and KS2 at 6pm.', {
      children,
    }),
  ).toMatchObject([
    { dueTime: '16:30', childIds: ['Ann'] },
    { dueTime: '18:00', childIds: ['Bob'] },
  ]);
});

test('a return date is the last day of its trip', () => {
  expect(
    readDrafts(
      '# Paris trip\nWe will leave on 22 March and return on 25 March.',
    ),
  ).toMatchObject([{ dueDate: '2027-03-22', endDate: '2027-03-25' }]);
});

test('a grid gives each cell the date of its column', () => {
  expect(
    readCheckedDrafts(
      'Mon 11 Jan | Tue 12 Jan | Wed 13 Jan\nCake sale | | Class photos',
    ),
  ).toMatchObject([
    { title: 'Cake sale', dueDate: '2027-01-11' },
    { title: 'Class photos', dueDate: '2027-01-13' },
  ]);
});

describe('notes', () => {
  test('hold a kit list, which is one draft', () => {
    const drafts = readDrafts(
      '# Camp\nCamp is on 4 February.\nThings to pack:\n- Sleeping bag\n- Torch',
    );
    expect(drafts).toMatchObject([
      { kind: 'event' },
      {
        title: 'Pack kit for camp',
        dueDate: '2027-02-04',
        notes: '• Sleeping bag\n• Torch',
      },
    ]);
  });

  test("hold a form's link and code", () => {
    const drafts = readDrafts(
      'Complete the form by 4 February.\nhttps://forms.example.org/flu\nSchool code: AB1234',
    );
    expect(drafts).toMatchObject([
      { notes: 'https://forms.example.org/flu\nCode: AB1234' },
    ]);
  });

  test('hold the way to pay', () => {
    expect(readDrafts('Pay £6 on ParentPay by 4 February.')).toMatchObject([
      { notes: 'How to pay: ParentPay' },
    ]);
  });

  test("hold an event's place", () => {
    expect(
      readDrafts('The concert is on 4 February in the main hall.'),
    ).toMatchObject([{ notes: 'Where: Main hall' }]);
  });
});

test('a form takes its subject from the payment beside it', () => {
  expect(
    readDrafts(
      'The farm trip payment of £12 and the consent form are due on Friday.',
    ),
  ).toMatchObject([
    { title: 'Return farm trip consent form' },
    { kind: 'money' },
  ]);
});
