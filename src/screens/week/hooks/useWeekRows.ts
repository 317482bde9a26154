import { useCallback, useMemo, useState } from 'react';
import { useAppState } from '../../../hooks/useCore';
import { groupItemsByDate } from '../../../planner/week';
import { listDateRows, listOverdueRows } from '../../../planner/weekRows';
import { useFilteredItems } from './useFilteredItems';

/** `rows` is empty when nothing is overdue and the week has no items. */
export function useWeekRows() {
  const weekStart = useAppState(state => state.weekStart);
  const weekItems = useFilteredItems('weekItems');
  const overdueItems = useFilteredItems('overdueItems');
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const isEmpty = weekItems.length === 0 && overdueItems.length === 0;

  const sections = useMemo(
    () => groupItemsByDate(weekItems, weekStart),
    [weekItems, weekStart],
  );
  const overdueRows = useMemo(
    () => listOverdueRows(overdueItems, expandedKeys),
    [overdueItems, expandedKeys],
  );
  const rows = useMemo(
    () => (isEmpty ? [] : overdueRows.concat(listDateRows(sections))),
    [isEmpty, overdueRows, sections],
  );

  const toggleExpanded = useCallback((toggledKey: string) => {
    setExpandedKeys(keys =>
      keys.includes(toggledKey)
        ? keys.filter(key => key !== toggledKey)
        : [...keys, toggledKey],
    );
  }, []);

  return { rows, sections, toggleExpanded };
}
