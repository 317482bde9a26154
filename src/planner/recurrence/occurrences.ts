import type { IsoDate } from '../../types/dates';
import type { HolidayInput } from '../../types/family';
import type { ItemRecord, Series, SeriesVersion } from '../../types/records';
import { getLatestDate, MAX_DATE } from '../../utils/dateOrder';
import { countDaysBetween, getWeekStart } from '../../utils/dates';
import {
  getNextPeriodStart,
  getOccurrenceId,
  getPeriodStart,
  getRuleDate,
} from './periods';
import { getSeriesLastDate } from './versions';

export type Holidays = readonly Omit<HolidayInput, 'name'>[];

const DAYS_PER_FORTNIGHT = 14;

/** True in the weeks between the occurrences of a fortnightly version. */
export function isOffWeek(
  { recurrence, anchorDate }: SeriesVersion,
  date: IsoDate,
): boolean {
  return (
    recurrence.rule.frequency === 'fortnightly' &&
    countDaysBetween(getWeekStart(anchorDate), date) % DAYS_PER_FORTNIGHT >= 7
  );
}

function isSkippedHoliday(
  { recurrence, schoolId }: SeriesVersion,
  holidays: Holidays,
  date: IsoDate,
): boolean {
  return (
    recurrence.isTermTimeOnly &&
    holidays.some(
      holiday =>
        date <= holiday.endDate &&
        date >= holiday.startDate &&
        holiday.schoolId === schoolId,
    )
  );
}

function isOccurrenceDate(
  version: SeriesVersion,
  holidays: Holidays,
  date: IsoDate,
): boolean {
  return (
    date >= version.startDate &&
    date >= version.anchorDate &&
    date <= (version.recurrence.endDate ?? MAX_DATE) &&
    !isOffWeek(version, date) &&
    !isSkippedHoliday(version, holidays, date)
  );
}

/** True for an occurrence that the user has not completed, changed or deleted. */
export function isGenerated(record: ItemRecord): boolean {
  return (
    record.occurrence !== null && record.status === 'open' && !record.isModified
  );
}

/**
 * Returns the unmodified occurrence of one week or month, if it has one. Where
 * two versions each have a date in the period, the earlier version's is used.
 */
export function findOccurrence(
  series: Series,
  holidays: Holidays,
  periodStart: IsoDate,
): ItemRecord | null {
  for (const [index, version] of series.versions.entries()) {
    const replacedOn = series.versions[index + 1]?.startDate ?? MAX_DATE;
    if (replacedOn <= periodStart) {
      continue;
    }
    const date = getRuleDate(version.recurrence.rule, periodStart);
    if (date < replacedOn && isOccurrenceDate(version, holidays, date)) {
      return {
        id: getOccurrenceId(series.id, periodStart),
        ...version.template,
        dueDate: date,
        endDate: null,
        status: 'open',
        doneAt: null,
        occurrence: { seriesId: series.id, date },
        isModified: false,
        importId: series.importId,
        sourceSnippet: series.sourceSnippet,
        sourceKey: series.sourceKey,
      };
    }
  }
  return null;
}

/** Yields the unmodified occurrences from `fromDate`, endlessly if the series is. */
export function* iterateOccurrences(
  series: Series,
  holidays: Holidays,
  fromDate: IsoDate,
): Generator<ItemRecord, void> {
  const firstDate = series.versions[0]?.startDate ?? fromDate;
  const lastDate = getSeriesLastDate(series);
  let periodStart = getPeriodStart(
    series.period,
    getLatestDate([fromDate, firstDate]),
  );
  while (periodStart <= lastDate) {
    const occurrence = findOccurrence(series, holidays, periodStart);
    if (occurrence && occurrence.dueDate >= fromDate) {
      yield occurrence;
    }
    periodStart = getNextPeriodStart(series.period, periodStart);
  }
}

export function findFirstOccurrence(
  series: Series,
  holidays: Holidays,
  fromDate: IsoDate,
): ItemRecord | null {
  return iterateOccurrences(series, holidays, fromDate).next().value ?? null;
}
