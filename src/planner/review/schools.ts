import type { Draft } from '../../types/drafts';
import type { Child, Holiday, HolidayInput } from '../../types/family';
import type { Item } from '../../types/items';
import type { Change } from '../../types/records';
import type {
  ReviewContext,
  ReviewDraft,
  ScheduleUpdate,
} from '../../types/review';
import { containsRange } from '../../utils/dateOrder';
import { createChange } from '../changes/changeSet';
import { getSchoolId } from '../recurrence/versions';
import { holidayInputSchema } from '../validation';
import { getLastDate } from '../week';

function getSchoolIds(childIds: string[], children: Child[]): Set<string> {
  return new Set(
    children.flatMap(child =>
      childIds.includes(child.id) ? child.schoolId ?? [] : [],
    ),
  );
}

/**
 * True if `guess` spans schools only because the letter does not identify its
 * own. A letter comes from one school, so the user must choose the children.
 */
export function hasUnknownSchool(guess: Draft, children: Child[]): boolean {
  const isUnnamed = ({ id, name }: Child) =>
    guess.childIds.includes(id) && !guess.sourceLine.includes(name);
  return (
    getSchoolIds(guess.childIds, children).size > 1 && children.some(isUnnamed)
  );
}

/** A saved closure gives its holiday and its events the same name and dates. */
function isEventOfHoliday(item: Item, holiday: Holiday): boolean {
  return item.title === holiday.name && item.dueDate === holiday.startDate;
}

/** Returns the children who already have a closure as an event, under any title. */
export function findClosureChildIds(
  { isSchoolClosure, dueDate, endDate }: ReviewDraft,
  { holidays, items }: ReviewContext,
): string[] {
  if (!isSchoolClosure || dueDate === null) {
    return [];
  }
  const range = { startDate: dueDate, endDate: endDate ?? dueDate };
  return holidays
    .filter(holiday => containsRange(holiday, range))
    .flatMap(holiday => items.filter(item => isEventOfHoliday(item, holiday)))
    .map(item => item.childId);
}

/** Returns a closure as a holiday of each of its children's schools that lacks it. */
export function listHolidayOffers(
  { isSchoolClosure, childIds, title, dueDate, endDate }: ReviewDraft,
  { children, holidays, today }: ReviewContext,
): HolidayInput[] {
  if (!isSchoolClosure || dueDate === null || (endDate ?? dueDate) < today) {
    return [];
  }
  const range = { startDate: dueDate, endDate: endDate ?? dueDate };
  const schoolIds = getSchoolIds(childIds, children);
  for (const holiday of holidays) {
    if (containsRange(holiday, range)) {
      schoolIds.delete(holiday.schoolId);
    }
  }
  return [...schoolIds]
    .map(schoolId => ({ schoolId, name: title, ...range }))
    .filter(holiday => holidayInputSchema.safeParse(holiday).success);
}

/** Moves or deletes each coming holiday whose event `updates` move or cancel. */
export function planHolidayChanges(
  updates: readonly ScheduleUpdate[],
  { holidays, children, today }: ReviewContext,
): Change<Holiday>[] {
  return holidays.flatMap(holiday => {
    const update = updates.find(
      ({ item }) =>
        isEventOfHoliday(item, holiday) &&
        getSchoolId(children, item.childId) === holiday.schoolId,
    );
    if (!update || holiday.endDate < today) {
      return [];
    }
    if (!update.changes) {
      return createChange(holiday, null);
    }
    const event = { ...update.item, ...update.changes };
    return createChange(holiday, {
      ...holiday,
      name: event.title,
      startDate: event.dueDate,
      endDate: getLastDate(event),
    });
  });
}
