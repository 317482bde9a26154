import type { IsoDate } from '../types/dates';
import type { Item } from '../types/items';
import { isOpen } from './week';

interface ItemActionContext {
  today: IsoDate;
  hasSibling: boolean;
  isInCalendar: boolean;
}

export type ItemActionName = ReturnType<typeof listItemActions>[number];

/** Returns the actions that apply to `item`, in display order. */
export function listItemActions(item: Item, context: ItemActionContext) {
  const actions = [
    isOpen(item) ? 'complete' : 'reopen',
    isOpen(item) && item.dueDate === context.today && 'moveToTomorrow',
    isOpen(item) && 'reschedule',
    isOpen(item) && item.seriesId !== null && 'skip',
    'edit',
    'assign',
    context.isInCalendar ? 'removeFromCalendar' : 'addToCalendar',
    'send',
    context.hasSibling && 'copy',
    'delete',
  ] as const;
  return actions.filter(action => action !== false);
}

export function isAllowedWhenReadOnly(action: ItemActionName): boolean {
  return action === 'complete' || action === 'reopen' || action === 'send';
}
