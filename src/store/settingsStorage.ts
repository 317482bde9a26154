import { settingsSchema } from '../planner/validation';
import type { KeyValueStore } from '../services/storage';
import type { Child } from '../types/family';
import type { Settings } from '../types/settings';
import { toIsoDate } from '../utils/dates';

export const SETTINGS_KEY = 'settings';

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

/** A field that is missing or invalid takes its value from `fallback`. */
export async function readSettings(
  keyValueStore: KeyValueStore,
  fallback: Settings,
): Promise<Settings> {
  const stored = parseJsonObject(await keyValueStore.getItem(SETTINGS_KEY));
  const validEntries = Object.entries(settingsSchema.shape)
    .filter(([key, schema]) => schema.safeParse(stored[key]).success)
    .map(([key]) => [key, stored[key]]);
  return { ...fallback, ...Object.fromEntries(validEntries) };
}

export function writeSettings(
  keyValueStore: KeyValueStore,
  settings: Settings,
): Promise<void> {
  return keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
}

/** Never rejects, and never overwrites settings that it could not read. */
export async function initializeSettings(
  keyValueStore: KeyValueStore,
  children: Child[],
  now: Date,
): Promise<Settings> {
  let settings = createDefaultSettings(children, now);
  try {
    settings = await readSettings(keyValueStore, settings);
    await writeSettings(keyValueStore, settings);
  } catch {
    // The list is usable without stored settings; the next update retries.
  }
  return settings;
}
