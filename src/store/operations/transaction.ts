import type { Database } from '../../database/schema';
import type { IsoDate, IsoDateTime } from '../../types/dates';

/** One command's database transaction, with the clock as read at its start. */
export interface Transaction {
  database: Database;
  today: IsoDate;
  now: IsoDateTime;
}
