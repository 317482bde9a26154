import { openPhoneDatabase } from '../../src/services/phone/database';
import { createTestDatabase } from '../support/testDatabase';

/** The value that `pragma temp_store` reports for "memory". */
const TEMP_STORE_MEMORY = 2;

let dependencies;
beforeEach(async () => {
  const connection = await createTestDatabase();
  dependencies = {
    openSqlite: jest.fn(() => connection),
    fileSystem: {
      mkdir: jest.fn(),
      LibraryDirectoryPath: '/Library',
      DocumentDirectoryPath: '/files',
    },
  };
});

test.each([
  ['ios', '/Library/database'],
  ['android', '/files/database'],
])(
  'on %s the database opens in %s, excluded from backup',
  async (platform, location) => {
    await openPhoneDatabase({ ...dependencies, platform });

    expect(dependencies.fileSystem.mkdir).toHaveBeenCalledWith(location, {
      NSURLIsExcludedFromBackupKey: true,
    });
    expect(dependencies.openSqlite).toHaveBeenCalledWith({
      name: 'coatpeg.sqlite',
      location,
    });
  },
);

test('SQLite needs no temporary directory', async () => {
  const connection = await openPhoneDatabase({
    ...dependencies,
    platform: 'android',
  });

  const { rows } = await connection.execute('pragma temp_store');
  expect(rows).toEqual([{ temp_store: TEMP_STORE_MEMORY }]);
});
