import { useAppState } from '../../../hooks/useCore';
import type { ItemTemplate } from '../../../types/items';

export function useItemPeople({ childId, assigneeId }: ItemTemplate) {
  return {
    child: useAppState(state =>
      state.children.find(({ id }) => id === childId),
    ),
    assignee: useAppState(state =>
      state.adults.find(({ id }) => id === assigneeId),
    ),
  };
}
