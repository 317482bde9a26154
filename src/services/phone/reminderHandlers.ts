import type { Event } from '@notifee/react-native';
import type { Core } from '../../store/core';
import { DONE_ACTION_ID, type NotifeeLibrary } from './reminders';

/** Call from the entry point: a "Done" press can arrive with no UI mounted. */
export function registerReminderHandlers(
  library: NotifeeLibrary,
  getCore: () => Promise<Core>,
): void {
  async function handleEvent({ type, detail }: Event) {
    const itemId = detail.notification?.data?.itemId;
    if (
      type === library.EventType.ACTION_PRESS &&
      detail.pressAction?.id === DONE_ACTION_ID &&
      typeof itemId === 'string'
    ) {
      const core = await getCore();
      await core.reminders.handleDonePress(itemId);
      // The headless task must outlast the reminder and widget updates.
      await core.waitUntilIdle();
    }
  }

  library.default.onForegroundEvent(handleEvent);
  library.default.onBackgroundEvent(handleEvent);
}
