// The package's entry point loads its native module, so the enums come from
// the files that Notifee's own Jest mock re-exports.
import {
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native/dist/types/Notification';
import { AndroidImportance } from '@notifee/react-native/dist/types/NotificationAndroid';
import {
  AlarmType,
  TriggerType,
} from '@notifee/react-native/dist/types/Trigger';

const INEXACT_ALARM_TYPES = [AlarmType.SET, AlarmType.SET_AND_ALLOW_WHILE_IDLE];

/** Notifee, with the quirks of its native code on `platform`. */
export function createFakeNotifee(platform, clock) {
  const state = {
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
    isChannelBlocked: false,
    channelIds: new Set(),
    categories: [],
    triggers: new Map(),
    /** The ids in `triggers` that the operating system will fire. */
    armedIds: new Set(),
    displayed: new Map(),
    handlers: { foreground: null, background: null },
  };

  const notifee = {
    getNotificationSettings: async () => state,
    requestPermission: async () => state,
    isChannelBlocked: async () => state.isChannelBlocked,
    createChannel: async ({ id }) => state.channelIds.add(id),
    setNotificationCategories: async categories => {
      state.categories = categories;
    },
    async createTriggerNotification(notification, trigger) {
      if (trigger.timestamp <= clock.now().getTime()) {
        throw new Error("'trigger.timestamp' date must be in the future.");
      }
      state.triggers.set(notification.id, { notification, trigger });
      // Android 14 denies an exact alarm, and Notifee still reports success.
      if (
        platform === 'ios' ||
        INEXACT_ALARM_TYPES.includes(trigger.alarmManager?.type)
      ) {
        state.armedIds.add(notification.id);
      }
    },
    getTriggerNotifications: async () => [...state.triggers.values()],
    getDisplayedNotifications: async () => [...state.displayed.values()],
    async cancelNotification(id) {
      state.triggers.delete(id);
      state.displayed.delete(id);
    },
    onForegroundEvent: handler => (state.handlers.foreground = handler),
    onBackgroundEvent: handler => (state.handlers.background = handler),
  };

  /** Fires the triggers that are due, and returns the displayed notifications. */
  function deliverNotifications() {
    for (const [id, { notification, trigger }] of state.triggers) {
      if (state.armedIds.has(id) && trigger.timestamp <= clock.now()) {
        state.triggers.delete(id);
        if (
          platform === 'ios' ||
          state.channelIds.has(notification.android.channelId)
        ) {
          state.displayed.set(id, { notification });
        }
      }
    }
    return [...state.displayed.values()].map(entry => entry.notification);
  }

  function listActions({ ios, android }) {
    if (platform === 'android') {
      return android.actions.map(action => ({
        title: action.title,
        ...action.pressAction,
      }));
    }
    const category = state.categories.find(({ id }) => id === ios.categoryId);
    return category?.actions ?? [];
  }

  function pressAction(notification, handlerName = 'background') {
    state.displayed.delete(notification.id);
    return state.handlers[handlerName]({
      type: EventType.ACTION_PRESS,
      detail: { notification, pressAction: listActions(notification)[0] },
    });
  }

  function pressBody(notification) {
    return state.handlers.background({
      type: EventType.PRESS,
      detail: { notification, pressAction: { id: 'default' } },
    });
  }

  return {
    library: {
      default: notifee,
      AlarmType,
      AndroidImportance,
      AuthorizationStatus,
      EventType,
      TriggerType,
    },
    state,
    deliverNotifications,
    listActions,
    pressAction,
    pressBody,
  };
}
