import { useEffect } from 'react';
import { WEEK_DEEP_LINK } from '../constants/deepLinks';
import { useCore } from '../hooks/useCore';
import { useShowWeek } from '../hooks/useShowWeek';
import { toIsoDate } from '../utils/dates';

/** Opens this week when the widget is tapped. A cold start already does. */
export function useWeekDeepLink(): void {
  const { links, clock } = useCore().services;
  const showWeek = useShowWeek();

  useEffect(
    () =>
      links.subscribeToDeepLinks(url => {
        if (url === WEEK_DEEP_LINK) {
          void showWeek(toIsoDate(clock.now()));
        }
      }),
    [clock, links, showWeek],
  );
}
