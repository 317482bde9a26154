import { settingsSchema } from '../planner/validation';
import type { KeyValueStore } from '../services/storage';
import type { Child } from '../types/family';
import type { Settings } from '../types/settings';
import { toIsoDate } from '../utils/dates';
import type { AppState } from './state';

export const SETTINGS_KEY = 'settings';

/** Allows missing fields, which an earlier release did not store. */
const intactSettingsSchema = settingsSchema
  .partial()
  .required({ firstLaunchAt: true });

/** A family that has children has launched the app and been onboarded before. */
function createDefaultSettings(children: Child[], now: Date): Settings {
  return {
    firstLaunchAt: children[0]?.createdAt ?? now.toISOString(),
    isOnboardingComplete: children.length > 0,
    sundayReminder: false,
    sundayTime: '19:00',
    dayBeforeReminder: false,
    dayBeforeTime: '07:30',
    hasRequestedNotifications: false,
    messageFormat: 'byDay',
    calendar: null,
    yearGroupsConfirmedOn: toIsoDate(now),
  };
}

function parseJsonObject(json: string | null): Record<string, unknown> {
  try {
    return { ...JSON.parse(json ?? '{}') };
  } catch {
    return {};
  }
}

async function readStoredSettings(keyValueStore: KeyValueStore) {
  return parseJsonObject(await keyValueStore.getItem(SETTINGS_KEY));
}

/** A field that is missing or invalid takes its value from `fallback`. */
function mergeSettings(
  stored: Record<string, unknown>,
  fallback: Settings,
): Settings {
  const validEntries = Object.entries(settingsSchema.shape)
    .filter(([key, schema]) => schema.safeParse(stored[key]).success)
    .map(([key]) => [key, stored[key]]);
  return { ...fallback, ...Object.fromEntries(validEntries) };
}

export async function readSettings(
  keyValueStore: KeyValueStore,
  fallback: Settings,
): Promise<Settings> {
  return mergeSettings(await readStoredSettings(keyValueStore), fallback);
}

export function writeSettings(
  keyValueStore: KeyValueStore,
  settings: Settings,
): Promise<void> {
  return keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
}

/** Never rejects, and writes nothing after a storage error. */
export async function initializeSettings(
  keyValueStore: KeyValueStore,
  children: Child[],
  now: Date,
): Promise<Pick<AppState, 'settings' | 'hadUnreadableSettings'>> {
  let settings = createDefaultSettings(children, now);
  let isIntact = false;
  try {
    const stored = await readStoredSettings(keyValueStore);
    isIntact = intactSettingsSchema.safeParse(stored).success;
    settings = mergeSettings(stored, settings);
    await writeSettings(keyValueStore, settings);
  } catch {
    // The list is usable without stored settings; the next update retries.
  }
  return { settings, hadUnreadableSettings: children.length > 0 && !isIntact };
}
