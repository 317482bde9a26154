import { getItemsByIds } from '../../database/queries/projection';
import type { ChangeSet } from '../../types/records';
import type { CommandOptions, CommandQueue } from '../commandQueue';
import type { ItemCommands, Undoable } from '../commandTypes';
import { undoChangeSet } from '../operations/changeSets';
import * as operations from '../operations/items';
import type { Transaction } from '../operations/transaction';

export function createItemCommands({
  runCommand,
  runQuery,
}: CommandQueue): ItemCommands {
  function createUndo(
    changeSet: ChangeSet,
    options?: CommandOptions,
  ): Undoable['undo'] {
    return () =>
      runCommand(transaction => undoChangeSet(transaction, changeSet), options);
  }

  async function runUndoable(
    operation: (transaction: Transaction) => Promise<ChangeSet>,
    options?: CommandOptions,
  ): Promise<Undoable> {
    return { undo: createUndo(await runCommand(operation, options), options) };
  }

  return {
    getItem: itemId =>
      runQuery(async database => {
        const [item] = await getItemsByIds(database, [itemId]);
        return item ?? null;
      }),
    createItem: (fields, recurrences) =>
      runCommand(async transaction => {
        const plan = await operations.createItem(
          transaction,
          fields,
          recurrences,
        );
        const items = await getItemsByIds(transaction.database, plan.itemIds);
        return { items, undo: createUndo(plan) };
      }),
    updateItem: (itemId, update) =>
      runCommand(async transaction => {
        const plan = await operations.updateItem(transaction, itemId, update);
        return { itemId: plan.itemId, undo: createUndo(plan) };
      }),
    setItemsDone: (itemIds, isDone) =>
      runUndoable(
        transaction => operations.setItemsDone(transaction, itemIds, isDone),
        {
          isAllowedWhenReadOnly: true,
        },
      ),
    moveItems: (itemIds, dueDate) =>
      runUndoable(transaction =>
        operations.moveItems(transaction, itemIds, dueDate),
      ),
    copyItem: (itemId, childIds) =>
      runUndoable(transaction =>
        operations.copyItem(transaction, itemId, childIds),
      ),
    deleteItem: (itemId, scope) =>
      runUndoable(transaction =>
        operations.deleteItem(transaction, itemId, scope),
      ),
    stopSeries: seriesId =>
      runUndoable(transaction => operations.stopSeries(transaction, seriesId)),
  };
}
