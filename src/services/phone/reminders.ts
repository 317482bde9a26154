import type * as Notifee from '@notifee/react-native';
import type { PlatformOSType } from 'react-native';
import { i18n } from '../../i18n';
import type { Reminder, Reminders } from '../reminders';
import type { DoneQueue } from './doneQueue';

export type NotifeeLibrary = Pick<
  typeof Notifee,
  | 'default'
  | 'AlarmType'
  | 'AndroidImportance'
  | 'AuthorizationStatus'
  | 'EventType'
  | 'TriggerType'
>;

/** The iOS half of the Notifee patch matches this id and reads `data.itemId`. */
export const DONE_ACTION_ID = 'done';

const CHANNEL_ID = 'reminders';
const ITEM_CATEGORY_ID = 'item';

function escapeHtml(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}

function toNotification(
  reminder: Reminder,
  platform: PlatformOSType,
): Notifee.Notification {
  const { id, title, body, itemId } = reminder;
  // Notifee parses the title and body as HTML on Android.
  const isHtml = platform === 'android';
  const doneAction = {
    title: i18n.t('reminders.done'),
    pressAction: { id: DONE_ACTION_ID },
  };
  return {
    id,
    title: isHtml ? escapeHtml(title) : title,
    body: isHtml ? escapeHtml(body) : body,
    data: { reminder: JSON.stringify(reminder), ...(itemId && { itemId }) },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      actions: itemId ? [doneAction] : [],
    },
    ios: { sound: 'default', ...(itemId && { categoryId: ITEM_CATEGORY_ID }) },
  };
}

function parseReminders(
  entries: { notification: Notifee.Notification }[],
): Reminder[] {
  return entries.flatMap(({ notification: { data } }) =>
    typeof data?.reminder === 'string' ? [JSON.parse(data.reminder)] : [],
  );
}

export function createPhoneReminders(
  library: NotifeeLibrary,
  platform: PlatformOSType,
  doneQueue: DoneQueue,
): Reminders {
  const notifee = library.default;

  async function hasPermission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return (
      authorizationStatus >= library.AuthorizationStatus.AUTHORIZED &&
      !(await notifee.isChannelBlocked(CHANNEL_ID))
    );
  }

  async function scheduleReminder(reminder: Reminder) {
    await notifee.createTriggerNotification(
      toNotification(reminder, platform),
      {
        type: library.TriggerType.TIMESTAMP,
        timestamp: reminder.fireAt,
        // Android 14+ denies exact alarms, and Notifee then schedules nothing.
        alarmManager: { type: library.AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  }

  return {
    ...doneQueue,
    hasPermission,
    scheduleReminder,

    async initialize() {
      if (platform === 'ios') {
        const action = { id: DONE_ACTION_ID, title: i18n.t('reminders.done') };
        await notifee.setNotificationCategories([
          { id: ITEM_CATEGORY_ID, actions: [action] },
        ]);
        return;
      }
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: i18n.t('reminders.heading'),
        importance: library.AndroidImportance.DEFAULT,
        sound: 'default',
      });
      // A force stop clears the app's alarms while Notifee still lists them.
      const reminders = parseReminders(await notifee.getTriggerNotifications());
      await Promise.allSettled(reminders.map(scheduleReminder));
    },

    async requestPermission() {
      await notifee.requestPermission();
      return hasPermission();
    },

    async listReminders() {
      // Reading in this order cannot miss a reminder that fires in between.
      const scheduled = await notifee.getTriggerNotifications();
      const displayed = await notifee.getDisplayedNotifications();
      const reminders = parseReminders([...displayed, ...scheduled]);
      return [
        ...new Map(reminders.map(reminder => [reminder.id, reminder])).values(),
      ];
    },

    cancelReminder: reminderId => notifee.cancelNotification(reminderId),
  };
}
