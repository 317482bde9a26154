import { ReadOnlyError } from '../../src/store/errors';
import { createTestCore } from '../support/createTestCore';
import {
  COMPLETION_COMMANDS,
  createPopulatedApp,
  EDITING_COMMANDS,
  FAMILY_COMMANDS,
} from './support/commandCases';
import { listOpenDates } from './support/snapshots';

describe('after the introduction, with no purchase', () => {
  let app;
  let ids;
  beforeEach(async () => {
    ({ app, ids } = await createPopulatedApp({ isPurchased: false }));
  });

  test.each(Object.entries({ ...EDITING_COMMANDS, ...FAMILY_COMMANDS }))(
    'rejects: %s',
    (_name, runCommand) =>
      expect(runCommand(app.core, ids)).rejects.toThrow(ReadOnlyError),
  );

  test.each(Object.entries(COMPLETION_COMMANDS))(
    'allows, with its undo: %s',
    async (_name, runCommand) => {
      const { undo } = await runCommand(app.core, ids);
      await expect(undo()).resolves.toBeUndefined();
    },
  );

  test('series keep generating occurrences', async () => {
    await app.setTime('2027-01-13');
    expect(await listOpenDates(app)).toContain('2027-01-19');
  });
});

test('onboarding can add a child after the introduction has ended', async () => {
  const app = await createTestCore({ isPurchased: false });
  await app.restart('2027-02-01');
  await app.addChild();
  expect(app.getState()).toMatchObject({
    purchases: { isReadOnly: true },
    children: [{ name: 'Sam' }],
  });
});
