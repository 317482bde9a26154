import { Kysely, Migrator, sql, type Migration } from 'kysely';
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

async function assertMigrationsKnown(database: Database): Promise<void> {
  const { rows } = await sql<{ name: string }>`
    select name from kysely_migration`.execute(database);
  const unknownMigration = rows.find(({ name }) => !(name in MIGRATIONS));
  if (unknownMigration) {
    throw new UnknownMigrationError(unknownMigration.name);
  }
}

/** Migrates the database. If that fails, its contents are left as they were. */
export async function openDatabase(
  connection: SqlConnection,
): Promise<Database> {
  const database = new Kysely<Tables>({ dialect: createDialect(connection) });
  const { error } = await new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateToLatest();
  if (error) {
    await assertMigrationsKnown(database);
    throw error;
  }
  return database;
}
