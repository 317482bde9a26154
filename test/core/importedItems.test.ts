import { openDatabase } from '../../src/database/openDatabase';
import { insertImport } from '../../src/database/queries/imports';
import { createItem } from '../../src/store/operations/items';
import { buildItemFields, buildWeekly } from '../support/builders';
import { createTestCore } from '../support/createTestCore';
import { deleteItemOn, setDoneOn, updateFutureFrom } from './support/actions';

const SOURCE = {
  importId: 'import-1',
  sourceSnippet: 'PE is on Tuesday.',
  sourceKey: 'key-1',
};
let app;

async function addImportedItem(recurrences) {
  const database = await openDatabase(app.database);
  const now = app.services.clock.now().toISOString();
  const { id: childId } = await app.addChild();
  await insertImport(database, {
    id: SOURCE.importId,
    fileName: 'Newsletter.pdf',
    mimeType: 'application/pdf',
    receivedAt: now,
    readerMode: 'rules',
    itemCount: 1,
    updatedCount: 0,
  });
  const fields = buildItemFields({ childId, dueDate: '2027-01-12' });
  await createItem(
    { database, now, today: app.getState().today },
    fields,
    recurrences,
    SOURCE,
  );
}

const listImportItems = () => app.core.imports.listImportItems(SOURCE.importId);

beforeEach(async () => {
  app = await createTestCore();
});

test('an import lists a running series by its next open occurrence', async () => {
  await addImportedItem([buildWeekly(2)]);
  await app.setTime('2027-01-21');
  await setDoneOn(app, '2027-02-09');
  expect(await listImportItems()).toMatchObject([{ dueDate: '2027-01-26' }]);
});

test('an import lists an ended series by its last occurrence', async () => {
  await addImportedItem([buildWeekly(2)]);
  await deleteItemOn(app, '2027-01-26', 'future');
  await app.setTime('2027-03-01');
  expect(await listImportItems()).toMatchObject([{ dueDate: '2027-01-19' }]);
});

test('a one-off item that becomes a series keeps its source', async () => {
  await addImportedItem([]);
  const { itemId } = await updateFutureFrom(app, '2027-01-12', {}, [
    buildWeekly(2),
  ]);
  expect(await listImportItems()).toMatchObject([
    { id: itemId, sourceSnippet: SOURCE.sourceSnippet },
  ]);
});
