import type { IsoDate } from '../../types/dates';
import type { Adult, Child, Holiday, School } from '../../types/family';
import { MIN_DATE } from '../../utils/dateOrder';
import type { Database } from '../schema';

export function listChildren(database: Database): Promise<Child[]> {
  return database
    .selectFrom('children')
    .selectAll()
    .orderBy('sortOrder')
    .execute();
}

/** Returns the `isSelf` adult first. */
export async function listAdults(database: Database): Promise<Adult[]> {
  const rows = await database
    .selectFrom('adults')
    .selectAll()
    .orderBy('isSelf', 'desc')
    .orderBy('createdAt')
    .execute();
  return rows.map(row => ({ ...row, isSelf: row.isSelf === 1 }));
}

/** Includes former schools, whose holidays still apply to past occurrences. */
export function listSchools(database: Database): Promise<School[]> {
  return database.selectFrom('schools').selectAll().orderBy('name').execute();
}

/** Omits the holidays that ended before `fromDate`. */
export function listHolidays(
  database: Database,
  fromDate: IsoDate = MIN_DATE,
): Promise<Holiday[]> {
  return database
    .selectFrom('holidays')
    .selectAll()
    .where('endDate', '>=', fromDate)
    .orderBy('startDate')
    .execute();
}
