import fc from 'fast-check';
import { MAX_NOTES_LENGTH } from '../../src/constants/limits';
import { LEXICON } from '../../src/reading/vocabulary/lexicon';
import { addDaysToDate } from '../../src/utils/dates';
import { createChild, readDrafts, TODAY } from './readLetter';

const PARAMETERS = { seed: 20270107, numRuns: 600 };
const context = {
  children: [
    createChild('Sam', {
      schoolName: 'Larkfield (Primary',
      yearGroup: 'Year 4',
      className: 'Otters',
    }),
    createChild('May', { schoolName: '*', yearGroup: '?', className: '4B' }),
  ],
};

const FRAGMENTS = [
  ...'\n,\n# ,\n- ,|,.,:,-,(,),/,&,th,’s,İ,…'.split(','),
  ',',
  'Friday 5 February',
  '31 February',
  '29 Feb',
  '4-8 May',
  '2/3/27',
  'w/c 1st',
  'every Monday',
  'next Friday',
  'the 31st of each month',
  '9.15am',
  '£12.50',
  '$0',
  'Year 4',
  'P1/4',
  'Otters',
  'Sam',
  'farm trip',
  'consent form',
  'packed lunch',
  'please return',
  'please bring',
  'will need:',
  'by',
  'is on',
  'moved to',
  'is cancelled',
  'for six weeks',
  'until',
  'not',
  'https://a.example.org/b',
];
const letterText = fc
  .array(
    fc.oneof(
      { weight: 6, arbitrary: fc.constantFrom(...FRAGMENTS) },
      { weight: 3, arbitrary: fc.constantFrom(...LEXICON.keys()) },
      { weight: 1, arbitrary: fc.nat(2100).map(String) },
      { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 4 }) },
    ),
    { maxLength: 60, size: 'max' },
  )
  .map(fragments => fragments.join(' '));

test('every draft of any text has valid fields', () => {
  fc.assert(
    fc.property(letterText, text => {
      for (const draft of readDrafts(text, context)) {
        const { title, dueDate, endDate, dueTime, amount, notes, sourceLine } =
          draft;
        expect(title).toMatch(/^.{1,60}$/s);
        expect(dueDate && addDaysToDate(dueDate, 0)).toBe(dueDate);
        expect(endDate === null || endDate > dueDate!).toBe(true);
        expect(dueTime ?? '00:00').toMatch(/^([01]\d|2[0-3]):[0-5]\d$/);
        expect(Number.isSafeInteger(amount?.minorUnits ?? 0)).toBe(true);
        expect(notes?.length ?? 0).toBeLessThanOrEqual(MAX_NOTES_LENGTH);
        expect(
          draft.highlights.every(
            ({ start, end }) =>
              start >= 0 && start < end && end <= sourceLine.length,
          ),
        ).toBe(true);
      }
    }),
    PARAMETERS,
  );
});

test('draft ids are unique in their letter', () => {
  fc.assert(
    fc.property(letterText, text => {
      const ids = readDrafts(text, context).map(draft => draft.id);
      expect(new Set(ids).size).toBe(ids.length);
    }),
    PARAMETERS,
  );
});

test('a date in the coming year is read as itself', () => {
  const formatter = new Intl.DateTimeFormat('en-GB', {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
  fc.assert(
    fc.property(fc.nat(364), dayCount => {
      const date = addDaysToDate(TODAY, dayCount);
      expect(
        readDrafts(`Return the slip by ${formatter.format(new Date(date))}.`),
      ).toMatchObject([{ dueDate: date, warnings: [] }]);
    }),
    { ...PARAMETERS, numRuns: 200 },
  );
});

// Quadratic work on these inputs would exceed the test's timeout.
test.each([
  'a',
  '1',
  'a.',
  '1/',
  '- ',
  'a-b-',
  '£1, ',
  'Year 1, ',
  '4th, ',
  'bring a hat ',
  'Pay £5 by 4 May. ',
  '\n# 4 May trip',
  '\nMon | Tue | Wed',
])('100,000 characters of "%s" are read', unit => {
  expect(() => readDrafts(''.padEnd(100_000, unit), context)).not.toThrow();
});
