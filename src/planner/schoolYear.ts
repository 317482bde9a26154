import type { IsoDate } from '../types/dates';
import type { Child } from '../types/family';
import { getRegion } from '../utils/locale';

const SOUTHERN_REGIONS = ['AU', 'NZ'];
const SOUTHERN_START = '01-20';
const NORTHERN_START = '08-15';

/** Returns the approximate start of the school year that contains `today`. */
export function getSchoolYearStart(today: IsoDate, locale: string): IsoDate {
  const monthAndDay = SOUTHERN_REGIONS.includes(getRegion(locale))
    ? SOUTHERN_START
    : NORTHERN_START;
  const year = Number(today.slice(0, 4));
  return `${today.slice(5) >= monthAndDay ? year : year - 1}-${monthAndDay}`;
}

/** True when a year group or class was entered in an earlier school year. */
export function shouldConfirmYearGroups(
  children: readonly Child[],
  confirmedOn: IsoDate,
  schoolYearStart: IsoDate,
): boolean {
  return (
    confirmedOn < schoolYearStart &&
    children.some(
      child =>
        child.createdAt < schoolYearStart &&
        (child.yearGroup !== null || child.className !== null),
    )
  );
}

/** Returns "Year 5" for "Year 4", or `null` if the successor is unknown. */
export function getNextYearGroup(yearGroup: string): string | null {
  if (yearGroup.toLowerCase() === 'reception') {
    return 'Year 1';
  }
  const match = /^(\D*)(\d{1,2})$/.exec(yearGroup);
  return match ? `${match[1]}${Number(match[2]) + 1}` : null;
}
