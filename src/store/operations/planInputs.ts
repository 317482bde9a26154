import { listChildren, listHolidays } from '../../database/queries/family';
import { listOccurrenceRecords } from '../../database/queries/itemRecords';
import { resolveRecords } from '../../database/queries/projection';
import { listSeriesByIds } from '../../database/queries/series';
import type { PlanContext } from '../../planner/changes/changeSet';
import type { SeriesTail } from '../../planner/changes/deletion';
import { getOccurrenceDate } from '../../planner/changes/recordEdits';
import type { ItemRecord, Series } from '../../types/records';
import { createId } from '../../utils/ids';
import { NotFoundError } from '../errors';
import type { Transaction } from './transaction';

export async function loadPlanContext({
  database,
  today,
}: Transaction): Promise<PlanContext> {
  const children = await listChildren(database);
  return { today, children, holidays: await listHolidays(database), createId };
}

/** Omits ids that do not exist, and deleted occurrences. */
export async function loadRecords(
  { database }: Transaction,
  itemIds: string[],
): Promise<ItemRecord[]> {
  const { stored, projected } = await resolveRecords(database, itemIds);
  return [...stored, ...projected].filter(({ status }) => status !== 'deleted');
}

export async function loadRecord(
  transaction: Transaction,
  itemId: string,
): Promise<ItemRecord> {
  const [record] = await loadRecords(transaction, [itemId]);
  if (!record) {
    throw new NotFoundError('item', itemId);
  }
  return record;
}

export async function loadSeries(
  { database }: Transaction,
  seriesId: string,
): Promise<Series> {
  const [series] = await listSeriesByIds(database, [seriesId]);
  if (!series) {
    throw new NotFoundError('series', seriesId);
  }
  return series;
}

export async function loadSeriesTail(
  transaction: Transaction,
  record: ItemRecord,
  seriesId: string,
): Promise<SeriesTail> {
  const records = await listOccurrenceRecords(
    transaction.database,
    [seriesId],
    getOccurrenceDate(record),
  );
  return {
    record,
    series: await loadSeries(transaction, seriesId),
    laterRecords: records.filter(({ id }) => id !== record.id),
  };
}
