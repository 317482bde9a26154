import {
  createPhoneLifecycle,
  createPhoneShareSheet,
} from '../../src/services/phone/device';

it('a cancelled share sheet is not an error', async () => {
  const cancellingLibrary = {
    async open({ failOnCancel = true }) {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
      return { success: false, dismissedAction: true };
    },
  };
  await expect(
    createPhoneShareSheet(cancellingLibrary).shareText('PE kit'),
  ).resolves.toBeUndefined();
});

it('only the active state counts as the foreground', () => {
  const appState = { addEventListener: jest.fn() };
  const listener = jest.fn();
  createPhoneLifecycle(appState).subscribeToForeground(listener);

  const [, emitStatus] = appState.addEventListener.mock.calls[0];
  ['inactive', 'background', 'active'].forEach(emitStatus);

  expect(listener).toHaveBeenCalledTimes(1);
});
