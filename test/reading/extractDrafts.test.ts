import { MIN_CHECKED_CONFIDENCE } from '../../src/constants/limits';
import { ReadingAbortedError } from '../../src/reading/errors';
import { extractDrafts } from '../../src/reading/extractDrafts';
import { CONTEXT, loadContents } from './support/letters';
import { simulateSlowDevice } from './support/slowDevice';

test('past 40 drafts, the likeliest are kept in order, with a notice', async () => {
  const otherYearRows = ['February', 'March'].flatMap(month =>
    Array.from(
      { length: 22 },
      (_, index) => `${index + 1} ${month}\tYear 6 assembly`,
    ),
  );
  const letter = await loadContents(
    [...otherYearRows, '29 March\tYear 4 farm trip'].join('\n'),
  );
  const { drafts, notices } = await extractDrafts(letter, CONTEXT);
  expect(drafts).toHaveLength(40);
  expect(drafts.at(-1)).toMatchObject({
    dueDate: '2027-03-29',
    childIds: ['sam'],
  });
  expect(notices).toEqual([
    { type: 'draftsOmitted', keptCount: 40, totalCount: 45 },
  ]);
});

test('a timer can abort the extraction of a long letter', async () => {
  const letter = await loadContents('Please pay £3 by 4 May. '.repeat(200));
  const controller = new AbortController();
  const clock = simulateSlowDevice();
  setTimeout(() => controller.abort());
  await expect(
    extractDrafts(letter, CONTEXT, [], controller.signal),
  ).rejects.toThrow(ReadingAbortedError);
  clock.mockRestore();
});

test('a timetable row that has lost its empty cells dates nothing', async () => {
  const letter = await loadContents(
    [
      '# Timetable',
      'Monday Tuesday Wednesday',
      'Morning\tMaths\tSwimming\tArt',
      'Remember\tPE kit\tLibrary book',
    ].join('\n'),
  );
  const { drafts } = await extractDrafts(letter, CONTEXT);
  expect(
    drafts.filter(draft => draft.confidence >= MIN_CHECKED_CONFIDENCE),
  ).toMatchObject([{ title: 'Swimming', dueDate: '2027-01-12' }]);
});
