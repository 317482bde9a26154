import type { IsoDate } from '../types/dates';
import type { Holiday } from '../types/family';

/** Splits a school's holidays at `today`. Both lists start nearest to it. */
export function partitionHolidays(
  holidays: readonly Holiday[],
  schoolId: string,
  today: IsoDate,
) {
  const schoolHolidays = holidays
    .filter(holiday => holiday.schoolId === schoolId)
    .sort((first, second) => first.startDate.localeCompare(second.startDate));
  return {
    upcoming: schoolHolidays.filter(holiday => holiday.endDate >= today),
    ended: schoolHolidays.filter(holiday => holiday.endDate < today).reverse(),
  };
}
