import type { IsoDate } from '../../types/dates';
import type { ChangeSet, ItemRecord, Series } from '../../types/records';
import { endSeriesBefore } from '../recurrence/versions';
import { createChange } from './changeSet';
import { deleteRecord, getRecordPeriodStart } from './recordEdits';

/** An occurrence, its series, and the series' rows in later periods. */
export interface SeriesTail {
  record: ItemRecord;
  series: Series;
  laterRecords: ItemRecord[];
}

/** Ends `series` before `date` and removes `records` from it. */
export function planSeriesEnd(
  series: Series,
  date: IsoDate,
  records: readonly ItemRecord[],
): ChangeSet {
  return {
    series: [createChange(series, endSeriesBefore(series, date))],
    items: records.map(record => {
      const periodStart = getRecordPeriodStart(record, series);
      // Only a period that the series still covers needs a hidden row.
      return createChange(
        record,
        periodStart < date ? deleteRecord(record) : null,
      );
    }),
  };
}

/** Deletes an occurrence and the open ones after it. Completed ones remain. */
export function planFutureDeletion({
  record,
  series,
  laterRecords,
}: SeriesTail): ChangeSet {
  return planSeriesEnd(series, getRecordPeriodStart(record, series), [
    record,
    ...laterRecords.filter(({ status }) => status === 'open'),
  ]);
}
