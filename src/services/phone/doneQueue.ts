import type * as FileSystem from '@dr.pogodin/react-native-fs';
import type { Reminders } from '../reminders';
import type { Spec as SharedStorage } from './specs/NativeSharedStorage';

export type DoneQueue = Pick<Reminders, 'drainDoneQueue'>;

/** Reads the files that the Notifee patch writes for "Done" presses on iOS. */
export function createDoneQueue(
  fileSystem: Pick<typeof FileSystem, 'readDir' | 'readFile' | 'unlink'>,
  sharedStorage: Pick<SharedStorage, 'getCompletedItemsDirectory'>,
): DoneQueue {
  return {
    async drainDoneQueue(completeItem) {
      const directory = await sharedStorage.getCompletedItemsDirectory();
      const files = directory ? await fileSystem.readDir(directory) : [];
      for (const { path } of files) {
        await completeItem(await fileSystem.readFile(path));
        await fileSystem.unlink(path);
      }
    },
  };
}
