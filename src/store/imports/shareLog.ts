import { z } from 'zod';
import type { KeyValueStore } from '../../services/storage';

const STORAGE_KEY = 'openedShares';

const entriesSchema = z.array(z.tuple([z.string(), z.number()]));

/**
 * Records which shares have been opened, and how many consecutive reads of each
 * were interrupted by the process ending. Storage errors are ignored: at worst
 * a share opens twice, whereas failing would block its review.
 */
export function createShareLog(keyValueStore: KeyValueStore) {
  let interruptionCounts = new Map<string, number>();
  /** Has one entry for each read, since a cancelled one can overlap the next. */
  const activeShareIds: string[] = [];

  /** Stores each active read as interrupted, in case the process ends. */
  function persistEntries(): Promise<void> {
    const entries = Array.from(interruptionCounts, ([shareId, count]) => [
      shareId,
      activeShareIds.includes(shareId) ? count + 1 : count,
    ]);
    return keyValueStore
      .setItem(STORAGE_KEY, JSON.stringify(entries))
      .catch(() => undefined);
  }

  return {
    async loadEntries() {
      try {
        const json = (await keyValueStore.getItem(STORAGE_KEY)) ?? '[]';
        interruptionCounts = new Map(entriesSchema.parse(JSON.parse(json)));
      } catch {
        interruptionCounts = new Map();
      }
    },
    isOpened: (shareId: string) => interruptionCounts.has(shareId),
    /** Marks the share as opened at once. Resolves to its interruption count. */
    async beginRead(shareId: string): Promise<number> {
      const count = interruptionCounts.get(shareId) ?? 0;
      interruptionCounts.set(shareId, count);
      activeShareIds.push(shareId);
      await persistEntries();
      return count;
    },
    async endRead(shareId: string) {
      activeShareIds.splice(activeShareIds.indexOf(shareId), 1);
      if (interruptionCounts.has(shareId)) {
        interruptionCounts.set(shareId, 0);
      }
      await persistEntries();
    },
    async deleteEntry(shareId: string) {
      interruptionCounts.delete(shareId);
      await persistEntries();
    },
  };
}
