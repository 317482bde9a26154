import type { IsoDate, Weekday } from '../types/dates';
import type { Recurrence, RecurrenceRule } from '../types/items';
import { getWeekday, WEEKDAYS } from '../utils/dates';
import { moveRuleToDate } from './recurrence/periods';

/*
 * A form holds a list of recurrences: empty for a one-off item, one entry for
 * a monthly rule, and otherwise one entry for each selected weekday.
 */

export type Frequency = RecurrenceRule['frequency'];

/** Returns the rule of `frequency` that has an occurrence on `date`. */
function createRuleForDate(
  frequency: Frequency,
  date: IsoDate,
): RecurrenceRule {
  return frequency === 'monthly'
    ? { frequency, monthDay: Number(date.slice(8)) }
    : { frequency, weekday: getWeekday(date) };
}

export function getSelectedWeekdays(
  recurrences: readonly Recurrence[],
): Weekday[] {
  return recurrences.flatMap(({ rule }) =>
    rule.frequency === 'monthly' ? [] : [rule.weekday],
  );
}

/** Keeps the selected weekdays if it can, else takes the day of `dueDate`. */
export function changeFrequency(
  recurrences: readonly Recurrence[],
  frequency: Frequency,
  dueDate: IsoDate,
): Recurrence[] {
  const weekdays = getSelectedWeekdays(recurrences);
  const rules =
    frequency === 'monthly' || weekdays.length === 0
      ? [createRuleForDate(frequency, dueDate)]
      : weekdays.map(weekday => ({ frequency, weekday }));
  return rules.map(rule => ({
    endDate: null,
    isTermTimeOnly: false,
    ...recurrences[0],
    rule,
  }));
}

/** Adds or removes `toggledWeekday`. The last weekday cannot be removed. */
export function toggleWeekday(
  recurrences: Recurrence[],
  toggledWeekday: Weekday,
): Recurrence[] {
  const [first] = recurrences;
  if (!first || first.rule.frequency === 'monthly') {
    return recurrences;
  }
  const { frequency } = first.rule;
  const selected = getSelectedWeekdays(recurrences);
  const weekdays = WEEKDAYS.filter(
    weekday => selected.includes(weekday) !== (weekday === toggledWeekday),
  );
  return weekdays.length === 0
    ? recurrences
    : weekdays.map(weekday => ({ ...first, rule: { frequency, weekday } }));
}

/** Moves a single rule to the day of `dueDate`. Several weekdays are kept. */
export function alignRecurrencesToDate(
  recurrences: Recurrence[],
  dueDate: IsoDate,
): Recurrence[] {
  return recurrences.length > 1
    ? recurrences
    : recurrences.map(recurrence => ({
        ...recurrence,
        rule: moveRuleToDate(recurrence.rule, dueDate),
      }));
}
