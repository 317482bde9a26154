import { useMemo } from 'react';
import { useAppState } from '../../../hooks/useCore';
import { filterItemsByChild } from '../../../planner/week';

/** Returns one of the store's item lists, narrowed by the child filter. */
export function useFilteredItems(listName: 'weekItems' | 'overdueItems') {
  const items = useAppState(state => state[listName]);
  const childId = useAppState(state => state.childFilterId);
  return useMemo(() => filterItemsByChild(items, childId), [items, childId]);
}
