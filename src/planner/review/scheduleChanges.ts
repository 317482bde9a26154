import { MAX_NOTES_LENGTH } from '../../constants/limits';
import type { Item, ItemFields } from '../../types/items';
import type {
  DraftFields,
  ReviewDraft,
  ScheduleUpdate,
} from '../../types/review';
import { addDaysToDate, countDaysBetween } from '../../utils/dates';
import { isDeepEqual } from '../../utils/equality';
import { shiftEndDate } from '../changes/recordEdits';
import {
  findDependents,
  findTargets,
  includesDate,
  isCancellation,
} from './affectedItems';
import { hasSameDates } from './duplicates';

/** An update that changes none of these is not offered. */
const COMPARED_FIELDS = [
  'dueDate',
  'endDate',
  'dueTime',
  'amount',
  'notes',
] as const;

/** Returns the user's corrections, and the notes of both letters. */
function getDetailChanges(
  draft: ReviewDraft,
  target: Item,
  { title, kind, amount }: Partial<DraftFields>,
): Partial<ItemFields> {
  const hasNewNotes = !target.notes?.includes(draft.notes ?? '');
  const notes = [target.notes, hasNewNotes && draft.notes].filter(Boolean);
  return {
    title: title ?? target.title,
    kind: kind ?? target.kind,
    amount: amount === undefined ? draft.amount ?? target.amount : amount,
    dueTime: draft.dueTime ?? target.dueTime,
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
  if (!dueDate) {
    return [];
  }
  const changes = {
    ...getDetailChanges(draft, target, editedFields),
    dueDate,
    endDate: draft.endDate ?? shiftEndDate(target, dueDate),
  };
  if (
    COMPARED_FIELDS.every(field => isDeepEqual(changes[field], target[field]))
  ) {
    return [];
  }
  const dayCount = countDaysBetween(target.dueDate, dueDate);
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
  return [{ item: target, changes }, ...dependentUpdates];
}

/** Applies to `target` and all later occurrences. The series keeps its end date. */
function planSeriesUpdate(
  draft: ReviewDraft,
  target: Item,
  editedFields: Partial<DraftFields>,
): ScheduleUpdate[] {
  const { dueDate } = draft;
  const { recurrence } = target;
  if (!dueDate || !recurrence) {
    return [];
  }
  const keepsDates = draft.recurrences.every(({ rule }) =>
    hasSameDates({ recurrence, nextDate: target.dueDate }, rule, dueDate),
  );
  const details = getDetailChanges(draft, target, editedFields);
  const changes = keepsDates ? details : { ...details, dueDate };
  const recurrences = draft.recurrences.map(next => ({
    ...next,
    endDate: next.endDate ?? recurrence.endDate,
  }));
  return [{ item: target, changes, recurrences }];
}

/** Returns the updates for a letter that says an item has moved or is cancelled. */
export function planAnnouncedUpdates(
  draft: ReviewDraft,
  openItems: Item[],
  editedFields: Partial<DraftFields>,
): ScheduleUpdate[] {
  if (!draft.scheduleChange || draft.recurrences.length > 0) {
    return [];
  }
  const targets = findTargets(draft, openItems);
  const updates = targets.flatMap(target => {
    const dependents =
      target.kind === 'event' ? findDependents(target, openItems) : [];
    if (isCancellation(draft)) {
      return [target, ...dependents].map(item => ({ item, changes: null }));
    }
    // One amount or time cannot be that of several items, so only their date moves.
    const isOneOfSeveral = targets.some(
      other => other !== target && other.childId === target.childId,
    );
    return isOneOfSeveral
      ? planMove(
          { ...draft, amount: null, dueTime: null },
          target,
          dependents,
          {},
        )
      : planMove(draft, target, dependents, editedFields);
  });
  return [...new Map(updates.map(update => [update.item.id, update])).values()];
}

/** Returns the update that gives `target`, or its series, the values of `draft`. */
export function planRevision(
  draft: ReviewDraft,
  target: Item,
  editedFields: Partial<DraftFields>,
): ScheduleUpdate[] {
  return draft.recurrences.length > 0
    ? planSeriesUpdate(draft, target, editedFields)
    : planMove(draft, target, [], editedFields);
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
