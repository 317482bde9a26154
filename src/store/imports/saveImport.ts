import {
  findImport,
  insertImport,
  loadComparisonData,
} from '../../database/queries/imports';
import { getItemsByIds } from '../../database/queries/projection';
import {
  buildEntries,
  createComparisonQuery,
} from '../../planner/review/entries';
import {
  planSave,
  type SavePlan,
  summarizeEntries,
} from '../../planner/review/savePlan';
import { planHolidayChanges } from '../../planner/review/schools';
import type { IsoDate } from '../../types/dates';
import type { Holiday } from '../../types/family';
import type { ImportRecord } from '../../types/imports';
import type { Change } from '../../types/records';
import type { Review } from '../../types/review';
import { ValidationError } from '../errors';
import {
  addHoliday,
  deleteHoliday,
  updateHoliday,
} from '../operations/holidays';
import { createItem, deleteItem, updateItem } from '../operations/items';
import type { Transaction } from '../operations/transaction';
import type { AppState } from '../state';

export type ImportDetails = Omit<ImportRecord, 'itemCount' | 'updatedCount'>;

export interface SaveSummary {
  createdCount: number;
  /** The due dates of the created and updated items, in order. */
  dueDates: IsoDate[];
}

async function applyHolidayChanges(
  transaction: Transaction,
  changes: Change<Holiday>[],
): Promise<void> {
  for (const { id, after } of changes) {
    if (after) {
      await updateHoliday(transaction, id, after);
    } else {
      await deleteHoliday(transaction, id);
    }
  }
}

/** Returns the ids of the created and updated items. */
async function applySavePlan(
  transaction: Transaction,
  importId: string,
  { updates, holidays, creations }: SavePlan,
): Promise<string[]> {
  const itemIds: string[] = [];
  // A holiday can withdraw an occurrence, so updates precede holidays.
  for (const { item, changes, recurrences } of updates) {
    if (changes) {
      const { itemId } = await updateItem(transaction, item.id, {
        changes,
        recurrences,
        scope: recurrences ? 'future' : 'occurrence',
      });
      itemIds.push(itemId);
    } else {
      await deleteItem(transaction, item.id, 'occurrence');
    }
  }
  for (const holiday of holidays) {
    await addHoliday(transaction, holiday);
  }
  for (const { fields, recurrences, ...source } of creations) {
    const plan = await createItem(transaction, fields, recurrences, {
      ...source,
      importId,
    });
    itemIds.push(...plan.itemIds);
  }
  return itemIds;
}

/** Compares `review` with the current list and saves it, unless already saved. */
export async function saveImport(
  transaction: Transaction,
  state: AppState,
  details: ImportDetails,
  review: Review,
): Promise<SaveSummary | null> {
  const { database, today } = transaction;
  if (await findImport(database, details.id)) {
    return null;
  }
  const query = createComparisonQuery(review);
  const comparisonData = await loadComparisonData(database, query, today);
  const context = { ...state, ...comparisonData, today };
  const entries = buildEntries(review, context);
  const invalidField =
    summarizeEntries(entries).invalidEntries[0]?.invalidFields[0];
  if (invalidField) {
    throw new ValidationError(invalidField, 'required');
  }

  const plan = planSave(entries, review.letterHash);
  const createdCount = plan.creations.length;
  await insertImport(database, {
    ...details,
    itemCount: createdCount,
    updatedCount: plan.updates.length,
  });
  await applyHolidayChanges(
    transaction,
    planHolidayChanges(plan.updates, context),
  );
  const itemIds = await applySavePlan(transaction, details.id, plan);
  const items = await getItemsByIds(database, itemIds);
  return { createdCount, dueDates: items.map(item => item.dueDate) };
}
