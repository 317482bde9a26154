import fc from 'fast-check';
import { UnreadableFileError } from '../../src/reading/errors';
import { extractDrafts } from '../../src/reading/extractDrafts';
import { parseHtml } from '../../src/reading/formats/html';
import { parsePlainText } from '../../src/reading/formats/plainText';
import { deskewPage } from '../../src/reading/layout/deskew';
import { layOutPages } from '../../src/reading/layout/layOutPages';
import { getFragmentText } from '../../src/reading/structure/fragments';
import {
  createScriptedImage,
  createScriptedPdf,
} from '../fakes/scriptedReader';
import { CONTEXT, loadContents, readSample } from './support/letters';
import { createMutations } from './support/mutations';
import { createPage, placeLines, splitIntoWords } from './support/pages';

const SEED = 20270107;
const skipCheckpoint = async () => {};

test.each([
  'class-letter.docx',
  'parents-evening.eml',
  'clubs.html',
  'farm-trip-moved.txt',
])(
  'each of 250 mutations of %s is read or rejected with a cause',
  async name => {
    const outcomes = new Set();
    for (const content of createMutations(readSample(name), 250)) {
      outcomes.add(
        await loadContents(content).then(
          async letter => (await extractDrafts(letter, CONTEXT)).readerMode,
          error =>
            error instanceof UnreadableFileError ? 'unreadable' : error,
        ),
      );
    }
    expect(outcomes).toEqual(new Set(['rules', 'unreadable']));
  },
);

test.each([
  ['PDF', page => createScriptedPdf({ pages: [{ extracted: page }] })],
  ['photo', createScriptedImage],
])(
  'a %s whose engine returns damaged runs is still read',
  async (_, createFile) => {
    const runs = splitIntoWords([
      ...placeLines(50, 100, [
        'Year 4 visit the farm on Tuesday 2nd',
        'February. Please pay £12.50 by 15/01.',
      ]),
      ...placeLines(50, 160, ['Wed 20 Jan', '15 - 19 Feb', 'w/c 1 March']),
      ...placeLines(200, 160, ['Disco, 6pm', 'Half term', 'Book week']),
    ]);
    const coordinate = fc.oneof(
      fc.integer({ min: -50, max: 900 }),
      fc.double(),
    );
    const damage = fc.record(
      {
        text: fc.string({ unit: 'binary' }),
        x: coordinate,
        y: coordinate,
        width: coordinate,
        height: coordinate,
      },
      { requiredKeys: [] },
    );
    await fc.assert(
      fc.asyncProperty(
        fc.sparseArray(damage, {
          maxLength: runs.length,
          maxNumElements: 8,
          size: 'max',
        }),
        async damages => {
          const page = createPage(
            runs.map((run, index) => ({ ...run, ...damages[index] })),
          );
          const letter = await loadContents(createFile(page));
          expect((await extractDrafts(letter, CONTEXT)).drafts).not.toEqual([]);
        },
      ),
      { seed: SEED, numRuns: 250 },
    );
  },
);

test('the text and HTML parsers accept any mix of markup', async () => {
  const tokens = fc.constantFrom(
    ...'<table> </table> <tr> <td> </td> <li> <br> <a> </p> <b> &amp; ** | > --- # ]( From: Monday 3 £'.split(
      ' ',
    ),
    '\n',
    '\t',
    ' ',
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(tokens, { maxLength: 60, size: 'max' }),
      async parts => {
        const text = `Start. ${parts.join('')}`;
        for (const fragments of [
          await parseHtml(text, skipCheckpoint),
          (await parsePlainText(text, skipCheckpoint)).fragments,
        ]) {
          expect(getFragmentText(fragments[0])).toContain('Start.');
        }
      },
    ),
    { seed: SEED, numRuns: 500 },
  );
});

test('layout neither loses nor repeats a run, wherever the runs lie', async () => {
  const placement = fc.record({
    column: fc.nat(4),
    row: fc.nat(14),
    offset: fc.nat(20),
    size: fc.constantFrom(8, 10, 10, 10, 12),
    prefix: fc.constantFrom('', 'Mon 4 May ', 'and so on to ', 'Cost: ', '• '),
    suffix: fc.constantFrom('', '.', ' the'),
  });
  const placements = fc.uniqueArray(placement, {
    selector: ({ column, row }) => `${column},${row}`,
    maxLength: 50,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(
      placements,
      fc.boolean(),
      async (entries, isRecognized) => {
        const page = createPage(
          entries.flatMap(
            ({ column, row, offset, size, prefix, suffix }, index) =>
              placeLines(
                130 * column + offset,
                120 + 14 * row,
                [`${prefix}W${index}x${suffix}`],
                size,
              ),
          ),
        );
        const fragments = await layOutPages(
          [isRecognized ? deskewPage(page) : page],
          skipCheckpoint,
        );
        const markers =
          fragments.map(getFragmentText).join(' ').match(/W\d+x/g) ?? [];
        expect([...markers].sort()).toEqual(
          entries.map((_, index) => `W${index}x`).sort(),
        );
      },
    ),
    { seed: SEED, numRuns: 500 },
  );
});
