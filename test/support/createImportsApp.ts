import { NO_EDITS } from '../../src/planner/review/edits';
import { createTestCore } from './createTestCore';

/** Starts a core with Sam and Mia at one school, and a reader with no model. */
export async function createImportsApp(options = {}) {
  const reader = { isModelAvailable: async () => false };
  const app = await createTestCore({ reader, ...options });
  for (const name of ['Sam', 'Mia']) {
    await app.addChild({ name, schoolName: 'Oakfield Primary' });
  }

  /** Shares `text` in from another app, and returns the share. */
  async function shareText(text, failure = null) {
    const file = {
      bytes: new TextEncoder().encode(text),
      name: '',
      mimeType: 'text/plain',
    };
    const share = await app.letters.receiveShare([file], failure);
    await app.core.waitUntilIdle();
    return share;
  }

  function saveShare(
    { id, receivedAt },
    guesses,
    { edits = NO_EDITS, letterHash = 'hash' } = {},
  ) {
    const details = {
      id,
      receivedAt,
      fileName: 'Trip.pdf',
      mimeType: 'application/pdf',
      readerMode: 'rules',
    };
    return app.core.imports.saveImport(details, { letterHash, guesses, edits });
  }

  /** Saves `guesses` as the review of a new share, and returns its id. */
  async function saveLetter(guesses, reviewOptions = {}) {
    const share = await shareText('A letter');
    await saveShare(share, guesses, reviewOptions);
    return share.id;
  }

  return Object.assign(app, { shareText, saveShare, saveLetter });
}
