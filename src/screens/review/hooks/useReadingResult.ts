import { useEffect, useState } from 'react';
import { useAppState } from '../../../hooks/useCore';
import type { ShareReading } from '../../../store/imports/readShare';
import type { IsoDate } from '../../../types/dates';
import type { ReadingResult } from '../../../types/reading';

/** Re-guesses the drafts when the family or the sent date changes. */
export function useReadingResult(
  { guessDrafts, initialResult }: ShareReading,
  sentDateOverride: IsoDate | null,
): ReadingResult {
  const children = useAppState(state => state.children);
  const schools = useAppState(state => state.schools);
  const [result, setResult] = useState(initialResult);
  useEffect(() => {
    let isCurrent = true;
    void guessDrafts({ children, schools, sentDateOverride }).then(
      nextResult => {
        if (isCurrent) {
          setResult(nextResult);
        }
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [children, guessDrafts, schools, sentDateOverride]);
  return result;
}
