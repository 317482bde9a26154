import { MAX_NOTES_LENGTH } from '../../constants/limits';
import type { Item, ItemFields } from '../../types/items';
import type {
  DraftFields,
  ReviewDraft,
  ScheduleUpdate,
} from '../../types/review';
import { addDaysToDate, countDaysBetween } from '../../utils/dates';
import { isOpen } from '../week';
import {
  findDependents,
  findTargets,
  includesDate,
  isCancellation,
} from './affectedItems';
import { shiftEndDate } from './edits';

/** Returns the user's corrections, and the notes of both letters. */
function getDetailChanges(
  draft: ReviewDraft,
  target: Item,
  { title, kind, amount }: Partial<DraftFields>,
): Partial<ItemFields> {
  const notes = [...new Set([target.notes, draft.notes])].filter(Boolean);
  return {
    title: title ?? target.title,
    kind: kind ?? target.kind,
    amount: amount === undefined ? draft.amount ?? target.amount : amount,
    notes: notes.join('\n').slice(0, MAX_NOTES_LENGTH) || null,
  };
}

/** Items due during the event move with it. Earlier deadlines stay. */
function planMove(
  draft: ReviewDraft,
  target: Item,
  dependents: Item[],
  editedFields: Partial<DraftFields>,
): ScheduleUpdate[] {
  const { dueDate } = draft;
  const dueTime = draft.dueTime ?? target.dueTime;
  if (!dueDate || (dueDate === target.dueDate && dueTime === target.dueTime)) {
    return [];
  }
  const dayCount = countDaysBetween(target.dueDate, dueDate);
  const endDate = draft.endDate ?? shiftEndDate(target, dueDate);
  const details = getDetailChanges(draft, target, editedFields);
  const dependentUpdates = dependents
    .filter(item => dayCount !== 0 && includesDate(target, item.dueDate))
    .map(item => {
      const date = addDaysToDate(item.dueDate, dayCount);
      return {
        item,
        changes: {
          dueDate: date,
          endDate: shiftEndDate(item, date),
          dueTime: item.dueTime,
        },
      };
    });
  return [
    { item: target, changes: { ...details, dueDate, endDate, dueTime } },
    ...dependentUpdates,
  ];
}

/**
 * Returns the updates to open items that `draft` announces. A draft with no
 * children is matched against every child's items.
 */
export function planScheduleUpdates(
  draft: ReviewDraft,
  items: readonly Item[],
  editedFields: Partial<DraftFields>,
): ScheduleUpdate[] {
  if (!draft.scheduleChange || draft.recurrences.length > 0) {
    return [];
  }
  const openItems = items.filter(
    item =>
      isOpen(item) &&
      (draft.childIds.length === 0 || draft.childIds.includes(item.childId)),
  );
  const updates = findTargets(draft, openItems).flatMap(target => {
    const dependents =
      target.kind === 'event' ? findDependents(target, openItems) : [];
    return isCancellation(draft)
      ? [target, ...dependents].map(item => ({ item, changes: null }))
      : planMove(draft, target, dependents, editedFields);
  });
  return [...new Map(updates.map(update => [update.item.id, update])).values()];
}

/** Returns `items` as they will be after `updates`. */
export function applyScheduleUpdates(
  items: readonly Item[],
  updates: readonly ScheduleUpdate[],
): Item[] {
  const changesById = new Map(
    updates.map(({ item, changes }) => [item.id, changes]),
  );
  return items.flatMap(item => {
    const changes = changesById.get(item.id);
    if (changes === undefined) {
      return item;
    }
    return changes ? { ...item, ...changes } : [];
  });
}
