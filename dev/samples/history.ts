import { openDatabase } from '../../src/database/openDatabase';
import { listChildren, listSchools } from '../../src/database/queries/family';
import { insertImport } from '../../src/database/queries/imports';
import { upsertRecords } from '../../src/database/queries/itemRecords';
import { listStaleSeries } from '../../src/database/queries/series';
import type { SqlConnection } from '../../src/services/storage';
import { materializeSeries } from '../../src/store/operations/changeSets';
import { addHoliday } from '../../src/store/operations/holidays';
import { createItem } from '../../src/store/operations/items';
import type { Transaction } from '../../src/store/operations/transaction';
import type { IsoDate } from '../../src/types/dates';
import { ITEM_KINDS } from '../../src/types/items';
import type { ItemRecord } from '../../src/types/records';
import {
  addDaysToDate,
  getWeekday,
  toIsoDate,
  toLocalDate,
} from '../../src/utils/dates';
import { createId } from '../../src/utils/ids';
import { buildItemFields } from './items';

export interface HistorySize {
  /** Completed items: 200 span five weeks, and 20,000 span ten years. */
  pastItemCount: number;
  overdueCount: number;
}

const WEEKS_PER_ITEM = 522 / 20_000;
const RUNNING_SERIES_COUNT = 10;
const WEEKS_PER_HOLIDAY = 9;
const WEEKS_PER_ENDED_SERIES = 3;
const ENDED_SERIES_WEEK_COUNT = 12;
const ITEMS_PER_IMPORT = 10;

function pickByIndex<Value>(values: readonly Value[], index: number): Value {
  const value = values[index % values.length];
  if (value === undefined) {
    throw new Error('values is empty: add a family before its history');
  }
  return value;
}

async function addPastHolidays(transaction: Transaction, weekCount: number) {
  for (const { id: schoolId } of await listSchools(transaction.database)) {
    for (
      let week = WEEKS_PER_HOLIDAY;
      week < weekCount;
      week += WEEKS_PER_HOLIDAY
    ) {
      const startDate = addDaysToDate(transaction.today, -7 * week);
      const endDate = addDaysToDate(startDate, 6);
      await addHoliday(transaction, {
        schoolId,
        name: 'Holiday',
        startDate,
        endDate,
      });
    }
  }
}

async function addPastSeries(
  transaction: Transaction,
  childIds: string[],
  weekCount: number,
) {
  const { database, today } = transaction;
  const addSeries = (
    index: number,
    dueDate: IsoDate,
    endDate: IsoDate | null,
  ) =>
    createItem(
      { ...transaction, today: dueDate },
      buildItemFields({
        childId: pickByIndex(childIds, index),
        title: `Club kit ${index + 1}`,
        kind: 'kit',
        dueDate,
      }),
      [
        {
          rule: { frequency: 'weekly', weekday: getWeekday(dueDate) },
          endDate,
          isTermTimeOnly: true,
        },
      ],
    );

  for (let index = 0; index < RUNNING_SERIES_COUNT; index++) {
    await addSeries(index, addDaysToDate(today, index - 7 * weekCount), null);
  }
  let index = RUNNING_SERIES_COUNT;
  for (
    let week = weekCount;
    week > ENDED_SERIES_WEEK_COUNT + 2;
    week -= WEEKS_PER_ENDED_SERIES
  ) {
    const startDate = addDaysToDate(today, -7 * week);
    await addSeries(
      index++,
      startDate,
      addDaysToDate(startDate, 7 * ENDED_SERIES_WEEK_COUNT),
    );
  }
  await materializeSeries(
    transaction,
    await listStaleSeries(database, today),
    today,
  );
}

/** Adds open imported items, spread evenly over the last `weekCount` weeks. */
async function addPastOneOffs(
  { database, today, now }: Transaction,
  childIds: string[],
  weekCount: number,
  itemCount: number,
) {
  const records: ItemRecord[] = [];
  let importId = '';
  for (let index = 0; index < itemCount; index++) {
    const dueDate = addDaysToDate(
      today,
      -1 - Math.floor((index * weekCount * 7) / itemCount),
    );
    if (index % ITEMS_PER_IMPORT === 0) {
      importId = createId();
      await insertImport(database, {
        id: importId,
        fileName: `Newsletter ${dueDate}.pdf`,
        mimeType: 'application/pdf',
        receivedAt: toLocalDate(dueDate).toISOString(),
        readerMode: 'rules',
        itemCount: Math.min(ITEMS_PER_IMPORT, itemCount - index),
        updatedCount: 0,
      });
    }
    const kind = pickByIndex(ITEM_KINDS, index);
    records.push({
      id: createId(),
      ...buildItemFields({
        childId: pickByIndex(childIds, index),
        title: `School item ${index + 1}`,
        kind,
        dueDate,
        amount: kind === 'money' ? { minorUnits: 1200, currency: 'GBP' } : null,
      }),
      status: 'open',
      doneAt: null,
      occurrence: null,
      isModified: false,
      importId,
      sourceSnippet: 'Please return the slip to the school office by Friday.',
      sourceKey: `${importId}:${index}`,
    });
  }
  await upsertRecords(database, records, now);
}

/** Returns the count of items that it completed. */
async function completePastItems({ database, today, now }: Transaction) {
  const { numUpdatedRows } = await database
    .updateTable('items')
    .set({ status: 'done', doneAt: now })
    .where('dueDate', '<', today)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

/**
 * Adds past items, letters, holidays and weekly series to a database that holds
 * a family. Every size has the same running series. Restart the core afterwards.
 */
export async function addSampleHistory(
  connection: SqlConnection,
  now: Date,
  { pastItemCount, overdueCount }: HistorySize,
): Promise<void> {
  const weekCount = Math.round(pastItemCount * WEEKS_PER_ITEM);
  const transactionBuilder = (await openDatabase(connection)).transaction();
  await transactionBuilder.execute(async database => {
    const transaction = {
      database,
      today: toIsoDate(now),
      now: now.toISOString(),
    };
    const childIds = (await listChildren(database)).map(child => child.id);
    await addPastHolidays(transaction, weekCount);
    await addPastSeries(transaction, childIds, weekCount);
    const occurrenceCount = await completePastItems(transaction);
    await addPastOneOffs(
      transaction,
      childIds,
      weekCount,
      pastItemCount - occurrenceCount,
    );
    await completePastItems(transaction);
    await addPastOneOffs(transaction, childIds, weekCount, overdueCount);
  });
}
