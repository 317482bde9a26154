import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/**
 * Directories that native code writes while JavaScript may not be running.
 * Paths are absolute, with no URI scheme, and can change between launches.
 *
 * Each share is a directory, `<inbox>/<id>/`, where `id` is a lower-case UUID.
 * It holds the shared files and `manifest.json`, which is written last and
 * atomically:
 *
 *     {
 *       "receivedAt": "2027-03-01T08:15:30.000Z",
 *       "files": [
 *         {"fileName": "0.pdf", "name": "Trip.pdf", "mimeType": "application/pdf"}
 *       ],
 *       "failure": null
 *     }
 *
 * - `fileName` is relative to the share's directory: the attachment's index and
 *   an extension for its MIME type. It is never derived from `name`.
 * - `name` is the sender's file name or subject, or "".
 * - Shared text and web links are UTF-8 files with the type "text/plain".
 * - `failure` is "tooLarge" or "copyFailed" if an attachment was not stored.
 *   `files` then lists the other attachments and can be empty.
 *
 * A directory with no manifest is either abandoned or still being written by
 * another process, so delete it only when it is old.
 */
export interface Spec extends TurboModule {
  /** Creates the directory if necessary. It is excluded from backups. */
  getInboxDirectory(): Promise<string>;
  /**
   * The directory in which each "Done" press on an iOS notification leaves one
   * UTF-8 file containing the item id. Creates it if necessary. Resolves to
   * `null` on Android, where a headless task handles the press.
   */
  getCompletedItemsDirectory(): Promise<string | null>;
  /**
   * Emitted when the app's own process stores a share. The iOS share extension
   * is another process, so also list the inbox at launch and on foreground.
   */
  readonly onShareReceived: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeSharedStorage');
