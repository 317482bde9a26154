import type { IsoDate } from '../../types/dates';
import type { ItemRecord, Series } from '../../types/records';
import { indexById } from '../../utils/collections';
import { isDeepEqual } from '../../utils/equality';
import { isGenerated, iterateOccurrences, type Holidays } from './occurrences';

function isUpcomingBefore(
  record: ItemRecord,
  date: IsoDate,
  today: IsoDate,
): boolean {
  return [record.dueDate, record.occurrence?.date ?? record.dueDate].every(
    recordDate => recordDate >= today && recordDate < date,
  );
}

interface MaterializationInput {
  series: Series;
  holidays: Holidays;
  today: IsoDate;
  /** The start of the first period to examine. Must not be after `today`. */
  fromDate: IsoDate;
  /** The series' rows from `fromDate` on. */
  storedRecords: readonly ItemRecord[];
}

/**
 * Returns the writes that leave a series with exactly these generated rows:
 * each occurrence before `today`, and the first from `today` on, unless an open
 * modified occurrence precedes it. Other rows are never altered.
 */
export function planMaterialization({
  series,
  holidays,
  today,
  fromDate,
  storedRecords,
}: MaterializationInput): { upserts: ItemRecord[]; deletedIds: string[] } {
  const storedById = indexById(storedRecords);
  const openModifiedRecords = storedRecords.filter(
    record => record.status === 'open' && record.isModified,
  );
  const expectedRecords: ItemRecord[] = [];
  for (const occurrence of iterateOccurrences(series, holidays, fromDate)) {
    const stored = storedById.get(occurrence.id);
    if (stored && !isGenerated(stored)) {
      continue;
    }
    const isDeferred = openModifiedRecords.some(record =>
      isUpcomingBefore(record, occurrence.dueDate, today),
    );
    if (!isDeferred) {
      expectedRecords.push(occurrence);
    }
    if (occurrence.dueDate >= today) {
      break;
    }
  }
  const expectedById = indexById(expectedRecords);
  return {
    upserts: expectedRecords.filter(
      record => !isDeepEqual(record, storedById.get(record.id)),
    ),
    deletedIds: storedRecords
      .filter(record => isGenerated(record) && !expectedById.has(record.id))
      .map(record => record.id),
  };
}
