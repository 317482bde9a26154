import type { FileStore, LocalFile } from '../../src/services/files';
import type { Pickers } from '../../src/services/pickers';

type ChooserOptions = Partial<
  Pick<HTMLInputElement, 'accept' | 'multiple' | 'capture'>
>;

/** Opens the browser's file chooser. Resolves to `[]` when it is cancelled. */
export function chooseFiles(options: ChooserOptions): Promise<File[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', ...options });
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export function createBrowserPickers(files: FileStore): Pickers {
  async function copyFile(file: File): Promise<LocalFile> {
    const bytes = new Uint8Array(await file.arrayBuffer());
    const path = await files.writeTemporaryFile(bytes);
    return { path, name: file.name, mimeType: file.type };
  }

  const pickFiles = async (options: ChooserOptions) =>
    Promise.all((await chooseFiles(options)).map(copyFile));

  return {
    pickDocuments: () => pickFiles({ multiple: true }),
    pickPhotos: () => pickFiles({ accept: 'image/*', multiple: true }),
    takePhoto: () => pickFiles({ accept: 'image/*', capture: 'environment' }),
  };
}
