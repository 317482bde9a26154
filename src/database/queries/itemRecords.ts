import type { ExpressionOrFactory, SqlBool } from 'kysely';
import type { IsoDate, IsoDateTime } from '../../types/dates';
import type { ItemRecord } from '../../types/records';
import { executeInChunks } from '../chunks';
import { toItemRecord, toItemRow } from '../rows';
import type { Database, Tables } from '../schema';

const UPDATABLE_COLUMNS = [
  'childId',
  'title',
  'kind',
  'dueTime',
  'amountMinorUnits',
  'currency',
  'notes',
  'assigneeId',
  'dueDate',
  'endDate',
  'status',
  'doneAt',
  'seriesId',
  'occurrenceDate',
  'isModified',
  'updatedAt',
] as const;

export async function listRecordsWhere(
  database: Database,
  condition: ExpressionOrFactory<Tables, 'items', SqlBool>,
): Promise<ItemRecord[]> {
  const rows = await database
    .selectFrom('items')
    .selectAll()
    .where(condition)
    .execute();
  return rows.map(toItemRecord);
}

/** Returns the open occurrences that are due on or after `today`. */
export function listUpcomingOccurrences(
  database: Database,
  today: IsoDate,
): Promise<ItemRecord[]> {
  return listRecordsWhere(database, eb =>
    eb('status', '=', 'open')
      .and('dueDate', '>=', today)
      .and('occurrenceDate', 'is not', null),
  );
}

export async function listRecordsByIds(
  database: Database,
  itemIds: readonly string[],
): Promise<ItemRecord[]> {
  const rows = await executeInChunks(itemIds, chunk =>
    database.selectFrom('items').selectAll().where('id', 'in', chunk),
  );
  return rows.map(toItemRecord);
}

function selectOccurrences(
  database: Database,
  seriesIds: string[],
  fromDate: IsoDate,
) {
  return database
    .selectFrom('items')
    .where('seriesId', 'in', seriesIds)
    .where('occurrenceDate', '>=', fromDate);
}

/** Includes deleted occurrences. */
export async function listOccurrenceRecords(
  database: Database,
  seriesIds: readonly string[],
  fromDate: IsoDate,
): Promise<ItemRecord[]> {
  const rows = await executeInChunks(seriesIds, chunk =>
    selectOccurrences(database, chunk, fromDate).selectAll(),
  );
  return rows.map(toItemRecord);
}

/** Includes deleted occurrences. */
export async function getStoredOccurrenceIds(
  database: Database,
  seriesIds: readonly string[],
  fromDate: IsoDate,
): Promise<Set<string>> {
  const rows = await executeInChunks(seriesIds, chunk =>
    selectOccurrences(database, chunk, fromDate).select('id'),
  );
  return new Set(rows.map(row => row.id));
}

export async function upsertRecords(
  database: Database,
  records: readonly ItemRecord[],
  now: IsoDateTime,
): Promise<void> {
  await executeInChunks(records, chunk =>
    database
      .insertInto('items')
      .values(chunk.map(record => toItemRow(record, now)))
      .onConflict(conflict =>
        conflict
          .column('id')
          .doUpdateSet(eb =>
            Object.fromEntries(
              UPDATABLE_COLUMNS.map(column => [
                column,
                eb.ref(`excluded.${column}`),
              ]),
            ),
          ),
      ),
  );
}

export async function deleteRecords(
  database: Database,
  itemIds: readonly string[],
): Promise<void> {
  await executeInChunks(itemIds, chunk =>
    database.deleteFrom('items').where('id', 'in', chunk),
  );
}
