import { findOccurrence } from '../../planner/recurrence/occurrences';
import {
  projectFirstRecord,
  projectRecords,
  toSortedItems,
  type ResolvedRecords,
} from '../../planner/recurrence/projection';
import {
  getEarliestPeriodStart,
  parseOccurrenceId,
} from '../../planner/recurrence/periods';
import type { DateRange, IsoDate } from '../../types/dates';
import type { Holiday } from '../../types/family';
import type { Item } from '../../types/items';
import type { ItemRecord, Series } from '../../types/records';
import { indexById } from '../../utils/collections';
import { MIN_DATE } from '../../utils/dateOrder';
import type { Database } from '../schema';
import { listHolidays } from './family';
import {
  getStoredOccurrenceIds,
  listRecordsByIds,
  listRecordsWhere,
} from './itemRecords';
import { listActiveSeries, listSeriesByIds } from './series';

/**
 * The inputs from which occurrences with no row are computed. Queries in one
 * transaction can share a single instance.
 */
export interface Projection {
  activeSeries: Series[];
  holidays: Holiday[];
  storedIds: ReadonlySet<string>;
}

export async function loadProjection(database: Database): Promise<Projection> {
  const activeSeries = await listActiveSeries(database);
  const fromDate = getEarliestPeriodStart(activeSeries);
  return {
    activeSeries,
    holidays: await listHolidays(database, fromDate),
    storedIds: await getStoredOccurrenceIds(
      database,
      activeSeries.map(series => series.id),
      fromDate,
    ),
  };
}

async function toItems(
  database: Database,
  records: ResolvedRecords,
  loadedSeries: Series[] = [],
): Promise<Item[]> {
  const loadedIds = new Set(loadedSeries.map(series => series.id));
  const otherSeries = await listSeriesByIds(
    database,
    [...records.stored, ...records.projected]
      .flatMap(record => record.occurrence?.seriesId ?? [])
      .filter(seriesId => !loadedIds.has(seriesId)),
  );
  return toSortedItems(records, [...loadedSeries, ...otherSeries]);
}

async function addProjectedItems(
  database: Database,
  stored: ItemRecord[],
  range: DateRange,
  projection: Projection | undefined,
): Promise<Item[]> {
  const { activeSeries, holidays, storedIds } =
    projection ?? (await loadProjection(database));
  const projected = activeSeries.flatMap(series =>
    projectRecords(series, holidays, storedIds, range),
  );
  return toItems(database, { stored, projected }, activeSeries);
}

/** Returns the open, done and projected items that overlap `range`, by date. */
export async function listItemsInRange(
  database: Database,
  range: DateRange,
  projection?: Projection,
): Promise<Item[]> {
  const { startDate, endDate } = range;
  // Two queries, so that each one uses its own index.
  const startingInRange = await listRecordsWhere(database, eb =>
    eb('status', 'in', ['open', 'done']).and(
      eb.between('dueDate', startDate, endDate),
    ),
  );
  const startingEarlier = await listRecordsWhere(database, eb =>
    eb('endDate', '>=', startDate).and('dueDate', '<', startDate),
  );
  return addProjectedItems(
    database,
    [...startingInRange, ...startingEarlier],
    range,
    projection,
  );
}

/** Returns the open and projected items due up to `endDate`, overdue included. */
export async function listOpenItems(
  database: Database,
  endDate: IsoDate,
  projection?: Projection,
): Promise<Item[]> {
  const records = await listRecordsWhere(database, eb =>
    eb('status', '=', 'open').and('dueDate', '<=', endDate),
  );
  const range = { startDate: MIN_DATE, endDate };
  return addProjectedItems(database, records, range, projection);
}

/** Returns the first open or projected item due on or after `startDate`. */
export async function findNextOpenItem(
  database: Database,
  startDate: IsoDate,
  childId: string | null,
  { activeSeries, holidays, storedIds }: Projection,
): Promise<Item | null> {
  const stored = await listRecordsWhere(database, eb => {
    const isMatch = eb.and({ status: 'open', childId: childId ?? undefined });
    const firstDate = eb
      .selectFrom('items')
      .select('dueDate')
      .where(isMatch.and('dueDate', '>=', startDate))
      .orderBy('dueDate')
      .limit(1);
    return isMatch.and('dueDate', '=', firstDate);
  });
  const projected = activeSeries.flatMap(
    series =>
      projectFirstRecord(series, holidays, storedIds, startDate, childId) ?? [],
  );
  const items = await toItems(database, { stored, projected }, activeSeries);
  return items[0] ?? null;
}

/** Returns stored and projected records, including deleted occurrences. */
export async function resolveRecords(
  database: Database,
  itemIds: readonly string[],
): Promise<ResolvedRecords> {
  const uniqueIds = [...new Set(itemIds)];
  const stored = await listRecordsByIds(database, uniqueIds);
  const storedById = indexById(stored);
  const keys = uniqueIds
    .filter(itemId => !storedById.has(itemId))
    .flatMap(itemId => parseOccurrenceId(itemId) ?? []);
  if (keys.length === 0) {
    return { stored, projected: [] };
  }
  const seriesIds = keys.map(key => key.seriesId);
  const seriesById = indexById(await listSeriesByIds(database, seriesIds));
  const holidays = await listHolidays(database);
  const projected = keys.flatMap(({ seriesId, periodStart }) => {
    const series = seriesById.get(seriesId);
    return (series && findOccurrence(series, holidays, periodStart)) ?? [];
  });
  return { stored, projected };
}

/** Returns stored and projected items by date. Omits ids that do not exist. */
export async function getItemsByIds(
  database: Database,
  itemIds: readonly string[],
): Promise<Item[]> {
  return toItems(database, await resolveRecords(database, itemIds));
}

/**
 * Returns an import's one-off items, and one occurrence of each of its series:
 * the first open one due on or after `today`, or else the latest.
 */
export async function listImportItems(
  database: Database,
  importId: string,
  today: IsoDate,
): Promise<Item[]> {
  const stored = await listRecordsWhere(database, eb =>
    eb('importId', '=', importId),
  );
  const items = await toItems(database, { stored, projected: [] });
  const itemBySeriesId = new Map<string | null, Item>();
  for (const item of items) {
    const selected = itemBySeriesId.get(item.seriesId);
    if (!(selected?.status === 'open' && selected.dueDate >= today)) {
      itemBySeriesId.set(item.seriesId, item);
    }
  }
  return items.filter(
    item => !item.seriesId || itemBySeriesId.get(item.seriesId) === item,
  );
}
