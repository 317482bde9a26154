import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createCore } from '../../src/store/createCore';
import { createTestCore, createTestServices } from '../support/createTestCore';
import { createTestDatabase } from '../support/testDatabase';
import { dumpTables, selectRows } from './support/snapshots';

const RELEASE_DUMP = readFileSync(
  path.join(__dirname, 'fixtures/release-1.0.0.sql'),
  'utf8',
);

async function createReleaseDatabase() {
  const database = await createTestDatabase();
  database.sqlite.exec(RELEASE_DUMP);
  return database;
}

async function expectOpenFailure(options, reason) {
  const { services } = await createTestServices(options);
  await expect(createCore(services)).rejects.toMatchObject({
    name: 'DatabaseOpenError',
    reason,
  });
}

describe('a database of release 1.0.0', () => {
  let app;
  beforeEach(async () => {
    app = await createTestCore({ database: await createReleaseDatabase() });
  });

  test('opens with its family', () => {
    expect(app.getState()).toMatchObject({
      children: [
        { name: 'Sam', yearGroup: 'Year 4', className: 'Badgers' },
        { name: 'Mia' },
      ],
      adults: [{ name: 'Me', isSelf: true }, { name: 'Alex' }],
      schools: [{ name: 'Oakfield' }, { name: 'St Mary’s' }],
      holidays: [{ startDate: '2027-02-15', endDate: '2027-02-19' }],
    });
  });

  test('opens with its items and series', async () => {
    const items = await app.listItems('2026-12-01', '2027-02-28');
    expect(
      items.map(item => `${item.dueDate} ${item.title} ${item.status}`),
    ).toEqual([
      '2026-12-29 PE kit done',
      '2026-12-31 Club fee open',
      '2027-01-05 PE kit open',
      '2027-01-13 PE kit open',
      '2027-01-20 Residential trip open',
      '2027-01-26 PE kit open',
      '2027-02-05 Football kit open',
      '2027-02-12 Football kit open',
      '2027-02-26 Football kit open',
      '2027-02-28 Club fee open',
    ]);
  });

  test('opens with every field of an imported item', async () => {
    const { children, adults } = app.getState();
    expect(await app.core.imports.listImportItems('import-1')).toMatchObject([
      {
        childId: children[1].id,
        kind: 'event',
        endDate: '2027-01-22',
        dueTime: '08:30',
        amount: { minorUnits: 12550, currency: 'GBP' },
        notes: 'Sleeping bag\nTorch',
        assigneeId: adults[1].id,
        sourceSnippet: "Year 6's trip costs £125.50.",
      },
    ]);
  });

  test('opens with its calendar links', async () => {
    const [item] = await app.core.imports.listImportItems('import-1');
    expect(await app.core.calendar.hasItem(item.id)).toBe(true);
  });

  test('is migrated to the same schema as a fresh install', async () => {
    const freshApp = await createTestCore();
    const selectSchema = ({ database }) =>
      selectRows(database, 'select name, sql from sqlite_master order by name');
    expect(await selectSchema(app)).toEqual(await selectSchema(freshApp));
  });
});

test('a database from a newer version is refused and left unchanged', async () => {
  const database = await createReleaseDatabase();
  await database.execute(
    "insert into kysely_migration values ('9999FromTheFuture', '2030-01-01')",
  );
  const fileBytes = database.sqlite.export();
  await expectOpenFailure({ database }, 'newerVersion');
  expect(Buffer.compare(database.sqlite.export(), fileBytes)).toBe(0);
});

test.each([
  ['an invalid header', bytes => bytes.fill(120, 0, 100)],
  ['its second half missing', bytes => bytes.slice(0, bytes.length / 2)],
  ['damaged table pages', bytes => bytes.fill(255, 20480, 40960)],
])(
  'a file with %s is refused and never written to',
  async (_name, damageBytes) => {
    const fileBytes = damageBytes(
      (await createReleaseDatabase()).sqlite.export(),
    );
    const database = await createTestDatabase(fileBytes);
    const execute = jest.spyOn(database, 'execute');
    await expectOpenFailure({ database }, 'unreadable');
    for (const [sql] of execute.mock.calls) {
      expect(sql).toMatch(/^\s*(pragma foreign_keys|select|begin|rollback)/);
    }
  },
);

test('a connection that cannot be opened is reported as unreadable', () =>
  expectOpenFailure(
    {
      openDatabase: () =>
        Promise.reject(new Error('unable to open database file')),
    },
    'unreadable',
  ));

test('a migration that fails is rolled back and succeeds at the next launch', async () => {
  const database = await createTestDatabase();
  database.failStatements(sql => sql.startsWith('create table items'));
  await expectOpenFailure({ database }, 'unreadable');
  database.stopFailing();
  expect(await dumpTables(database)).not.toHaveProperty('children');
  await createTestCore({ database });
  expect(await dumpTables(database)).toHaveProperty('items');
});
