import type { StoreApi } from 'zustand/vanilla';
import { loadProjection } from '../../database/queries/projection';
import { getWeekStart } from '../../utils/dates';
import type { CommandQueue } from '../commandQueue';
import type { WeekCommands } from '../commandTypes';
import { loadWeekState } from '../loadState';
import type { AppState } from '../state';

export function createWeekCommands(
  queue: CommandQueue,
  store: StoreApi<AppState>,
): WeekCommands {
  function changeView(
    changes: Partial<Pick<AppState, 'weekStart' | 'childFilterId'>>,
  ): Promise<void> {
    return queue.runQuery(async database => {
      const projection = await loadProjection(database);
      const state = store.getState();
      store.setState(
        await loadWeekState(
          database,
          state,
          { ...state, ...changes },
          projection,
        ),
      );
    });
  }

  return {
    showWeek: date => changeView({ weekStart: getWeekStart(date) }),
    setChildFilter: childFilterId => changeView({ childFilterId }),
  };
}
