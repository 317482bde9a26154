import type { IsoDate } from '../../types/dates';
import type { Item } from '../../types/items';
import type { Database } from '../schema';
import { getItemsByIds } from './projection';

/** Returns the first `limit` stored open items due after `date`, and their total. */
export async function listOpenItemsAfter(
  database: Database,
  date: IsoDate,
  limit: number,
): Promise<{ items: Item[]; totalCount: number }> {
  const matches = database
    .selectFrom('items')
    .where('status', '=', 'open')
    .where('dueDate', '>', date);
  const { totalCount } = await matches
    .select(eb => eb.fn.countAll<number>().as('totalCount'))
    .executeTakeFirstOrThrow();
  const rows = await matches
    .select('id')
    .orderBy('dueDate')
    .limit(limit)
    .execute();
  const itemIds = rows.map(({ id }) => id);
  return { items: await getItemsByIds(database, itemIds), totalCount };
}
