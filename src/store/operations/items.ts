import { copyCalendarLinks } from '../../database/queries/calendarLinks';
import { listUpcomingOccurrences } from '../../database/queries/itemRecords';
import { listActiveSeries } from '../../database/queries/series';
import { createChange, type UpdatePlan } from '../../planner/changes/changeSet';
import { omitCoveredRecurrences } from '../../planner/changes/coveredRecurrences';
import {
  NO_SOURCE,
  planCopies,
  planCreation,
  type CreationPlan,
} from '../../planner/changes/creation';
import {
  planFutureDeletion,
  planSeriesEnd,
} from '../../planner/changes/deletion';
import {
  deleteRecord,
  editRecord,
  moveRecord,
  setRecordDone,
} from '../../planner/changes/recordEdits';
import {
  planConversionToSeries,
  planFutureUpdate,
} from '../../planner/changes/seriesUpdate';
import {
  dateSchema,
  itemFieldsSchema,
  recurrenceSchema,
} from '../../planner/validation';
import type { IsoDate } from '../../types/dates';
import type { ItemFields, Recurrence } from '../../types/items';
import type { ChangeSet, ItemRecord, ItemSource } from '../../types/records';
import { createId } from '../../utils/ids';
import type { ItemUpdate, SeriesScope } from '../commandTypes';
import { parseChanges, parseInput } from '../parseInput';
import { applyChangeSet } from './changeSets';
import {
  loadPlanContext,
  loadRecord,
  loadRecords,
  loadSeries,
  loadSeriesTail,
} from './planInputs';
import type { Transaction } from './transaction';

const recurrencesSchema = recurrenceSchema.array();

/** Ignores ids that do not exist. */
async function changeRecords(
  transaction: Transaction,
  itemIds: string[],
  changeRecord: (record: ItemRecord) => ItemRecord | null,
): Promise<ChangeSet> {
  const records = await loadRecords(transaction, itemIds);
  const items = records.map(record =>
    createChange(record, changeRecord(record)),
  );
  const changeSet = { items, series: [] };
  await applyChangeSet(transaction, changeSet);
  return changeSet;
}

export async function createItem(
  transaction: Transaction,
  fields: ItemFields,
  recurrences: Recurrence[] = [],
  source: ItemSource = NO_SOURCE,
): Promise<CreationPlan> {
  const plan = planCreation(
    parseInput(itemFieldsSchema, fields),
    parseInput(recurrencesSchema, recurrences),
    source,
    await loadPlanContext(transaction),
  );
  await applyChangeSet(transaction, plan);
  return plan;
}

async function planUpdate(
  transaction: Transaction,
  record: ItemRecord,
  update: ItemUpdate,
): Promise<UpdatePlan> {
  const changes = parseChanges<ItemFields>(
    itemFieldsSchema,
    record,
    update.changes,
  );
  const recurrences =
    update.recurrences &&
    omitCoveredRecurrences(
      parseInput(recurrencesSchema, update.recurrences),
      { ...record, ...changes },
      await listActiveSeries(transaction.database),
    );
  const context = await loadPlanContext(transaction);
  if (record.occurrence && (update.scope === 'future' || recurrences)) {
    const tail = await loadSeriesTail(
      transaction,
      record,
      record.occurrence.seriesId,
    );
    return planFutureUpdate(tail, changes, recurrences, context);
  }
  if (recurrences?.length) {
    return planConversionToSeries(record, { changes, recurrences }, context);
  }
  const items = [createChange(record, editRecord(record, changes))];
  return { items, series: [], itemId: record.id };
}

export async function updateItem(
  transaction: Transaction,
  itemId: string,
  update: ItemUpdate,
): Promise<UpdatePlan> {
  const record = await loadRecord(transaction, itemId);
  const plan = await planUpdate(transaction, record, update);
  await applyChangeSet(transaction, plan);
  await copyCalendarLinks(
    transaction.database,
    { itemId, seriesId: record.occurrence?.seriesId },
    { itemId: plan.itemId, seriesIds: plan.series.map(({ id }) => id) },
  );
  return plan;
}

export function setItemsDone(
  transaction: Transaction,
  itemIds: string[],
  isDone: boolean,
): Promise<ChangeSet> {
  return changeRecords(transaction, itemIds, record =>
    setRecordDone(record, isDone, transaction.now),
  );
}

export async function moveItems(
  transaction: Transaction,
  itemIds: string[],
  dueDate: IsoDate,
): Promise<ChangeSet> {
  const validDate = parseInput(dateSchema, dueDate, 'dueDate');
  return changeRecords(transaction, itemIds, record =>
    moveRecord(record, validDate),
  );
}

export async function deleteItem(
  transaction: Transaction,
  itemId: string,
  scope: SeriesScope,
): Promise<ChangeSet> {
  const [record] = await loadRecords(transaction, [itemId]);
  if (!record?.occurrence || scope === 'occurrence') {
    return changeRecords(transaction, [itemId], deleteRecord);
  }
  const changeSet = planFutureDeletion(
    await loadSeriesTail(transaction, record, record.occurrence.seriesId),
  );
  await applyChangeSet(transaction, changeSet);
  return changeSet;
}

export async function copyItem(
  transaction: Transaction,
  itemId: string,
  childIds: string[],
): Promise<ChangeSet> {
  const record = await loadRecord(transaction, itemId);
  const changeSet = planCopies(record, childIds, createId);
  await applyChangeSet(transaction, changeSet);
  return changeSet;
}

export async function stopSeries(
  transaction: Transaction,
  seriesId: string,
): Promise<ChangeSet> {
  const { database, today } = transaction;
  const upcomingRecords = await listUpcomingOccurrences(database, today);
  const changeSet = planSeriesEnd(
    await loadSeries(transaction, seriesId),
    today,
    upcomingRecords.filter(record => record.occurrence?.seriesId === seriesId),
  );
  await applyChangeSet(transaction, changeSet);
  return changeSet;
}
