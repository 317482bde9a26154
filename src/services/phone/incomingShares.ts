import { z } from 'zod';
import { createId } from '../../utils/ids';
import type { Clock } from '../device';
import type { LocalFile } from '../files';
import type { IncomingShare, IncomingShares } from '../incomingShares';
import { deletePath, type FileSystem, getTemporaryDirectory } from './files';
import { deletePickerCopies } from './pickers';
import type { Spec as SharedStorage } from './specs/NativeSharedStorage';

const MANIFEST_NAME = 'manifest.json';

/** A younger directory with no manifest may belong to a running extension. */
const ABANDONED_SHARE_AGE_MS = 60 * 60 * 1000;

/** The format is documented in `specs/NativeSharedStorage.ts`. */
const manifestSchema = z.object({
  receivedAt: z.iso.datetime(),
  files: z.array(
    z.object({ fileName: z.string(), name: z.string(), mimeType: z.string() }),
  ),
  failure: z.enum(['tooLarge', 'copyFailed']).nullable().default(null),
});

type Manifest = z.infer<typeof manifestSchema>;

interface PendingFile extends Omit<LocalFile, 'path'> {
  writeTo(path: string): Promise<void>;
}

/** On iOS, `Image` appends ".png" to a file URL that has no extension. */
function getExtension(mimeType: string): string {
  return /^\w+\/(\w+)$/.exec(mimeType)?.[1] ?? 'bin';
}

function toShare(id: string, directory: string, manifest: Manifest) {
  const files = manifest.files.map(({ fileName, ...file }) => ({
    ...file,
    path: `${directory}/${fileName}`,
  }));
  return { ...manifest, id, files };
}

export function createPhoneIncomingShares(
  fileSystem: FileSystem,
  sharedStorage: Pick<SharedStorage, 'getInboxDirectory' | 'onShareReceived'>,
  clock: Clock,
): IncomingShares {
  const getShareDirectory = async (shareId: string) =>
    `${await sharedStorage.getInboxDirectory()}/${shareId}`;

  async function listShareDirectories() {
    const inboxDirectory = await sharedStorage.getInboxDirectory();
    const entries = await fileSystem.readDir(inboxDirectory);
    return Promise.all(
      entries
        .filter(entry => entry.isDirectory())
        .map(async ({ name, path, mtime }) => ({
          id: name,
          path,
          modifiedAt: mtime ?? clock.now(),
          hasManifest: await fileSystem.exists(`${path}/${MANIFEST_NAME}`),
        })),
    );
  }

  /** An invalid manifest yields a failed share, so that the user is told. */
  async function readManifest(
    directory: string,
    modifiedAt: Date,
  ): Promise<Manifest> {
    const json = await fileSystem.readFile(`${directory}/${MANIFEST_NAME}`);
    try {
      return manifestSchema.parse(JSON.parse(json));
    } catch {
      const receivedAt = modifiedAt.toISOString();
      return { receivedAt, files: [], failure: 'copyFailed' };
    }
  }

  async function storeShare(files: PendingFile[]): Promise<IncomingShare> {
    const id = createId();
    const directory = await getShareDirectory(id);
    const manifestPath = `${directory}/${MANIFEST_NAME}`;
    const manifest: Manifest = {
      receivedAt: clock.now().toISOString(),
      files: [],
      failure: null,
    };
    try {
      await fileSystem.mkdir(directory);
      for (const [index, { name, mimeType, writeTo }] of files.entries()) {
        const fileName = `${index}.${getExtension(mimeType)}`;
        await writeTo(`${directory}/${fileName}`);
        manifest.files.push({ fileName, name, mimeType });
      }
      const partialPath = `${manifestPath}.partial`;
      await fileSystem.writeFile(partialPath, JSON.stringify(manifest));
      await fileSystem.moveFile(partialPath, manifestPath);
    } catch (error) {
      await deletePath(fileSystem, directory);
      throw error;
    }
    return toShare(id, directory, manifest);
  }

  return {
    async listShares() {
      const shares = await Promise.all(
        (await listShareDirectories())
          .filter(directory => directory.hasManifest)
          .map(async ({ id, path, modifiedAt }) =>
            toShare(id, path, await readManifest(path, modifiedAt)),
          ),
      );
      return shares.sort(
        (first, second) =>
          Date.parse(first.receivedAt) - Date.parse(second.receivedAt),
      );
    },

    async addFiles(files) {
      const share = await storeShare(
        files.map(file => ({
          ...file,
          writeTo: path => fileSystem.moveFile(file.path, path),
        })),
      );
      // The share is stored, and `deleteOrphanedFiles` retries at next launch.
      await deletePickerCopies(fileSystem).catch(() => undefined);
      return share;
    },

    addText: text =>
      storeShare([
        {
          name: '',
          mimeType: 'text/plain',
          writeTo: path => fileSystem.writeFile(path, text),
        },
      ]),

    deleteShare: async shareId =>
      deletePath(fileSystem, await getShareDirectory(shareId)),

    async deleteOrphanedFiles() {
      await deletePath(fileSystem, getTemporaryDirectory(fileSystem));
      await deletePickerCopies(fileSystem);
      for (const directory of await listShareDirectories()) {
        const ageMs = clock.now().getTime() - directory.modifiedAt.getTime();
        if (!directory.hasManifest && ageMs > ABANDONED_SHARE_AGE_MS) {
          await deletePath(fileSystem, directory.path);
        }
      }
    },

    subscribe(listener) {
      const subscription = sharedStorage.onShareReceived(listener);
      return () => subscription.remove();
    },
  };
}
