import {
  alignRecurrencesToDate,
  changeFrequency,
  getSelectedWeekdays,
  toggleWeekday,
} from '../../src/planner/recurrenceEditing';

const THURSDAY = '2027-01-07';
const TUESDAY = '2027-01-12';
const thursdays = changeFrequency([], 'weekly', THURSDAY);
const mondaysAndThursdays = toggleWeekday(thursdays, 1);

test('a new weekly rule takes the weekday of the due date', () => {
  expect(getSelectedWeekdays(thursdays)).toEqual([4]);
});

test('a monthly rule replaces several weekdays with the day of the due date', () => {
  expect(
    changeFrequency(mondaysAndThursdays, 'monthly', TUESDAY),
  ).toMatchObject([{ rule: { frequency: 'monthly', monthDay: 12 } }]);
});

test('changing to fortnightly keeps the weekdays', () => {
  const recurrences = changeFrequency(
    mondaysAndThursdays,
    'fortnightly',
    TUESDAY,
  );
  expect(getSelectedWeekdays(recurrences)).toEqual([1, 4]);
});

test('changing the frequency keeps the end date and term time', () => {
  const options = { endDate: '2027-03-26', isTermTimeOnly: true };
  const recurrences = thursdays.map(entry => ({ ...entry, ...options }));
  expect(changeFrequency(recurrences, 'monthly', THURSDAY)).toMatchObject([
    options,
  ]);
});

test('a selected weekday can be removed', () => {
  expect(getSelectedWeekdays(toggleWeekday(mondaysAndThursdays, 4))).toEqual([
    1,
  ]);
});

test('the last weekday cannot be removed', () => {
  expect(toggleWeekday(thursdays, 4)).toEqual(thursdays);
});

test('a single weekday follows the due date', () => {
  expect(
    getSelectedWeekdays(alignRecurrencesToDate(thursdays, TUESDAY)),
  ).toEqual([2]);
});

test('several weekdays ignore the due date', () => {
  expect(alignRecurrencesToDate(mondaysAndThursdays, TUESDAY)).toEqual(
    mondaysAndThursdays,
  );
});
