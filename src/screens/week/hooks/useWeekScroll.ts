import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';
import { useAppState } from '../../../hooks/useCore';
import type { WeekRow } from '../../../planner/weekRows';
import type { IsoDate } from '../../../types/dates';

const RETRY_DELAY_MS = 80;

/** Scrolls the list to a date, and to the top when the week changes. */
export function useWeekScroll(rows: readonly WeekRow[]) {
  const listRef = useRef<FlatList<WeekRow>>(null);
  const retryTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const weekStart = useAppState(state => state.weekStart);
  const cancelRetry = useCallback(() => clearTimeout(retryTimer.current), []);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [weekStart]);
  // A pending retry holds an index that is only valid for these rows.
  useEffect(() => cancelRetry, [cancelRetry, rows]);

  function scrollToDate(date: IsoDate) {
    cancelRetry();
    const index = rows.findIndex(
      row => row.type === 'dateHeader' && row.date === date,
    );
    listRef.current?.scrollToIndex({ index });
  }

  /** Row heights vary, so the list must render its way to an unmeasured row. */
  function retryScroll({ index }: { index: number }) {
    listRef.current?.scrollToEnd({ animated: false });
    retryTimer.current = setTimeout(
      () => listRef.current?.scrollToIndex({ index }),
      RETRY_DELAY_MS,
    );
  }

  return {
    scrollToDate,
    listProps: {
      ref: listRef,
      onScrollToIndexFailed: retryScroll,
      onScrollBeginDrag: cancelRetry,
    },
  };
}
