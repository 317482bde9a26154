import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';
import { useAppState, useToday } from '../../../hooks/useCore';
import type { WeekRow } from '../../../planner/weekRows';
import type { IsoDate } from '../../../types/dates';

const RETRY_DELAY_MS = 80;

/** Scrolls the list to a date, and to the top when the week or `today` changes. */
export function useWeekScroll(rows: readonly WeekRow[]) {
  const listRef = useRef<FlatList<WeekRow>>(null);
  const latestRows = useRef(rows);
  const retryTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const weekStart = useAppState(state => state.weekStart);
  const today = useToday();
  const cancelRetry = useCallback(() => clearTimeout(retryTimer.current), []);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [today, weekStart]);
  useEffect(() => {
    latestRows.current = rows;
    // A pending retry holds an index that is only valid for these rows.
    return cancelRetry;
  }, [cancelRetry, rows]);

  const scrollToDate = useCallback(
    (date: IsoDate) => {
      cancelRetry();
      const index = latestRows.current.findIndex(
        row => row.type === 'dateHeader' && row.date === date,
      );
      if (index >= 0) {
        listRef.current?.scrollToIndex({ index });
      }
    },
    [cancelRetry],
  );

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
