import type { Child, HolidayInput } from '../../types/family';
import type { ReviewContext, ReviewDraft } from '../../types/review';
import { holidayInputSchema } from '../validation';

function getSchoolIds(childIds: string[], children: Child[]): Set<string> {
  return new Set(
    children.flatMap(child =>
      childIds.includes(child.id) ? child.schoolId ?? [] : [],
    ),
  );
}

/** A letter comes from one school, so a closure guessed for two is suspect. */
export function concernsOneSchool(draft: ReviewDraft, children: Child[]) {
  return getSchoolIds(draft.childIds, children).size === 1;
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
    if (
      holiday.startDate <= range.startDate &&
      holiday.endDate >= range.endDate
    ) {
      schoolIds.delete(holiday.schoolId);
    }
  }
  return [...schoolIds]
    .map(schoolId => ({ schoolId, name: title, ...range }))
    .filter(holiday => holidayInputSchema.safeParse(holiday).success);
}
