import { sql } from 'kysely';
import type { IsoDate } from '../../types/dates';
import { executeInChunks } from '../chunks';
import type { CalendarLinkRow, Database } from '../schema';

function selectLinks(database: Database) {
  return database.selectFrom('calendarLinks').selectAll();
}

export function listStaleLinks(database: Database) {
  // A literal lets SQLite match the partial index when it prepares the query.
  return selectLinks(database).where('isStale', '=', sql.lit(1)).execute();
}

export function listLinksFrom(database: Database, date: IsoDate) {
  return selectLinks(database).where('lastDate', '>=', date).execute();
}

export function listLinksOnDates(database: Database, dates: IsoDate[]) {
  return executeInChunks([...new Set(dates)], chunk =>
    selectLinks(database).where('lastDate', 'in', chunk),
  );
}

export async function upsertLinks(
  database: Database,
  links: CalendarLinkRow[],
): Promise<void> {
  await executeInChunks(links, chunk =>
    database.replaceInto('calendarLinks').values(chunk),
  );
}

/** Returns how many of `itemIds` have an event on the device. */
export async function countItemsInCalendar(
  database: Database,
  itemIds: string[],
): Promise<number> {
  const rows = await executeInChunks(itemIds, chunk =>
    database
      .selectFrom('calendarLinks')
      .innerJoin('calendarEvents', 'token', 'eventToken')
      .select('itemId')
      .where('itemId', 'in', chunk)
      .where('isExcluded', '=', 0)
      .where('deviceEventId', 'is not', null),
  );
  return rows.length;
}

/** Inserts `links` as stale. An existing link keeps its event. */
export async function includeLinks(
  database: Database,
  links: CalendarLinkRow[],
): Promise<void> {
  const included = { isExcluded: 0, isStale: 1 } as const;
  await executeInChunks(links, chunk =>
    database
      .insertInto('calendarLinks')
      .values(chunk.map(link => ({ ...link, ...included })))
      .onConflict(conflict => conflict.column('itemId').doUpdateSet(included)),
  );
}

/** Excludes the items whose `column` equals `value` from the calendar. */
export async function excludeLinks(
  database: Database,
  column: 'itemId' | 'eventToken',
  value: string,
): Promise<void> {
  await database
    .updateTable('calendarLinks')
    .set({ isExcluded: 1, isStale: 1 })
    .where(column, '=', value)
    .execute();
}

export async function getSubscribedSeriesIds(
  database: Database,
): Promise<Set<string>> {
  const rows = await database
    .selectFrom('calendarSeries')
    .selectAll()
    .execute();
  return new Set(rows.map(({ seriesId }) => seriesId));
}

/** Also includes or excludes the series' existing links from `today` on. */
export async function setSeriesSubscribed(
  database: Database,
  seriesId: string,
  isSubscribed: boolean,
  today: IsoDate,
): Promise<void> {
  const subscriptionChange = isSubscribed
    ? database.replaceInto('calendarSeries').values({ seriesId })
    : database.deleteFrom('calendarSeries').where('seriesId', '=', seriesId);
  await subscriptionChange.execute();
  await database
    .updateTable('calendarLinks')
    .set({ isExcluded: isSubscribed ? 0 : 1 })
    .where('lastDate', '>=', today)
    .where('seriesId', '=', seriesId)
    .execute();
}

/**
 * Keeps an item in the calendar when an edit gives it a new id or new series.
 * The old link stays, so that Undo restores its event.
 */
export async function copyCalendarLinks(
  database: Database,
  source: { itemId: string; seriesId: string | undefined },
  target: { itemId: string; seriesIds: string[] },
): Promise<void> {
  const link = await selectLinks(database)
    .where('itemId', '=', source.itemId)
    .executeTakeFirst();
  if (link && target.itemId !== source.itemId) {
    await database
      .insertInto('calendarLinks')
      .orIgnore()
      .values({ ...link, itemId: target.itemId, isStale: 1 })
      .execute();
  }

  const subscribedIds = await getSubscribedSeriesIds(database);
  if (source.seriesId && subscribedIds.has(source.seriesId)) {
    await executeInChunks(target.seriesIds, chunk =>
      database
        .replaceInto('calendarSeries')
        .values(chunk.map(seriesId => ({ seriesId }))),
    );
  }
}
