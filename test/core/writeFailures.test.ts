import { isWriteStatement } from '../support/testDatabase';
import {
  createPopulatedApp,
  FAMILY_COMMANDS,
  ITEM_COMMANDS,
} from './support/commandCases';
import { dumpTables } from './support/snapshots';

/** Fails the first statement of `runCommand`, then the second, until it succeeds. */
async function failEachStatement(app, runCommand) {
  await app.core.waitUntilIdle();
  const tables = await dumpTables(app.database);
  const state = app.getState();
  for (let failingIndex = 0; ; failingIndex++) {
    let statementIndex = 0;
    app.database.failStatements(() => statementIndex++ === failingIndex);
    const error = await runCommand().then(
      () => null,
      reason => reason,
    );
    app.database.stopFailing();
    if (!error) {
      expect(await dumpTables(app.database)).not.toEqual(tables);
      return;
    }
    expect(error.message).toBe('database or disk is full');
    expect(await dumpTables(app.database)).toEqual(tables);
    expect(app.getState()).toBe(state);
  }
}

describe('a failure in any statement leaves the data and the state unchanged', () => {
  test.each(Object.entries({ ...ITEM_COMMANDS, ...FAMILY_COMMANDS }))(
    '%s',
    async (_name, runCommand) => {
      const { app, ids } = await createPopulatedApp();
      await failEachStatement(app, () => runCommand(app.core, ids));
    },
  );

  test.each(Object.entries(ITEM_COMMANDS))(
    'undo: %s',
    async (_name, runCommand) => {
      const { app, ids } = await createPopulatedApp();
      const { undo } = await runCommand(app.core, ids);
      await failEachStatement(app, undo);
    },
  );

  test('a command that is the first on a new date', async () => {
    const { app, ids } = await createPopulatedApp();
    app.services.clock.setTime('2027-02-04');
    await failEachStatement(app, () =>
      app.core.items.setItemsDone([ids.next], true),
    );
  });
});

test('with storage full, the app opens and lists every missed occurrence', async () => {
  const { app } = await createPopulatedApp();
  app.database.failStatements(isWriteStatement);
  await app.restart('2027-01-28');
  expect(app.getState().overdueItems.map(item => item.dueDate)).toEqual([
    '2026-12-22',
    '2026-12-29',
    '2027-01-08',
    '2027-01-12',
    '2027-01-19',
    '2027-01-26',
  ]);
});

test("a command succeeds after SQLite's own disk-full error has cleared", async () => {
  const { app, ids } = await createPopulatedApp();
  const update = { changes: { notes: '£'.repeat(2000) }, scope: 'future' };
  await app.database.execute('pragma max_page_count = 1');
  await expect(app.core.items.updateItem(ids.overdue, update)).rejects.toThrow(
    'database or disk is full',
  );
  await app.database.execute('pragma max_page_count = 10000');
  await app.core.items.updateItem(ids.overdue, update);
  expect(await app.core.items.getItem(ids.next)).toMatchObject(update.changes);
});
