import type { Billing } from './billing';
import type { DeviceCalendar } from './calendar';
import type {
  Clock,
  Haptics,
  Lifecycle,
  Links,
  ScreenReader,
  ShareSheet,
} from './device';
import type { FileStore } from './files';
import type { IncomingShares } from './incomingShares';
import type { Pickers } from './pickers';
import type { PurchaseVerifier } from './purchaseVerifier';
import type { Reader } from './reader';
import type { Reminders } from './reminders';
import type { KeyValueStore, SqlConnection } from './storage';
import type { NativeViews } from './views';
import type { Widget } from './widget';

/** Every dependency outside the app. Each entry point injects its own set. */
export interface Services {
  clock: Clock;
  lifecycle: Lifecycle;
  /** A BCP 47 tag, such as "en-GB". */
  locale: string;
  openDatabase(): Promise<SqlConnection>;
  keyValueStore: KeyValueStore;
  reader: Reader;
  files: FileStore;
  incomingShares: IncomingShares;
  pickers: Pickers;
  reminders: Reminders;
  calendar: DeviceCalendar;
  widget: Widget;
  shareSheet: ShareSheet;
  haptics: Haptics;
  screenReader: ScreenReader;
  links: Links;
  billing: Billing;
  purchaseVerifier: PurchaseVerifier;
  views: NativeViews;
}
