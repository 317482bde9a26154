import { readFileSync } from 'node:fs';
import { createTestDatabase } from '../support/testDatabase';
import { expect, test } from './support/preview';

const RELEASE_FIXTURE = 'test/core/fixtures/release-1.0.0.sql';
const DAMAGED_FILE = [...Buffer.from('Not an SQLite file. '.repeat(50))];

/** Returns the bytes of the released database after running `extraSql` on it. */
async function createDatabaseFile(extraSql = '') {
  const { sqlite } = await createTestDatabase();
  sqlite.exec(readFileSync(RELEASE_FIXTURE, 'utf8') + extraSql);
  return [...sqlite.export()];
}

/** Stores `bytes` as the preview's database file, and returns the previous bytes. */
function replaceDatabaseFile(page, bytes) {
  return page.evaluate(async newBytes => {
    const getResult = request =>
      new Promise(resolve => {
        request.onsuccess = () => resolve(request.result);
      });
    const storage = await getResult(indexedDB.open('keyval-store'));
    const transaction = storage.transaction('keyval', 'readwrite');
    const store = transaction.objectStore('keyval');
    const previousBytes = await getResult(store.get('database'));
    store.put(new Uint8Array(newBytes), 'database');
    await new Promise(resolve => {
      transaction.oncomplete = resolve;
    });
    return [...previousBytes];
  }, bytes);
}

test.describe('at launch', () => {
  test.beforeEach(async ({ preview }) => {
    await preview.openWithFamily();
    await preview.restartApp();
  });

  test('a damaged database is reported and not replaced', async ({
    preview,
    page,
  }) => {
    await replaceDatabaseFile(page, DAMAGED_FILE);
    await page.reload();

    await expect(preview.getText('Your list couldn’t be opened')).toBeVisible();
    expect(await replaceDatabaseFile(page, [])).toEqual(DAMAGED_FILE);
  });

  test('"Try again" opens a database that has become readable', async ({
    preview,
    page,
  }) => {
    const intactFile = await replaceDatabaseFile(page, DAMAGED_FILE);
    await page.reload();
    await expect(preview.getButton('Try again')).toBeVisible();

    await replaceDatabaseFile(page, intactFile);
    await preview.getButton('Try again').click();

    await expect(preview.getText('Theo')).toBeVisible();
  });

  test('a database from a newer version asks for an update', async ({
    preview,
    page,
  }) => {
    const newerFile = await createDatabaseFile(
      "insert into kysely_migration values ('9999Future', '2030-01-01');",
    );
    await replaceDatabaseFile(page, newerFile);
    await page.reload();

    await expect(preview.getText('Coatpeg needs an update')).toBeVisible();
  });

  test('damaged settings are reported', async ({ preview, page }) => {
    await page.evaluate(() => localStorage.setItem('settings', '{"sundayTi'));
    await page.reload();

    await expect(preview.toast).toContainText('Some settings couldn’t be read');
  });
});
