import { SETTINGS_KEY } from '../../src/store/settingsStorage';
import { createTestCore } from '../support/createTestCore';

let app;
let keyValueStore;

beforeEach(async () => {
  app = await createTestCore();
  keyValueStore = app.services.keyValueStore;
});

test('the first launch time survives a restart', async () => {
  await app.restart('2027-01-09');
  expect(app.getState().settings.firstLaunchAt).toBe(
    '2027-01-07T18:00:00.000Z',
  );
});

test('updates that run concurrently are both stored', async () => {
  await Promise.all([
    app.core.settings.updateSettings({ sundayTime: '18:00' }),
    app.core.settings.updateSettings({ messageFormat: 'byChild' }),
  ]);
  await app.restart();
  expect(app.getState().settings).toMatchObject({
    sundayTime: '18:00',
    messageFormat: 'byChild',
  });
});

test('a damaged field takes its default and the others are kept', async () => {
  const settings = { ...app.getState().settings, messageFormat: 'byChild' };
  keyValueStore.values.set(
    SETTINGS_KEY,
    JSON.stringify({ ...settings, sundayTime: '25:99', calendar: 7 }),
  );
  await app.restart();
  expect(app.getState().settings).toEqual(settings);
});

test('a field that an earlier release did not store is not reported as damage', async () => {
  await app.addChild();
  const settings = { ...app.getState().settings, messageFormat: undefined };
  keyValueStore.values.set(SETTINGS_KEY, JSON.stringify(settings));
  await app.restart();
  expect(app.getState().hadUnreadableSettings).toBe(false);
});

describe.each([
  '',
  '{"sundayTi',
  'null',
  '[1]',
  '"text"',
  '{"isOnboardingComplete":"no"}',
])('with the settings damaged to %p', damagedJson => {
  beforeEach(async () => {
    await app.addChild();
    keyValueStore.values.set(SETTINGS_KEY, damagedJson);
    await app.restart('2027-03-01');
  });

  test('a family with children skips onboarding', () => {
    expect(app.getState().settings.isOnboardingComplete).toBe(true);
  });

  test('the damage is reported', () => {
    expect(app.getState().hadUnreadableSettings).toBe(true);
  });

  test('the introduction does not start again', () => {
    expect(app.getState().settings.firstLaunchAt).toBe(
      '2027-01-07T18:00:00.000Z',
    );
  });
});

test('settings that could not be read at launch are not overwritten', async () => {
  await app.core.settings.updateSettings({ sundayTime: '18:00' });
  const getItem = jest
    .spyOn(keyValueStore, 'getItem')
    .mockRejectedValue(new Error('I/O error'));
  await app.restart();
  getItem.mockRestore();
  await app.core.settings.updateSettings({ messageFormat: 'byChild' });
  expect(app.getState().settings).toMatchObject({
    sundayTime: '18:00',
    messageFormat: 'byChild',
  });
});

test('a failed write leaves the settings as they were', async () => {
  const { settings } = app.getState();
  jest
    .spyOn(keyValueStore, 'setItem')
    .mockRejectedValue(new Error('I/O error'));
  await expect(
    app.core.settings.updateSettings({ sundayTime: '18:00' }),
  ).rejects.toThrow('I/O error');
  expect(app.getState().settings).toBe(settings);
});
