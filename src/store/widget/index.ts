import { listItemsInRange } from '../../database/queries/projection';
import { listOpenItemsAfter } from '../../database/queries/widget';
import type { Database } from '../../database/schema';
import {
  getWidgetRange,
  planWidgetSnapshot,
  WIDGET_ROW_COUNT,
  type WidgetInput,
} from '../../planner/widget';
import { isOpen } from '../../planner/week';
import type { WidgetSnapshot } from '../../services/widget';
import { isDeepEqual } from '../../utils/equality';
import type { CoreContext, Feature } from '../feature';
import type { AppState } from '../state';

async function loadWidgetInput(
  database: Database,
  { today, children, overdueItems }: AppState,
): Promise<WidgetInput> {
  const range = getWidgetRange(today);
  const upcomingItems = (await listItemsInRange(database, range)).filter(
    isOpen,
  );
  const later = await listOpenItemsAfter(
    database,
    range.endDate,
    WIDGET_ROW_COUNT,
  );
  const items = [
    ...overdueItems.slice(0, WIDGET_ROW_COUNT),
    ...upcomingItems,
    ...later.items,
  ];
  const totalCount =
    overdueItems.length + upcomingItems.length + later.totalCount;
  return { today, children, items, omittedCount: totalCount - items.length };
}

export function createWidgetFeature({
  runQuery,
  services,
  store,
}: CoreContext): Feature<null> {
  let publishedSnapshot: WidgetSnapshot | null = null;

  return {
    commands: null,
    async reconcile() {
      const snapshot = planWidgetSnapshot(
        await runQuery(database => loadWidgetInput(database, store.getState())),
      );
      if (!isDeepEqual(snapshot, publishedSnapshot)) {
        await services.widget.publishSnapshot(snapshot);
        publishedSnapshot = snapshot;
      }
    },
  };
}
