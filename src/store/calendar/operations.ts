import {
  countItemsInCalendar,
  excludeLinks,
  includeLinks,
  listLinksOnDates,
  setSeriesSubscribed,
} from '../../database/queries/calendarLinks';
import { getLastDate } from '../../planner/week';
import type { Item } from '../../types/items';
import type { CoreContext } from '../feature';
import { createLink } from './planChanges';
import {
  reconcileCalendar,
  verifyLinks,
  verifyRecentLinks,
} from './reconcileCalendar';

/** Ignores a one-off item. */
async function setSubscribed(
  { database, store }: CoreContext,
  { seriesId }: Item,
  isSubscribed: boolean,
) {
  if (seriesId === null) {
    return;
  }
  const { today } = store.getState();
  await database
    .transaction()
    .execute(transaction =>
      setSeriesSubscribed(transaction, seriesId, isSubscribed, today),
    );
}

export async function addItems(context: CoreContext, items: Item[]) {
  const { database } = context;
  const itemIds = items.map(({ id }) => id);
  // By date, because an item can join a sibling's event that the user deleted.
  const links = await listLinksOnDates(database, items.map(getLastDate));
  await verifyLinks(context, links);
  const previousCount = await countItemsInCalendar(database, itemIds);

  await includeLinks(
    database,
    items.map(item => createLink(item, null)),
  );
  await reconcileCalendar(context);

  const count = await countItemsInCalendar(database, itemIds);
  if (count < new Set(itemIds).size) {
    throw new Error(`Only ${count} of ${items.length} items have an event`);
  }
  return count - previousCount;
}

export async function addItemsWithSeries(context: CoreContext, items: Item[]) {
  await verifyRecentLinks(context);
  for (const item of items) {
    await setSubscribed(context, item, true);
  }
  await addItems(context, items);
}

export async function removeItem(context: CoreContext, item: Item) {
  await excludeLinks(context.database, 'itemId', item.id);
  await reconcileCalendar(context);
}

export async function removeSeries(context: CoreContext, item: Item) {
  await setSubscribed(context, item, false);
  await removeItem(context, item);
}
