import type { Draft } from '../../types/drafts';
import type { Child, HolidayInput } from '../../types/family';
import type { ReviewContext, ReviewDraft } from '../../types/review';
import { containsRange } from '../../utils/dateOrder';
import { holidayInputSchema } from '../validation';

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

/** Returns the children who already have a closure as an event, under any title. */
export function findClosureChildIds(
  { isSchoolClosure, dueDate, endDate }: ReviewDraft,
  { holidays, items }: ReviewContext,
): string[] {
  if (!isSchoolClosure || dueDate === null) {
    return [];
  }
  const range = { startDate: dueDate, endDate: endDate ?? dueDate };
  // A saved closure gives its holiday and its events the same name and dates.
  return holidays
    .filter(holiday => containsRange(holiday, range))
    .flatMap(({ name, startDate }) =>
      items.filter(item => item.title === name && item.dueDate === startDate),
    )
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
