import * as FileSystem from '@dr.pogodin/react-native-fs';
import * as Notifee from '@notifee/react-native';
import { open as openSqlite } from '@op-engineering/op-sqlite';
import AsyncStorage from '@react-native-async-storage/async-storage';
import SystemPicker from '@react-native-community/datetimepicker';
import * as DocumentPicker from '@react-native-documents/picker';
import { AccessibilityInfo, AppState, Linking, Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';
import HapticFeedback from 'react-native-haptic-feedback';
import * as ImagePicker from 'react-native-image-picker';
import Pdf from 'react-native-pdf';
import Share from 'react-native-share';
import type { Services } from '..';
import {
  IS_VERIFY_SERVER_CONFIGURED,
  RELEASE_SETTINGS,
} from '../../constants/release';
import type { Core } from '../../store/core';
import { createHttpPurchaseVerifier } from '../httpPurchaseVerifier';
import { createPhoneBilling, disableSales } from './billing';
import { createPhoneCalendar } from './calendar';
import { createPhoneClock } from './clock';
import { openPhoneDatabase } from './database';
import { createPhoneDateTimePicker } from './dateTimePicker';
import {
  createPhoneHaptics,
  createPhoneLifecycle,
  createPhoneLinks,
  createPhoneScreenReader,
  createPhoneShareSheet,
} from './device';
import { createDoneQueue } from './doneQueue';
import { createPhoneFiles } from './files';
import { createPhoneIncomingShares } from './incomingShares';
import { getPhoneLocale } from './locale';
import { createPhonePdfViewer } from './PdfViewer';
import { createPhonePickers } from './pickers';
import { createPhoneReader } from './reader';
import { registerReminderHandlers } from './reminderHandlers';
import { createPhoneReminders } from './reminders';
import NativeBilling from './specs/NativeBilling';
import NativeLetterReader from './specs/NativeLetterReader';
import NativeLocale from './specs/NativeLocale';
import NativeSharedStorage from './specs/NativeSharedStorage';
import NativeTimeZone from './specs/NativeTimeZone';
import NativeWidget from './specs/NativeWidget';
import { createPhoneWidget } from './widget';

/** Injects the real native libraries into the phone adapters. */
export function createPhoneServices(): Services {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const clock = createPhoneClock(NativeTimeZone);
  const billing = createPhoneBilling(NativeBilling, platform);
  const doneQueue = createDoneQueue(FileSystem, NativeSharedStorage);

  return {
    clock,
    lifecycle: createPhoneLifecycle(AppState),
    locale: getPhoneLocale(NativeLocale),
    openDatabase: () =>
      openPhoneDatabase({ openSqlite, fileSystem: FileSystem, platform }),
    keyValueStore: AsyncStorage,
    reader: createPhoneReader(NativeLetterReader),
    files: createPhoneFiles(FileSystem),
    incomingShares: createPhoneIncomingShares(
      FileSystem,
      NativeSharedStorage,
      clock,
    ),
    pickers: createPhonePickers(DocumentPicker, ImagePicker),
    reminders: createPhoneReminders(Notifee, platform, doneQueue),
    calendar: createPhoneCalendar(CalendarEvents, platform),
    widget: createPhoneWidget(NativeWidget),
    shareSheet: createPhoneShareSheet(Share),
    haptics: createPhoneHaptics(HapticFeedback),
    screenReader: createPhoneScreenReader(AccessibilityInfo),
    links: createPhoneLinks(Linking),
    billing: IS_VERIFY_SERVER_CONFIGURED ? billing : disableSales(billing),
    purchaseVerifier: createHttpPurchaseVerifier(
      RELEASE_SETTINGS.verifyServerUrl,
    ),
    views: {
      DateTimePicker: createPhoneDateTimePicker(SystemPicker, platform),
      PdfViewer: createPhonePdfViewer(Pdf),
    },
  };
}

/** Must run at module scope: Android delivers "Done" with no UI mounted. */
export function registerBackgroundHandlers(getCore: () => Promise<Core>): void {
  registerReminderHandlers(Notifee, getCore);
}
