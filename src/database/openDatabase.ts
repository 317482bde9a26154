import {
  DEFAULT_MIGRATION_TABLE,
  Kysely,
  Migrator,
  sql,
  type Migration,
} from 'kysely';
import type { SqlConnection } from '../services/storage';
import { createDialect } from './dialect';
import { createTables } from './migrations/0001CreateTables';
import type { Database, Tables } from './schema';

const MIGRATIONS: Record<string, Migration> = {
  '0001CreateTables': createTables,
};

export class UnknownMigrationError extends Error {
  constructor(migrationName: string) {
    super(`The database has applied an unknown migration: ${migrationName}`);
    this.name = 'UnknownMigrationError';
  }
}

async function listAppliedMigrations(database: Database): Promise<string[]> {
  const tables = await sql`
    select 1 from sqlite_master where name = ${DEFAULT_MIGRATION_TABLE}`.execute(
    database,
  );
  if (tables.rows.length === 0) {
    return [];
  }
  const { rows } = await sql<{ name: string }>`
    select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`.execute(database);
  return rows.map(({ name }) => name);
}

/**
 * Applies the pending migrations, in one transaction. With none pending it
 * writes nothing, so the app still opens when the device's storage is full.
 */
export async function openDatabase(
  connection: SqlConnection,
): Promise<Database> {
  const database = new Kysely<Tables>({ dialect: createDialect(connection) });
  const appliedNames = await listAppliedMigrations(database);
  const unknownName = appliedNames.find(name => !(name in MIGRATIONS));
  if (unknownName) {
    throw new UnknownMigrationError(unknownName);
  }
  if (appliedNames.length < Object.keys(MIGRATIONS).length) {
    const { error } = await new Migrator({
      db: database,
      provider: { getMigrations: async () => MIGRATIONS },
    }).migrateToLatest();
    if (error) {
      throw error;
    }
  }
  return database;
}
