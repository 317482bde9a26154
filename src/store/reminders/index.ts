import { createLazyPromise } from '../../utils/lazyPromise';
import type { CoreContext, Feature } from '../feature';
import { createSerialQueue } from '../taskTracker';
import { reconcileReminders } from './reconcileReminders';

export type ReminderKind = 'sunday' | 'dayBefore';

export interface RemindersState {
  hasPermission: boolean;
}

export interface RemindersCommands {
  /** Asks for permission and, if it is granted, turns both reminders on. */
  enableReminders(): Promise<boolean>;
  /** Asks for permission and turns `kind` on, to take effect once granted. */
  enableReminder(kind: ReminderKind): Promise<void>;
  /** Completes the item. Idempotent, and ignores a deleted item. */
  handleDonePress(itemId: string): Promise<void>;
}

/** Assumed until the first check, so that Settings shows no false warning. */
export const initialRemindersState: RemindersState = { hasPermission: true };

export function createRemindersFeature(
  context: CoreContext,
): Feature<RemindersCommands> {
  const { store, items, settings } = context;
  const { reminders } = context.services;
  const initializeService = createLazyPromise(() => reminders.initialize());
  const enqueueDrain = createSerialQueue();

  const completeItem = (itemId: string) => items.setItemsDone([itemId], true);
  const drainDoneQueue = () =>
    enqueueDrain(() => reminders.drainDoneQueue(completeItem));

  function setHasPermission(hasPermission: boolean) {
    if (hasPermission !== store.getState().reminders.hasPermission) {
      store.setState({ reminders: { hasPermission } });
    }
  }

  return {
    commands: {
      async enableReminders() {
        const isGranted = await reminders.requestPermission();
        setHasPermission(isGranted);
        await settings.updateSettings({
          hasRequestedNotifications: true,
          ...(isGranted && { sundayReminder: true, dayBeforeReminder: true }),
        });
        return isGranted;
      },
      async enableReminder(kind) {
        setHasPermission(await reminders.requestPermission());
        await settings.updateSettings({
          hasRequestedNotifications: true,
          [`${kind}Reminder`]: true,
        });
      },
      async handleDonePress(itemId) {
        await completeItem(itemId);
        // iOS also queued this press, which must not complete a reopened item.
        await drainDoneQueue();
      },
    },
    handleForeground: drainDoneQueue,
    async reconcile() {
      await initializeService();
      setHasPermission(await reminders.hasPermission());
      await reconcileReminders(context);
    },
  };
}
