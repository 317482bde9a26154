import { createScriptedImage } from '../fakes/scriptedReader';
import { loadBlocks } from './support/letters';
import {
  createPage,
  layOutRuns,
  placeLines,
  rotateRuns,
  splitIntoWords,
} from './support/pages';

const TRIP = [
  'Year 4 will be going to the farm on Tuesday 2',
  'February, and the coach leaves school at a',
  'quarter past nine.',
];
const DISCO = [
  'The disco is on Thursday 11 February, and all',
  'tickets must be paid for by the Monday before',
  'it takes place.',
];
const NEWSLETTER = [
  ...placeLines(50, 110, ['The Oakfield Primary School Weekly Newsletter'], 18),
  ...placeLines(50, 160, ['Farm trip', ...TRIP]),
  ...placeLines(300, 160, ['Disco', ...DISCO]),
];
const NEWSLETTER_BLOCKS = [
  '# The Oakfield Primary School Weekly Newsletter',
  '# Farm trip',
  TRIP.join(' '),
  '# Disco',
  DISCO.join(' '),
];

test.each([
  ['whole lines', NEWSLETTER],
  ['words', splitIntoWords(NEWSLETTER)],
  ['words in reverse order', splitIntoWords(NEWSLETTER).reverse()],
])('two columns given as %s are read one after the other', async (_, runs) => {
  expect(await layOutRuns(runs)).toEqual(NEWSLETTER_BLOCKS);
});

test.each([
  ['whole lines', 4, NEWSLETTER],
  ['whole lines', -3, NEWSLETTER],
  ['words', 7, splitIntoWords(NEWSLETTER)],
  ['words', -2, splitIntoWords(NEWSLETTER)],
])(
  'a photo of %s turned by %d degrees reads as if level',
  async (_, degrees, runs) => {
    expect(
      await loadBlocks(
        createScriptedImage(createPage(rotateRuns(runs, degrees))),
      ),
    ).toEqual(NEWSLETTER_BLOCKS);
  },
);

test('a raised ordinal rejoins its number', async () => {
  expect(
    await layOutRuns([
      ...placeLines(50, 200, ['Pay by 3']),
      ...placeLines(88, 197, ['rd'], 7),
      ...placeLines(98, 200, ['March, please.']),
    ]),
  ).toEqual(['Pay by 3rd March, please.']);
});

test.each([
  ['It is on Tuesday 2"! March.', 'It is on Tuesday 2nd March.'],
  ['Tests are on 10"-13™ May.', 'Tests are on 10th-13th May.'],
  ['Pay by 215! January.', 'Pay by 21st January.'],
  ['Pay by 15! March.', 'Pay by 1st March.'],
  ['We go from 215t - 25t June.', 'We go from 21st - 25th June.'],
  ['We close on Mon 229 Feb.', 'We close on Mon 22nd Feb.'],
  ['We go on Tuesday 2"4 February.', 'We go on Tuesday 2nd February.'],
  [
    'Book from 2s" January to sth February.',
    'Book from 25th January to 5th February.',
  ],
  ['Pay by Ist May or lOth June.', 'Pay by 1st May or 10th June.'],
  ['Room 214 may be used.', 'Room 214 may be used.'],
  ['Bring a 12" ruler.', 'Bring a 12" ruler.'],
  ['In March 12% were late.', 'In March 12% were late.'],
])('recognized text %s reads as %s', async (text, expected) => {
  expect(await layOutRuns(placeLines(50, 200, [text]))).toEqual([expected]);
});

test.each([
  ['the school will close early on Wednes-', 'day.', 'Wednesday.'],
  ['the school council has planned a non-', 'uniform day.', 'non-uniform day.'],
])('a line that ends "%s" joins "%s"', async (first, second, expectedEnd) => {
  const [block] = await layOutRuns(
    placeLines(50, 200, [`Please note that ${first}`, second]),
  );
  expect(block.endsWith(` ${expectedEnd}`)).toBe(true);
});

test('justified words with wide gaps stay in order', async () => {
  const lines = [
    'Please    return   the   permission',
    'slip     by     Thursday     14th',
    'January.',
  ];
  expect(await layOutRuns(splitIntoWords(placeLines(50, 200, lines)))).toEqual([
    'Please return the permission slip by Thursday 14th January.',
  ]);
});

test('symbol-font bullets start list items', async () => {
  expect(
    await layOutRuns([
      ...placeLines(50, 200, ['\uf0b7', '\uf0b7']),
      ...placeLines(70, 200, ['Packed lunch', 'Coat']),
    ]),
  ).toEqual(['- Packed lunch', '- Coat']);
});

test('the lines of a bare list are not joined', async () => {
  const lines = [
    'Your child will need:',
    'A one piece costume or trunks',
    'A towel',
    'A hat',
  ];
  expect(await layOutRuns(placeLines(50, 200, lines))).toEqual(lines);
});

test('a paragraph continues past the footer and header between two pages', async () => {
  const placeMargins = pageNumber => [
    ...placeLines(50, 30, ['Oakfield News']),
    ...placeLines(50, 810, [`Page ${pageNumber} of 2`]),
  ];
  expect(
    await layOutRuns(
      [...placeMargins(1), ...placeLines(50, 700, TRIP.slice(0, 2))],
      [...placeMargins(2), ...placeLines(50, 120, TRIP.slice(2))],
    ),
  ).toEqual(['# Oakfield News', TRIP.join(' ')]);
});

test("a poster's stacked title is one heading", async () => {
  const centerRun = run => ({ ...run, x: 300 - run.width / 2 });
  const runs = [
    ...placeLines(0, 100, ['THE', 'SPOOKY', 'DISCO'], 50),
    ...placeLines(0, 400, ['Tickets are on sale until Monday.'], 16),
  ];
  expect(await layOutRuns(runs.map(centerRun))).toEqual([
    '# THE SPOOKY DISCO',
    'Tickets are on sale until Monday.',
  ]);
});

test('a watermark across the text is ignored', async () => {
  expect(
    await layOutRuns([
      ...placeLines(50, 200, TRIP),
      ...placeLines(60, 180, ['DRAFT'], 70),
    ]),
  ).toEqual([TRIP.join(' ')]);
});
