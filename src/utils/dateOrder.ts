import type { DateRange, IsoDate } from '../types/dates';

/** Bounds for open-ended ranges. For comparison only, not for arithmetic. */
export const MIN_DATE: IsoDate = '1900-01-01';
export const MAX_DATE: IsoDate = '9999-12-31';

export function getEarliestDate(dates: readonly IsoDate[]): IsoDate {
  return dates.reduce(
    (earliest, date) => (date < earliest ? date : earliest),
    MAX_DATE,
  );
}

export function getLatestDate(dates: readonly IsoDate[]): IsoDate {
  return dates.reduce(
    (latest, date) => (date > latest ? date : latest),
    MIN_DATE,
  );
}

export function containsRange(outer: DateRange, inner: DateRange): boolean {
  return outer.startDate <= inner.startDate && outer.endDate >= inner.endDate;
}
