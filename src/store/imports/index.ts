import {
  findImport,
  listImports,
  loadComparisonData,
} from '../../database/queries/imports';
import { listImportItems } from '../../database/queries/projection';
import type { LocalFile } from '../../services/files';
import type { IncomingShare } from '../../services/incomingShares';
import type { ImportRecord } from '../../types/imports';
import type { Item } from '../../types/items';
import type {
  ComparisonData,
  ComparisonQuery,
  Review,
} from '../../types/review';
import type { Unsubscribe } from '../../types/subscriptions';
import type { CoreContext, Feature } from '../feature';
import {
  readShare,
  type ReadShareOptions,
  type ReadShareResult,
} from './readShare';
import { type ImportDetails, saveImport, type SaveSummary } from './saveImport';
import { createShareQueue } from './shareQueue';

export interface ImportsState {
  /** The shares that are neither saved nor discarded, oldest first. */
  waitingShares: IncomingShare[];
  /** The oldest waiting share that has never been opened for review. */
  unopenedShareId: string | null;
  /** Incremented when an import is saved. */
  historyRevision: number;
}

export interface ImportsCommands {
  /** Queues `files` as one letter and returns its share id. */
  importFiles(files: LocalFile[]): Promise<string>;
  importText(text: string): Promise<string>;
  readShare(
    shareId: string,
    options?: ReadShareOptions,
  ): Promise<ReadShareResult>;
  loadComparisonData(query: ComparisonQuery): Promise<ComparisonData>;
  /**
   * Saves a review in one transaction, then deletes the share whose id is
   * `details.id`. Resolves to `null` if that share is already saved.
   */
  saveImport(
    details: ImportDetails,
    review: Review,
  ): Promise<SaveSummary | null>;
  discardShare(shareId: string): Promise<void>;
  listImports(limit: number): Promise<ImportRecord[]>;
  getImport(importId: string): Promise<ImportRecord | null>;
  listImportItems(importId: string): Promise<Item[]>;
}

export const initialImportsState: ImportsState = {
  waitingShares: [],
  unopenedShareId: null,
  historyRevision: 0,
};

export function createImportsFeature(
  context: CoreContext,
): Feature<ImportsCommands> {
  const { services, store, runCommand, runQuery, runInBackground } = context;
  const { incomingShares } = services;
  const queue = createShareQueue(context);
  const getToday = () => store.getState().today;
  let unsubscribe: Unsubscribe | undefined;

  const commands: ImportsCommands = {
    importFiles: files => queue.addShare(() => incomingShares.addFiles(files)),
    importText: text => queue.addShare(() => incomingShares.addText(text)),
    readShare: (shareId, options = {}) =>
      readShare(context, queue, shareId, options),
    loadComparisonData: query =>
      runQuery(database => loadComparisonData(database, query, getToday())),
    async saveImport(details, review) {
      const summary = await runCommand(transaction =>
        saveImport(transaction, store.getState(), details, review),
      );
      store.setState(({ imports }) => ({
        imports: { ...imports, historyRevision: imports.historyRevision + 1 },
      }));
      await queue.deleteSavedShare(details.id);
      return summary;
    },
    discardShare: queue.deleteShare,
    listImports: limit => runQuery(database => listImports(database, limit)),
    getImport: importId => runQuery(database => findImport(database, importId)),
    listImportItems: importId =>
      runQuery(database => listImportItems(database, importId, getToday())),
  };

  return {
    commands,
    async initialize() {
      queue.startQueue();
      unsubscribe = incomingShares.subscribe(() =>
        runInBackground(queue.refreshShares()),
      );
    },
    handleForeground: queue.refreshShares,
    dispose: () => unsubscribe?.(),
  };
}
