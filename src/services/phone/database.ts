import type * as FileSystem from '@dr.pogodin/react-native-fs';
import type { open } from '@op-engineering/op-sqlite';
import type { SqlConnection } from '../storage';

interface DatabaseDependencies {
  openSqlite: typeof open;
  fileSystem: Pick<
    typeof FileSystem,
    'mkdir' | 'DocumentDirectoryPath' | 'LibraryDirectoryPath'
  >;
  platform: 'ios' | 'android';
}

/** Opens the database in a private directory that iCloud does not back up. */
export async function openPhoneDatabase({
  openSqlite,
  fileSystem,
  platform,
}: DatabaseDependencies): Promise<SqlConnection> {
  const parentDirectory =
    platform === 'ios'
      ? fileSystem.LibraryDirectoryPath
      : fileSystem.DocumentDirectoryPath;
  const location = `${parentDirectory}/database`;
  await fileSystem.mkdir(location, { NSURLIsExcludedFromBackupKey: true });
  const connection = openSqlite({ name: 'coatpeg.sqlite', location });
  // op-sqlite sets no temporary directory, and Android may offer no writable
  // default, so a large statement journal or sort would fail with SQLITE_IOERR.
  await connection.execute('pragma temp_store = memory');
  return connection;
}
