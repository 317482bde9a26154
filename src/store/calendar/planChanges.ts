import {
  enqueueEventChanges,
  listLinkedEvents,
} from '../../database/queries/calendarEvents';
import {
  getSubscribedSeriesIds,
  listLinksFrom,
  listLinksOnDates,
  listStaleLinks,
  upsertLinks,
} from '../../database/queries/calendarLinks';
import {
  getItemsByIds,
  listItemsInRange,
} from '../../database/queries/projection';
import type { CalendarLinkRow, Database } from '../../database/schema';
import {
  getSeriesRange,
  type PlannedEvent,
  planEvents,
} from '../../planner/calendar';
import { getLastDate } from '../../planner/week';
import type { IsoDate } from '../../types/dates';
import type { Item } from '../../types/items';
import { isDeepEqual } from '../../utils/equality';
import { createId } from '../../utils/ids';
import type { CoreContext } from '../feature';

/** The last group of a UUID: 48 random bits. */
const createToken = () => createId().slice(-12);

const getItemId = (link: CalendarLinkRow) => link.itemId;

export function createLink(
  item: Item,
  eventToken: string | null,
): CalendarLinkRow {
  return {
    itemId: item.id,
    seriesId: item.seriesId,
    eventToken,
    lastDate: getLastDate(item),
    isExcluded: 0,
    isStale: 0,
  };
}

/**
 * Returns the links from `today` on, and those on the past dates that a changed
 * item left or joined. Items that share an event share its date, so every event
 * is loaded with all of its links.
 */
async function loadAffectedLinks(database: Database, today: IsoDate) {
  const staleLinks = await listStaleLinks(database);
  const changedItems = await getItemsByIds(database, staleLinks.map(getItemId));
  const pastDates = [
    ...staleLinks.map(link => link.lastDate),
    ...changedItems.map(getLastDate),
  ].filter(date => date < today);
  return [
    ...(await listLinksOnDates(database, pastDates)),
    ...(await listLinksFrom(database, today)),
  ];
}

/** Returns the items of `links`, and the subscribed series' coming occurrences. */
async function loadIncludedItems(
  database: Database,
  links: CalendarLinkRow[],
  today: IsoDate,
): Promise<Item[]> {
  const seriesIds = await getSubscribedSeriesIds(database);
  const upcomingItems =
    seriesIds.size > 0
      ? await listItemsInRange(database, getSeriesRange(today))
      : [];
  const occurrences = upcomingItems.filter(
    ({ seriesId }) => seriesId && seriesIds.has(seriesId),
  );
  const occurrenceIds = new Set(occurrences.map(({ id }) => id));
  const otherItems = await getItemsByIds(
    database,
    links.map(getItemId).filter(itemId => !occurrenceIds.has(itemId)),
  );
  const excludedIds = new Set(
    links.filter(link => link.isExcluded).map(getItemId),
  );
  return [...occurrences, ...otherItems].filter(
    ({ id }) => !excludedIds.has(id),
  );
}

/** Returns the entries of `desired` that differ from those of `stored`. */
function listChangedEntries<Value>(
  stored: Map<string, Value>,
  desired: Map<string, Value>,
) {
  return [...desired].filter(
    ([key, value]) => !isDeepEqual(value, stored.get(key)),
  );
}

/** A link that no event covers loses its token, and stays for Undo. */
function diffLinks(
  linkByItemId: Map<string, CalendarLinkRow>,
  events: PlannedEvent[],
): CalendarLinkRow[] {
  const desired = new Map<string, CalendarLinkRow>();
  for (const [itemId, link] of linkByItemId) {
    desired.set(itemId, { ...link, eventToken: null, isStale: 0 });
  }
  for (const { token, items } of events) {
    items.forEach(item => desired.set(item.id, createLink(item, token)));
  }
  return listChangedEntries(linkByItemId, desired).map(([, link]) => link);
}

/** A stored event that is not in `events` gets `null` content, to delete it. */
function diffEvents(
  contentByToken: Map<string, string | null>,
  events: PlannedEvent[],
) {
  const desired = new Map<string, string | null>();
  for (const token of contentByToken.keys()) {
    desired.set(token, null);
  }
  for (const { token, content } of events) {
    desired.set(token, JSON.stringify(content));
  }
  return listChangedEntries(contentByToken, desired).map(
    ([token, content]) => ({ token, content }),
  );
}

/**
 * Stores what the calendar should hold, with no device call. Returns the tokens
 * of the events that became pending.
 */
export function planChanges({ runQuery, store, services }: CoreContext) {
  return runQuery(async database => {
    const { today, children } = store.getState();
    const links = await loadAffectedLinks(database, today);
    const linkByItemId = new Map(links.map(link => [link.itemId, link]));
    const events = planEvents(await loadIncludedItems(database, links, today), {
      children,
      locale: services.locale,
      getToken: itemId => linkByItemId.get(itemId)?.eventToken ?? null,
      createToken,
    });

    const storedEvents = await listLinkedEvents(database, links);
    const eventChanges = diffEvents(
      new Map(storedEvents.map(({ token, content }) => [token, content])),
      events,
    );
    const changedLinks = diffLinks(linkByItemId, events);
    if (eventChanges.length > 0 || changedLinks.length > 0) {
      await database.transaction().execute(async transaction => {
        await enqueueEventChanges(transaction, eventChanges);
        await upsertLinks(transaction, changedLinks);
      });
    }
    return new Set(eventChanges.map(({ token }) => token));
  });
}
