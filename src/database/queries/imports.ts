import { toSortedItems } from '../../planner/recurrence/projection';
import { getLetterKeyPrefix } from '../../planner/review/sourceKeys';
import type { IsoDate } from '../../types/dates';
import type { ImportRecord } from '../../types/imports';
import type { Item } from '../../types/items';
import type {
  ComparisonData,
  ComparisonQuery,
  SavedSource,
} from '../../types/review';
import { indexById } from '../../utils/collections';
import { getMonthRange } from '../../utils/dates';
import type { Database } from '../schema';
import { listRecordsWhere } from './itemRecords';
import { listItemsInRange, loadProjection } from './projection';

export async function insertImport(database: Database, record: ImportRecord) {
  await database.insertInto('imports').values(record).execute();
}

export async function findImport(
  database: Database,
  importId: string,
): Promise<ImportRecord | null> {
  const record = await database
    .selectFrom('imports')
    .selectAll()
    .where('id', '=', importId)
    .executeTakeFirst();
  return record ?? null;
}

/** Returns the newest `limit` imports, newest first. */
export function listImports(
  database: Database,
  limit: number,
): Promise<ImportRecord[]> {
  return database
    .selectFrom('imports')
    .selectAll()
    .orderBy('receivedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}

/** Omits series that have ended, which are no longer on the list. */
function listSavedSources(
  database: Database,
  letterHash: string,
  today: IsoDate,
): Promise<SavedSource[]> {
  const prefix = getLetterKeyPrefix(letterHash);
  return (
    database
      .selectFrom('items')
      .leftJoin('series', 'series.id', 'items.seriesId')
      .select(['items.sourceKey', 'items.childId'])
      .distinct()
      // Unlike `like`, a range uses the index.
      .where(eb => eb.between('items.sourceKey', prefix, `${prefix}\uffff`))
      .where(eb =>
        eb('items.seriesId', 'is', null).or('series.lastDate', '>=', today),
      )
      .$narrowType<{ sourceKey: string }>()
      .execute()
  );
}

export async function loadComparisonData(
  database: Database,
  { letterHash, months, hasScheduleChange }: ComparisonQuery,
  today: IsoDate,
): Promise<ComparisonData> {
  const projection = await loadProjection(database);
  const itemLists: Item[][] = [];
  // One range for each month bounds both the query count and the projection.
  for (const month of months) {
    const range = getMonthRange(month);
    itemLists.push(await listItemsInRange(database, range, projection));
  }
  if (hasScheduleChange) {
    const stored = await listRecordsWhere(database, eb =>
      eb('status', '=', 'open'),
    );
    const oneOffs = stored.filter(record => record.occurrence === null);
    itemLists.push(toSortedItems({ stored: oneOffs, projected: [] }, []));
  }
  return {
    items: [...indexById(itemLists.flat()).values()],
    savedSources: await listSavedSources(database, letterHash, today),
  };
}
