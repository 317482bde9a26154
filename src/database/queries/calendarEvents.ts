import { sql } from 'kysely';
import { executeInChunks } from '../chunks';
import type { CalendarEventRow, CalendarLinkRow, Database } from '../schema';

export type EventChange = Pick<CalendarEventRow, 'token' | 'content'>;

function selectEvents(database: Database) {
  return database.selectFrom('calendarEvents').selectAll();
}

export function listPendingEvents(database: Database) {
  return selectEvents(database).where('isPending', '=', sql.lit(1)).execute();
}

export function listLinkedEvents(database: Database, links: CalendarLinkRow[]) {
  const tokens = new Set(links.flatMap(link => link.eventToken ?? []));
  return executeInChunks([...tokens], chunk =>
    selectEvents(database).where('token', 'in', chunk),
  );
}

/** Stores each event's desired content, and marks it pending. */
export async function enqueueEventChanges(
  database: Database,
  changes: EventChange[],
): Promise<void> {
  await executeInChunks(changes, chunk =>
    database
      .insertInto('calendarEvents')
      .values(chunk.map(change => ({ ...change, isPending: 1 as const })))
      .onConflict(conflict =>
        conflict.column('token').doUpdateSet(eb => ({
          content: eb.ref('excluded.content'),
          isPending: 1,
        })),
      ),
  );
}

export async function updateEventRow(
  database: Database,
  token: string,
  changes: Partial<CalendarEventRow>,
): Promise<void> {
  await database
    .updateTable('calendarEvents')
    .set(changes)
    .where('token', '=', token)
    .execute();
}

export async function deleteEventRow(
  database: Database,
  token: string,
): Promise<void> {
  await database
    .deleteFrom('calendarEvents')
    .where('token', '=', token)
    .execute();
}
