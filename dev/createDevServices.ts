import type { Services } from '../src/services';
import { openBrowserDatabase } from './database/browserDatabase';
import { createBrowserReader } from './reader/browserReader';
import { createDevBilling, INITIAL_BILLING_STATE } from './services/billing';
import { BrowserDateTimePicker } from './services/BrowserDateTimePicker';
import { createDevCalendar } from './services/calendar';
import { createDevClock } from './services/clock';
import { createDevDevice } from './services/device';
import { createDevLetterServices } from './services/letterServices';
import { createPersistedStore } from './services/persistedStore';
import { createDevPurchaseVerifier } from './services/purchaseVerifier';
import { createDevReminders } from './services/reminders';
import { createDevWidget } from './services/widget';

/** `Services`, plus the controls that the panel and browser tests use. */
export type DevServices = ReturnType<typeof createDevServices>;

export function createDevServices() {
  const clock = createDevClock();
  const billing = createDevBilling(
    clock,
    createPersistedStore('billing', INITIAL_BILLING_STATE),
  );
  const letters = createDevLetterServices(clock);
  const { files, incomingShares, pickers, PdfViewer } = letters;

  const services = {
    ...createDevDevice(),
    files,
    incomingShares,
    pickers,
    clock,
    locale: navigator.language,
    openDatabase: openBrowserDatabase,
    keyValueStore: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    reader: createBrowserReader(files),
    reminders: createDevReminders(clock),
    calendar: createDevCalendar(),
    widget: createDevWidget(),
    billing,
    purchaseVerifier: createDevPurchaseVerifier(billing),
    views: { DateTimePicker: BrowserDateTimePicker, PdfViewer },
  } satisfies Services;

  return { ...services, letters };
}
