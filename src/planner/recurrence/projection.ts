import type { DateRange, IsoDate } from '../../types/dates';
import type { Item, SeriesSummary } from '../../types/items';
import type { ItemRecord, Series } from '../../types/records';
import { compareStrings, indexById } from '../../utils/collections';
import { getLatestDate, MAX_DATE } from '../../utils/dateOrder';
import { iterateOccurrences, type Holidays } from './occurrences';
import { getCurrentVersion } from './versions';

export interface ResolvedRecords {
  stored: ItemRecord[];
  projected: ItemRecord[];
}

export function* iterateUnstoredOccurrences(
  series: Series,
  holidays: Holidays,
  storedIds: ReadonlySet<string>,
  range: DateRange,
): Generator<ItemRecord, void> {
  const fromDate = getLatestDate([range.startDate, series.materializedOn]);
  if (fromDate > range.endDate) {
    return;
  }
  for (const occurrence of iterateOccurrences(series, holidays, fromDate)) {
    if (occurrence.dueDate > range.endDate) {
      return;
    }
    if (!storedIds.has(occurrence.id)) {
      yield occurrence;
    }
  }
}

/** Returns the occurrences in `range` that have no row. */
export function projectRecords(
  series: Series,
  holidays: Holidays,
  storedIds: ReadonlySet<string>,
  range: DateRange,
): ItemRecord[] {
  return [...iterateUnstoredOccurrences(series, holidays, storedIds, range)];
}

/** Returns the first occurrence with no row, for `childId` unless it is `null`. */
export function projectFirstRecord(
  series: Series,
  holidays: Holidays,
  storedIds: ReadonlySet<string>,
  startDate: IsoDate,
  childId: string | null,
): ItemRecord | null {
  const lastVersion = getCurrentVersion(series, MAX_DATE);
  const isMatch = (candidateId: string) => !childId || candidateId === childId;
  const endDate = isMatch(lastVersion.template.childId)
    ? MAX_DATE
    : lastVersion.startDate;
  const range = { startDate, endDate };
  for (const record of iterateUnstoredOccurrences(
    series,
    holidays,
    storedIds,
    range,
  )) {
    if (isMatch(record.childId)) {
      return record;
    }
  }
  return null;
}

/** Orders by date, then time (untimed first), then title, then child. */
function compareItems(
  left: Item | ItemRecord,
  right: Item | ItemRecord,
): number {
  return (
    compareStrings(left.dueDate, right.dueDate) ||
    compareStrings(left.dueTime ?? '', right.dueTime ?? '') ||
    compareStrings(left.title, right.title) ||
    compareStrings(left.childId, right.childId) ||
    compareStrings(left.id, right.id)
  );
}

// The fields are listed because a rest pattern is slow on long lists.
function toItem(
  record: ItemRecord,
  seriesById: Map<string, Series>,
  isProjected: boolean,
): Item {
  const { occurrence } = record;
  const series = occurrence && seriesById.get(occurrence.seriesId);
  return {
    id: record.id,
    childId: record.childId,
    title: record.title,
    kind: record.kind,
    dueDate: record.dueDate,
    endDate: record.endDate,
    dueTime: record.dueTime,
    amount: record.amount,
    notes: record.notes,
    assigneeId: record.assigneeId,
    status: record.status === 'done' ? 'done' : 'open',
    doneAt: record.doneAt,
    seriesId: series?.id ?? null,
    recurrence: series
      ? getCurrentVersion(series, occurrence.date).recurrence
      : null,
    isProjected,
    importId: record.importId,
    sourceSnippet: record.sourceSnippet,
  };
}

/** Omits deleted occurrences. `seriesList` must hold each record's series. */
export function toSortedItems(
  { stored, projected }: ResolvedRecords,
  seriesList: readonly Series[],
): Item[] {
  const seriesById = indexById(seriesList);
  return [
    ...stored
      .filter(({ status }) => status !== 'deleted')
      .map(record => toItem(record, seriesById, false)),
    ...projected.map(record => toItem(record, seriesById, true)),
  ].sort(compareItems);
}

/** `upcomingRecords` are the stored open occurrences due today or later. */
export function summarizeSeries(
  seriesList: readonly Series[],
  upcomingRecords: readonly ItemRecord[],
): SeriesSummary[] {
  const recordsByDate = [...upcomingRecords].sort(compareItems);
  return seriesList
    .flatMap(series => {
      const next = recordsByDate.find(
        record => record.occurrence?.seriesId === series.id,
      );
      if (!next?.occurrence) {
        return [];
      }
      const { template, recurrence } = getCurrentVersion(
        series,
        next.occurrence.date,
      );
      return {
        id: series.id,
        template,
        recurrence,
        nextItemId: next.id,
        nextDate: next.dueDate,
      };
    })
    .sort(
      (left, right) =>
        compareStrings(left.nextDate, right.nextDate) ||
        compareStrings(left.template.title, right.template.title) ||
        compareStrings(left.id, right.id),
    );
}
