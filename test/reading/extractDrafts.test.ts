import { extractDrafts } from '../../src/reading/extractDrafts';
import { CONTEXT, loadContents } from './support/letters';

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
  const { drafts, notices } = extractDrafts(letter, CONTEXT);
  expect(drafts).toHaveLength(40);
  expect(drafts.at(-1)).toMatchObject({
    dueDate: '2027-03-29',
    childIds: ['sam'],
  });
  expect(notices).toEqual([
    { type: 'draftsOmitted', keptCount: 40, totalCount: 45 },
  ]);
});
