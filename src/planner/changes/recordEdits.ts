import type { IsoDate, IsoDateTime } from '../../types/dates';
import type { ItemFields, ItemTemplate } from '../../types/items';
import type { ItemRecord, Series } from '../../types/records';
import { addDaysToDate, countDaysBetween } from '../../utils/dates';
import { isDeepEqual } from '../../utils/equality';
import { getPeriodStart } from '../recurrence/periods';

export function pickTemplate(fields: ItemTemplate): ItemTemplate {
  const { childId, title, kind, dueTime, amount, notes, assigneeId } = fields;
  return { childId, title, kind, dueTime, amount, notes, assigneeId };
}

export function pickFields(fields: ItemFields): ItemFields {
  const { dueDate, endDate } = fields;
  return { ...pickTemplate(fields), dueDate, endDate };
}

/** Returns the date that the rule gave an occurrence, or a one-off's due date. */
export function getOccurrenceDate(record: ItemRecord): IsoDate {
  return record.occurrence?.date ?? record.dueDate;
}

export function getRecordPeriodStart(
  record: ItemRecord,
  { period }: Series,
): IsoDate {
  return getPeriodStart(period, getOccurrenceDate(record));
}

/** Marks an occurrence as modified if `changes` alters it. */
export function editRecord(
  record: ItemRecord,
  changes: Partial<ItemFields>,
): ItemRecord {
  const edited = { ...record, ...changes };
  return isDeepEqual(edited, record)
    ? record
    : { ...edited, isModified: record.occurrence !== null };
}

/** Returns the last date that keeps a range's length when it starts on `dueDate`. */
export function shiftEndDate(
  range: { dueDate: IsoDate | null; endDate: IsoDate | null },
  dueDate: IsoDate,
): IsoDate | null {
  return range.dueDate && range.endDate
    ? addDaysToDate(dueDate, countDaysBetween(range.dueDate, range.endDate))
    : null;
}

export function moveRecord(record: ItemRecord, dueDate: IsoDate): ItemRecord {
  const endDate = shiftEndDate(record, dueDate);
  return editRecord(record, { dueDate, endDate });
}

export function setRecordDone(
  record: ItemRecord,
  isDone: boolean,
  now: IsoDateTime,
): ItemRecord {
  return isDone
    ? { ...record, status: 'done', doneAt: record.doneAt ?? now }
    : { ...record, status: 'open', doneAt: null };
}

/** Returns the hidden row of an occurrence, or `null` for a one-off item. */
export function deleteRecord(record: ItemRecord): ItemRecord | null {
  return record.occurrence && { ...record, status: 'deleted' };
}

export function detachRecord(record: ItemRecord): ItemRecord {
  return { ...record, occurrence: null, isModified: false };
}
