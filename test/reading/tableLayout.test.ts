import { layOutRuns, placeLines, splitIntoWords } from './support/pages';

const DIARY = [
  ...placeLines(50, 200, ['Wed 20 Jan', 'Fri 5 Feb', 'Mon 22 Feb']),
  ...placeLines(150, 200, ['Year 1', '', 'All']),
  ...placeLines(250, 200, ['Phonics workshop', 'Non-uniform day', 'INSET day']),
];

test.each([
  ['cells', DIARY],
  ['words', splitIntoWords(DIARY)],
])('a table given as %s keeps its rows and empty cells', async (_, runs) => {
  expect(await layOutRuns(runs)).toEqual([
    '| Wed 20 Jan | Year 1 | Phonics workshop',
    '| Fri 5 Feb |  | Non-uniform day',
    '| Mon 22 Feb | All | INSET day',
  ]);
});

test('a table given as one run a row is split after each date', async () => {
  const rows = placeLines(50, 200, [
    'Wed 20 Jan Phonics workshop',
    '15 – 19 Feb Half term',
  ]);
  expect(
    await layOutRuns(rows.map(run => ({ ...run, width: run.width + 80 }))),
  ).toEqual(['| Wed 20 Jan | Phonics workshop', '| 15 – 19 Feb | Half term']);
});

const EVENTS = [
  'Clubs restart',
  'Year 2 trip to the Black Country Living',
  'Museum. Children need a packed lunch and',
  'must be in school by 8.15am.',
  'Flu vaccinations',
];

test.each([
  ['at the top of', ['Wednesday 13th January', '', '']],
  ['halfway down', ['', 'Wednesday 13th January', '']],
  ['wrapped after its weekday beside', ['Wednesday', '13th January', '']],
  ['wrapped before its month beside', ['Wednesday 13th', 'January', '']],
])('a date %s a wrapped cell stays in its row', async (_, dateLines) => {
  expect(
    await layOutRuns([
      ...placeLines(50, 200, ['Mon 11th Jan', ...dateLines, 'Tue 19th Jan']),
      ...placeLines(180, 200, EVENTS),
    ]),
  ).toEqual([
    '| Mon 11th Jan | Clubs restart',
    `| Wednesday 13th January | ${EVENTS.slice(1, 4).join(' ')}`,
    '| Tue 19th Jan | Flu vaccinations',
  ]);
});

test('a lone row with its key centered beside three lines is one row', async () => {
  expect(
    await layOutRuns([
      ...placeLines(50, 200, ['', 'What to bring']),
      ...placeLines(180, 200, ['Packed lunch', 'Drink', 'Rain jacket']),
    ]),
  ).toEqual(['| What to bring | Packed lunch, Drink, Rain jacket']);
});

test('a month alone in a row is a heading', async () => {
  expect(
    await layOutRuns([
      ...placeLines(50, 200, ['22nd', '29th', 'October', '2nd']),
      ...placeLines(150, 200, ['Bikeability', 'Photographs', '', 'Harvest']),
    ]),
  ).toEqual([
    '| 22nd | Bikeability',
    '| 29th | Photographs',
    '# October',
    '| 2nd | Harvest',
  ]);
});

test('a side box level with the lines of a paragraph is not a table', async () => {
  const paragraph = [
    'We had seventy requests for the trip to the Austrian',
    'Alps when the list closed on Friday 21st May, and Mr',
    'Brannigan has now drawn the names.',
  ];
  const sideBox = ['Travel: Coach', 'Cost: £150', 'Nights: Six'];
  expect(
    await layOutRuns([
      ...placeLines(50, 200, paragraph),
      ...placeLines(330, 200, sideBox),
    ]),
  ).toEqual([paragraph.join(' '), ...sideBox]);
});

test('cards side by side are read one at a time', async () => {
  const cards = [
    ['Workshop', 'Thursday 21 January'],
    ['Farm trip', 'Tuesday 2 February'],
    ['Book Day', 'Thursday 4 March'],
  ];
  expect(
    await layOutRuns(
      cards.flatMap((card, index) => placeLines(50 + 170 * index, 200, card)),
    ),
  ).toEqual(cards.flatMap(([title, date]) => [`# ${title}`, date]));
});

test("a wall calendar's entries get their weekday and day", async () => {
  const events = { 3: 'Picture Day', 15: 'No school' };
  const runs = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'].flatMap(
    (weekday, index) => {
      const days = [1, 8, 15, 22].map(monday => monday + index);
      return placeLines(50 + 100 * index, 200, [
        weekday,
        ...days.flatMap(day => ['', `${day}`, events[day] ?? '']),
      ]);
    },
  );
  expect(await layOutRuns(runs)).toEqual([
    '| Wednesday 3rd | Picture Day',
    '| Monday 15th | No school',
  ]);
});

test("a year planner's number grids are left out", async () => {
  const grid = Array.from({ length: 120 }, (_, index) =>
    placeLines(50 + 20 * (index % 7), 120 + 14 * Math.floor(index / 7), [
      `${(index % 30) + 1}`,
    ]),
  ).flat();
  expect(
    await layOutRuns([
      ...grid,
      ...placeLines(250, 120, ['Aug 18', 'Sept 6']),
      ...placeLines(320, 120, ['First day', 'No school']),
    ]),
  ).toEqual(['| Aug 18 | First day', '| Sept 6 | No school']);
});

test('a header row with less padding than the others stays a row of its own', async () => {
  const rows = [
    [200, 'Payment', 'Amount', 'Due by'],
    [213, 'Deposit', '£70', '22 January'],
    [233, 'Second', '£90', '1 March'],
    [253, 'Third', '£90', '3 May'],
    [273, 'Final', '£90', '7 June'],
  ];
  const runs = rows.flatMap(([y, ...cells]) =>
    cells.flatMap((cell, column) => placeLines(50 + 150 * column, y, [cell])),
  );
  expect(await layOutRuns(runs)).toEqual(
    rows.map(([, ...cells]) => `| ${cells.join(' | ')}`),
  );
});
