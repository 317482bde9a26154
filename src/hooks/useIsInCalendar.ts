import { useCallback } from 'react';
import type { Item } from '../types/items';
import { useAsyncValue } from './useAsyncValue';
import { useAppState, useCore } from './useCore';

export function useIsInCalendar({ id }: Pick<Item, 'id'>): boolean {
  const { calendar } = useCore();
  const result = useAsyncValue(
    useCallback(() => calendar.hasItem(id), [calendar, id]),
    useAppState(state => state.calendar.revision),
  );
  return result.status === 'loaded' && result.value;
}
