import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { strToU8, zipSync } from 'fflate';
import { getBlockText } from '../../../src/reading/document';
import { loadLetter } from '../../../src/reading/loadLetter';
import { createFakeLetterServices } from '../../fakes/letterServices';
import { createScriptedReader } from '../../fakes/scriptedReader';

export const SAMPLES_DIRECTORY = join(
  __dirname,
  '../../../dev/samples/letters',
);

export const CONTEXT = {
  today: '2027-01-07',
  locale: 'en-GB',
  sentDateOverride: null,
  children: [
    {
      id: 'sam',
      name: 'Sam',
      schoolName: null,
      yearGroup: 'Year 4',
      className: null,
    },
  ],
};

const BLOCK_PREFIXES = {
  heading: '# ',
  listItem: '- ',
  tableRow: '| ',
  paragraph: '',
};

export function readSample(name: string) {
  return readFileSync(join(SAMPLES_DIRECTORY, name));
}

/** Stores each of `contents` as a file, all misleadingly declared as PDFs. */
export async function storeFiles(...contents: (string | Uint8Array)[]) {
  const { files, listStoredPaths } = createFakeLetterServices({
    now: () => new Date(0),
  });
  const localFiles = await Promise.all(
    contents.map(async (content, index) => ({
      path: await files.writeTemporaryFile(Buffer.from(content)),
      name: `file-${index}.pdf`,
      mimeType: 'application/pdf',
    })),
  );
  return {
    localFiles,
    services: { files, reader: createScriptedReader(files) },
    listStoredPaths,
  };
}

export async function loadContents(...contents: (string | Uint8Array)[]) {
  const { localFiles, services } = await storeFiles(...contents);
  return loadLetter(localFiles, services);
}

/** Returns each block as a line in a Markdown-like notation. */
export async function loadBlocks(...contents: (string | Uint8Array)[]) {
  const { document } = await loadContents(...contents);
  return document.blocks.map(
    block => BLOCK_PREFIXES[block.type] + getBlockText(block),
  );
}

export function createWordFile(body: string, otherParts = {}) {
  const parts = {
    'word/document.xml': `<w:document><w:body>${body}</w:body></w:document>`,
    ...otherParts,
  };
  return zipSync(
    Object.fromEntries(
      Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]),
    ),
  );
}

export function createEmail(body: string, attachments = []) {
  const parts = attachments.map(
    ({
      name,
      content,
      type = 'application/octet-stream',
      disposition = 'attachment',
    }) =>
      `Content-Type: ${type}\nContent-Disposition: ${disposition}; filename="${name}"\n` +
      `Content-Transfer-Encoding: base64\n\n${Buffer.from(content).toString(
        'base64',
      )}`,
  );
  return [
    'MIME-Version: 1.0\nContent-Type: multipart/mixed; boundary=b\n',
    ...[`Content-Type: text/plain\n\n${body}`, ...parts].map(
      part => `--b\n${part}`,
    ),
    '--b--\n',
  ].join('\n');
}
