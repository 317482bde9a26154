import { createTestCore } from './createTestCore';

/** Starts a core with Sam and Mia at one school, and a reader with no model. */
export async function createImportsApp(options = {}) {
  const reader = { isModelAvailable: async () => false };
  const app = await createTestCore({ reader, ...options });
  for (const name of ['Sam', 'Mia']) {
    await app.addChild({ name, schoolName: 'Oakfield Primary' });
  }

  return Object.assign(app, {
    /** Shares `text` in from another app, and returns the share. */
    async shareText(text, failure = null) {
      const file = {
        bytes: new TextEncoder().encode(text),
        name: '',
        mimeType: 'text/plain',
      };
      const share = await app.letters.receiveShare([file], failure);
      await app.core.waitUntilIdle();
      return share;
    },
  });
}
