import type * as DocumentPicker from '@react-native-documents/picker';
import type * as ImagePicker from 'react-native-image-picker';
import { MAX_IMPORT_PAGES } from '../../constants/limits';
import type { LocalFile } from '../files';
import type { Pickers } from '../pickers';
import { deletePath, type FileSystem, toFilePath } from './files';

type DocumentPickerLibrary = Pick<
  typeof DocumentPicker,
  'pick' | 'keepLocalCopy' | 'isErrorWithCode' | 'errorCodes'
>;
type ImagePickerLibrary = Pick<
  typeof ImagePicker,
  'launchCamera' | 'launchImageLibrary'
>;

const PICKER_COPY_PATTERNS = [
  // A `keepLocalCopy` directory, or an image on iOS.
  /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}(\.\w+)?$/i,
  // An image on Android, where the library also leaves a second copy.
  /^rn_image_picker_lib_temp_/,
  // The directory that iOS copies a picked document to.
  /-Inbox$/,
];

/** Deletes everything that the picker libraries have copied into the app. */
export async function deletePickerCopies(fileSystem: FileSystem) {
  const directories = new Set([
    fileSystem.CachesDirectoryPath,
    fileSystem.TemporaryDirectoryPath,
  ]);
  for (const directory of directories) {
    for (const { name, path } of await fileSystem.readDir(directory)) {
      if (PICKER_COPY_PATTERNS.some(pattern => pattern.test(name))) {
        await deletePath(fileSystem, path);
      }
    }
  }
}

function toPhotoFiles({
  errorCode,
  assets = [],
}: ImagePicker.ImagePickerResponse): LocalFile[] {
  if (errorCode) {
    throw new Error(`Image picker failed with errorCode "${errorCode}"`);
  }
  return assets.map(({ uri, type }) => {
    if (!uri) {
      throw new Error('Image picker returned an asset with no uri');
    }
    // The asset's `fileName` is generated, so it is not worth displaying.
    return { path: toFilePath(uri), name: '', mimeType: type ?? 'image/jpeg' };
  });
}

export function createPhonePickers(
  documentPicker: DocumentPickerLibrary,
  imagePicker: ImagePickerLibrary,
): Pickers {
  async function copyDocument({
    uri,
    name,
    type,
  }: DocumentPicker.DocumentPickerResponse): Promise<LocalFile> {
    const [copy] = await documentPicker.keepLocalCopy({
      files: [{ uri, fileName: 'document' }],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    const path = toFilePath(copy.localUri);
    return { path, name: name ?? '', mimeType: type ?? '' };
  }

  return {
    async pickDocuments() {
      try {
        const documents = await documentPicker.pick({
          mode: 'import',
          allowMultiSelection: true,
        });
        return await Promise.all(documents.map(copyDocument));
      } catch (error) {
        if (
          documentPicker.isErrorWithCode(error) &&
          error.code === documentPicker.errorCodes.OPERATION_CANCELED
        ) {
          return [];
        }
        throw error;
      }
    },
    pickPhotos: () =>
      imagePicker
        .launchImageLibrary({
          mediaType: 'photo',
          selectionLimit: MAX_IMPORT_PAGES,
        })
        .then(toPhotoFiles),
    takePhoto: () =>
      imagePicker
        .launchCamera({
          mediaType: 'photo',
          saveToPhotos: false,
          // The default is a sheet, but iOS supports the camera only full screen.
          presentationStyle: 'fullScreen',
        })
        .then(toPhotoFiles),
  };
}
