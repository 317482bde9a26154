import { createCore } from '../../src/store/createCore';
import { ReadOnlyError, ValidationError } from '../../src/store/errors';
import { buildWeekly } from '../support/builders';
import { createImportsApp } from '../support/createImportsApp';
import { buildDraft, buildEdits } from '../support/reviewBuilders';
import { isWriteStatement } from '../support/testDatabase';

let app;
let childIds;
beforeEach(async () => {
  app = await createImportsApp();
  childIds = app.getState().children.map(child => child.id);
});

const buildTrip = (overrides = {}) =>
  buildDraft({ childIds: [childIds[0]], ...overrides });
const buildKit = (overrides = {}) =>
  buildTrip({
    id: 'kit',
    title: 'PE kit',
    kind: 'kit',
    dueDate: '2027-03-02',
    recurrence: buildWeekly(2, { isTermTimeOnly: true }),
    ...overrides,
  });
const buildClosure = () =>
  buildTrip({
    id: 'closure',
    title: 'INSET day',
    dueDate: '2027-03-09',
    isSchoolClosure: true,
  });
const listMarchItems = () => app.listItems('2027-03-01', '2027-03-31');

describe('saveImport', () => {
  test('creates one item for each child, with its source', async () => {
    const importId = await app.saveLetter([
      buildTrip({ childIds, sourceLine: 'We visit the farm.' }),
    ]);
    const source = { importId, sourceSnippet: 'We visit the farm.' };
    expect(await app.core.imports.listImportItems(importId)).toMatchObject([
      source,
      source,
    ]);
  });

  test('records the import under its share id', async () => {
    const id = await app.saveLetter([buildTrip({ childIds })]);
    expect(await app.core.imports.listImports(10)).toMatchObject([
      { id, itemCount: 2 },
    ]);
  });

  test('deletes the document', async () => {
    await app.saveLetter([buildTrip()]);
    expect(app.letters.listStoredPaths()).toEqual([]);
  });

  test('saves a repeat as a series that skips the letter’s closure', async () => {
    await app.saveLetter([buildKit(), buildClosure()]);
    const occurrences = (await listMarchItems()).filter(item => item.seriesId);
    expect(occurrences.map(item => item.dueDate.slice(8))).toEqual([
      '02',
      '16',
      '23',
      '30',
    ]);
  });

  test('saves once when called twice', async () => {
    const share = await app.shareText('A letter');
    const edits = buildEdits(buildTrip(), { isChecked: true });
    await Promise.all(
      [1, 2].map(() => app.saveShare(share, [buildTrip()], { edits })),
    );
    expect(await listMarchItems()).toHaveLength(1);
  });

  test('rejects a checked draft that has no child', async () => {
    await expect(app.saveLetter([buildTrip({ childIds: [] })])).rejects.toThrow(
      ValidationError,
    );
  });

  test('keeps the share waiting in read-only mode', async () => {
    app = await createImportsApp({ isPurchased: false });
    await app.enterForeground('2027-02-01T09:00');
    await expect(app.saveLetter([])).rejects.toThrow(ReadOnlyError);
    expect(app.getState().imports.waitingShares).toHaveLength(1);
  });

  test('changes nothing when any one of its writes fails', async () => {
    const share = await app.shareText('A letter');
    const guesses = [buildTrip({ childIds }), buildKit(), buildClosure()];
    let failureCount = 0;
    for (;;) {
      let writeCount = 0;
      app.database.failStatements(
        sql => isWriteStatement(sql) && writeCount++ === failureCount,
      );
      const [result] = await Promise.allSettled([
        app.saveShare(share, guesses),
      ]);
      app.database.stopFailing();
      if (result.status === 'fulfilled') {
        break;
      }
      expect(result.reason.message).toBe('database or disk is full');
      failureCount += 1;
      await app.restart();
      expect(await listMarchItems()).toEqual([]);
      expect(app.getState()).toMatchObject({
        holidays: [],
        imports: { waitingShares: [share] },
      });
    }
    expect(failureCount).toBeGreaterThan(5);
  });

  test('deletes the document at the next launch if the app stops after the commit', async () => {
    await new Promise(stopApp => {
      jest
        .spyOn(app.services.incomingShares, 'deleteShare')
        .mockImplementationOnce(() => new Promise(() => stopApp()));
      app.saveLetter([buildTrip()]);
    });
    const core = await createCore(app.services);
    await core.waitUntilIdle();

    expect(await listMarchItems()).toHaveLength(1);
    expect(core.store.getState().imports.waitingShares).toEqual([]);
    expect(app.letters.listStoredPaths()).toEqual([]);
  });

  test('retries a failed deletion at the next foreground', async () => {
    jest
      .spyOn(app.services.incomingShares, 'deleteShare')
      .mockRejectedValueOnce(new Error('EBUSY'));
    await app.saveLetter([buildTrip()]);
    await app.enterForeground();
    expect(app.letters.listStoredPaths()).toEqual([]);
  });
});

describe('a later letter', () => {
  test('adds nothing if it is the same one and its item was renamed and moved', async () => {
    await app.saveLetter([buildTrip()]);
    const [item] = await listMarchItems();
    await app.core.items.updateItem(item.id, {
      changes: { title: 'Lambs', dueDate: '2027-03-18' },
      scope: 'occurrence',
    });
    await app.saveLetter([buildTrip()]);
    expect(await listMarchItems()).toHaveLength(1);
  });

  test.each([
    ['the same repeat', {}],
    ['one projected occurrence', { recurrence: null, dueDate: '2027-03-23' }],
  ])('adds nothing for %s of a series', async (_name, overrides) => {
    await app.saveLetter([buildKit()]);
    await app.saveLetter([buildKit(overrides)], { letterHash: 'other' });
    expect(await listMarchItems()).toHaveLength(5);
  });

  test('moves a trip and keeps its id', async () => {
    await app.saveLetter([buildTrip()]);
    const [{ id }] = await listMarchItems();
    const scheduleChange = { type: 'moved', previousDate: null };
    await app.saveLetter(
      [buildTrip({ dueDate: '2027-03-24', scheduleChange })],
      {
        letterHash: 'other',
      },
    );
    expect(await listMarchItems()).toMatchObject([
      { id, dueDate: '2027-03-24' },
    ]);
  });

  test('records how many items it changed', async () => {
    await app.saveLetter([buildTrip()]);
    const scheduleChange = { type: 'moved', previousDate: null };
    const importId = await app.saveLetter(
      [buildTrip({ dueDate: '2027-03-24', scheduleChange })],
      { letterHash: 'other' },
    );
    expect(await app.core.imports.getImport(importId)).toMatchObject({
      itemCount: 0,
      updatedCount: 1,
    });
  });

  test('cancels one projected occurrence', async () => {
    await app.saveLetter([buildKit()]);
    const scheduleChange = { type: 'cancelled', previousDate: '2027-03-23' };
    const guess = buildTrip({
      subject: 'PE',
      dueDate: '2027-03-23',
      scheduleChange,
    });
    await app.saveLetter([guess], {
      letterHash: 'other',
      edits: buildEdits(guess, { isChecked: true }),
    });
    expect((await listMarchItems()).map(item => item.dueDate.slice(8))).toEqual(
      ['02', '09', '16', '30'],
    );
  });
});

test('listImports returns the newest imports up to the limit', async () => {
  await app.saveLetter([]);
  await app.setTime('2027-01-08T09:00');
  const id = await app.saveLetter([]);
  expect(await app.core.imports.listImports(1)).toMatchObject([{ id }]);
});
