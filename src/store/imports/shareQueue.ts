import { findImport } from '../../database/queries/imports';
import type { IncomingShare } from '../../services/incomingShares';
import { NotFoundError } from '../errors';
import type { CoreContext } from '../feature';
import { createSerialQueue } from '../taskTracker';
import { createShareLog } from './shareLog';

export type ShareQueue = ReturnType<typeof createShareQueue>;

/** Mirrors the shares on disk into the store. */
export function createShareQueue({
  services: { incomingShares, keyValueStore },
  store,
  runQuery,
  runInBackground,
}: CoreContext) {
  const log = createShareLog(keyValueStore);
  // Serialized so that a stale listing cannot restore a deleted share.
  const enqueue = createSerialQueue();

  const getShares = () => store.getState().imports.waitingShares;

  function publishShares(waitingShares: IncomingShare[]): void {
    const unopened = waitingShares.find(share => !log.isOpened(share.id));
    store.setState(({ imports }) => ({
      imports: {
        ...imports,
        waitingShares,
        unopenedShareId: unopened?.id ?? null,
      },
    }));
  }

  function hideShare(shareId: string): void {
    publishShares(getShares().filter(share => share.id !== shareId));
  }

  async function deleteFromDisk(shareId: string): Promise<void> {
    await incomingShares.deleteShare(shareId);
    hideShare(shareId);
    await log.deleteEntry(shareId);
  }

  /** Also deletes each share that the app saved just before it was stopped. */
  async function loadShares(): Promise<void> {
    const waitingShares: IncomingShare[] = [];
    const savedShareIds: string[] = [];
    for (const share of await incomingShares.listShares()) {
      if (await runQuery(database => findImport(database, share.id))) {
        savedShareIds.push(share.id);
      } else {
        waitingShares.push(share);
      }
    }
    publishShares(waitingShares);
    await Promise.all(savedShareIds.map(deleteFromDisk));
  }

  return {
    /** Queues the launch tasks, without delaying the launch. */
    startQueue(): void {
      runInBackground(enqueue(log.loadEntries));
      runInBackground(enqueue(() => incomingShares.deleteOrphanedFiles()));
    },
    refreshShares: () => enqueue(loadShares),
    getShare(shareId: string): IncomingShare {
      const share = getShares().find(({ id }) => id === shareId);
      if (!share) {
        throw new NotFoundError('waiting share', shareId);
      }
      return share;
    },
    addShare: (storeShare: () => Promise<IncomingShare>) =>
      enqueue(async () => {
        const share = await storeShare();
        publishShares([...getShares(), share]);
        return share.id;
      }),
    deleteShare: (shareId: string) => enqueue(() => deleteFromDisk(shareId)),
    /** Never rejects: `refreshShares` retries a failed deletion. */
    deleteSavedShare: (shareId: string) =>
      enqueue(() => deleteFromDisk(shareId).catch(() => hideShare(shareId))),
    beginRead(shareId: string): Promise<number> {
      const interruptionCount = log.beginRead(shareId);
      publishShares(getShares());
      return interruptionCount;
    },
    endRead: log.endRead,
  };
}
