import type { StoreApi } from 'zustand/vanilla';
import type { Clock } from '../../src/services/device';
import type { Reminder, Reminders } from '../../src/services/reminders';
import {
  createInMemoryPermission,
  type PermissionState,
} from './inMemoryPermission';
import { createPersistedStore } from './persistedStore';

interface InMemoryRemindersState extends PermissionState {
  /** Sorted by `fireAt`. Those not after the clock's time are displayed. */
  reminders: Reminder[];
  doneQueue: string[];
}

export const INITIAL_REMINDERS_STATE: InMemoryRemindersState = {
  permission: 'undetermined',
  reminders: [],
  doneQueue: [],
};

export function createInMemoryReminders(
  store: StoreApi<InMemoryRemindersState>,
  clock: Pick<Clock, 'now'>,
) {
  const permission = createInMemoryPermission(store);
  const hasFired = ({ fireAt }: Reminder) => fireAt <= clock.now().getTime();
  const listOthers = (reminderId: string) =>
    store.getState().reminders.filter(({ id }) => id !== reminderId);

  const reminders: Reminders = {
    ...permission,
    initialize: async () => {},
    listReminders: async () => store.getState().reminders,
    async scheduleReminder(reminder) {
      if (hasFired(reminder)) {
        throw new Error(`fireAt ${reminder.fireAt} is not in the future`);
      }
      store.setState({
        reminders: [...listOthers(reminder.id), reminder].sort(
          (first, second) => first.fireAt - second.fireAt,
        ),
      });
    },
    async cancelReminder(reminderId) {
      store.setState({ reminders: listOthers(reminderId) });
    },
    async drainDoneQueue(completeItem) {
      for (const itemId of store.getState().doneQueue) {
        await completeItem(itemId);
        store.setState(({ doneQueue }) => ({
          doneQueue: doneQueue.filter(queuedId => queuedId !== itemId),
        }));
      }
    },
  };

  return {
    ...reminders,
    store,
    setPermission: permission.setPermission,
    listDisplayed: () => store.getState().reminders.filter(hasFired),
    listScheduled: () =>
      store.getState().reminders.filter(reminder => !hasFired(reminder)),
    /** Dismisses `reminder` and queues its item, as iOS does with no JS running. */
    pressDone({ id, itemId }: Reminder) {
      store.setState(({ doneQueue }) => ({
        reminders: listOthers(id),
        doneQueue: doneQueue.concat(itemId ?? []),
      }));
    },
  };
}

export type DevReminders = ReturnType<typeof createInMemoryReminders>;

export function createDevReminders(clock: Clock): DevReminders {
  return createInMemoryReminders(
    createPersistedStore('reminders', INITIAL_REMINDERS_STATE),
    clock,
  );
}
