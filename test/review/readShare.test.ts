import { ReadingAbortedError } from '../../src/reading/errors';
import { createImportsApp } from '../support/createImportsApp';

const LETTER = 'Please return Sam’s consent form by Friday 15 January.';

let app;
beforeEach(async () => {
  app = await createImportsApp();
});

const getImportsState = () => app.getState().imports;
const readShare = ({ id }, options = {}) =>
  app.core.imports.readShare(id, options);

/** Starts a read that never finishes, and resolves once it has begun. */
function startStalledRead(share) {
  return new Promise(resolve => {
    jest
      .spyOn(app.services.files, 'getSize')
      .mockImplementationOnce(() => new Promise(() => resolve()));
    readShare(share);
  });
}

async function stopDuringRead(share) {
  await startStalledRead(share);
  await app.restart();
}

describe('the queue', () => {
  test('offers shares in order of arrival', async () => {
    const first = await app.shareText(LETTER);
    const second = await app.shareText(LETTER);
    expect(getImportsState().unopenedShareId).toBe(first.id);
    await readShare(first);
    expect(getImportsState().unopenedShareId).toBe(second.id);
  });

  test('offers an unopened share after a restart', async () => {
    const { id } = await app.shareText(LETTER);
    await app.restart();
    expect(getImportsState().unopenedShareId).toBe(id);
  });

  test('keeps an opened share waiting without offering it again', async () => {
    const share = await app.shareText(LETTER);
    await readShare(share);
    await app.restart();
    expect(getImportsState()).toMatchObject({
      waitingShares: [share],
      unopenedShareId: null,
    });
  });

  test('survives a damaged log', async () => {
    const share = await app.shareText(LETTER);
    await app.services.keyValueStore.setItem('openedShares', '{"a');
    await app.restart();
    expect(await readShare(share)).toMatchObject({ status: 'read' });
  });

  test('deletes a discarded share', async () => {
    await app.core.imports.discardShare(
      await app.core.imports.importText(LETTER),
    );
    expect(app.letters.listStoredPaths()).toEqual([]);
  });

  test('deletes orphaned files at launch', async () => {
    await app.services.files.writeTemporaryFile(new Uint8Array(1));
    await app.restart();
    expect(app.letters.listStoredPaths()).toEqual([]);
  });
});

describe('readShare', () => {
  test.each([
    ['empty', '', null],
    ['linkOnly', 'https://example.com/letter.pdf', null],
    ['tooLarge', LETTER, 'tooLarge'],
  ])(
    'deletes a share that is unreadable as %s',
    async (reason, text, failure) => {
      const result = await readShare(await app.shareText(text, failure));
      expect(result).toEqual({ status: 'unreadable', reason });
      expect(app.letters.listStoredPaths()).toEqual([]);
    },
  );

  test('leaves a cancelled share waiting', async () => {
    const share = await app.shareText(LETTER);
    await expect(
      readShare(share, { signal: AbortSignal.abort() }),
    ).rejects.toThrow(ReadingAbortedError);
    expect(getImportsState().waitingShares).toEqual([share]);
  });

  test('returns the rules’ drafts when the model is skipped', async () => {
    const controller = new AbortController();
    Object.assign(app.services.reader, {
      isModelAvailable: async () => true,
      runModel: () => new Promise(() => setTimeout(() => controller.abort())),
    });
    const reading = await readShare(await app.shareText(LETTER), {
      modelSignal: controller.signal,
    });
    expect(reading.initialResult).toMatchObject({
      readerMode: 'rules',
      drafts: [{ kind: 'form', dueDate: '2027-01-15' }],
    });
  });

  test('reads a share that has stopped the app once', async () => {
    const share = await app.shareText(LETTER);
    await stopDuringRead(share);
    expect(await readShare(share)).toMatchObject({ status: 'read' });
  });

  test('deletes a share that has stopped the app twice', async () => {
    const share = await app.shareText(LETTER);
    await stopDuringRead(share);
    await stopDuringRead(share);
    expect(await readShare(share)).toEqual({
      status: 'unreadable',
      reason: 'crashed',
    });
    expect(app.letters.listStoredPaths()).toEqual([]);
  });

  test('does not count overlapping reads as crashes', async () => {
    const share = await app.shareText(LETTER);
    await startStalledRead(share);
    await startStalledRead(share);
    expect(await readShare(share)).toMatchObject({ status: 'read' });
  });
});
