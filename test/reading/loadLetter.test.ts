import { strToU8, zipSync } from 'fflate';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_CHARACTERS,
} from '../../src/constants/limits';
import { ReadingAbortedError } from '../../src/reading/errors';
import { loadLetter } from '../../src/reading/loadLetter';
import {
  createScriptedImage,
  createScriptedPdf,
} from '../fakes/scriptedReader';
import {
  createWordFile,
  loadBlocks,
  loadContents,
  readSample,
  storeFiles,
} from './support/letters';
import { createPage, createTextPdf, placeLines } from './support/pages';
import { simulateSlowDevice } from './support/slowDevice';

const SENTENCE = 'Please return the consent form by Friday 15 January.';
const RUNS = placeLines(50, 400, [SENTENCE]);
const createPhoto = text =>
  createScriptedImage(createPage(placeLines(50, 400, [text])));

/** Returns a Word file that inflates to 30 MB but declares 100 bytes. */
function createZipBomb() {
  const archive = Buffer.from(createWordFile(' '.repeat(30_000_000)));
  archive.writeUInt32LE(100, 22);
  archive.writeUInt32LE(100, archive.lastIndexOf('PK\x01\x02') + 24);
  return archive;
}

test('formats are detected from content, not from the name or MIME type', async () => {
  const samples = [
    'class-letter.docx',
    'parents-evening.eml',
    'clubs.html',
    'farm-trip-moved.txt',
  ];
  const { files } = await loadContents(
    createTextPdf(RUNS),
    createPhoto(SENTENCE),
    ...samples.map(readSample),
  );
  expect(files.map(file => file.format)).toEqual([
    'pdf',
    'image',
    'word',
    'email',
    'html',
    'text',
  ]);
});

test.each([
  ['a file of no bytes', () => '', 'empty'],
  ['white space', () => ' \n\u00a0\n', 'empty'],
  ['a photo with no text', () => createScriptedImage(), 'empty'],
  [
    'a password-protected PDF',
    () => createScriptedPdf({ errorCode: 'locked' }),
    'locked',
  ],
  [
    'a password-protected Word file',
    () =>
      Buffer.concat([
        Buffer.from('d0cf11e0a1b11ae1', 'hex'),
        Buffer.from('EncryptedPackage', 'utf16le'),
      ]),
    'locked',
  ],
  ['a truncated PDF', () => createTextPdf(RUNS).subarray(0, 40), 'corrupt'],
  [
    'a truncated Word file',
    () => readSample('class-letter.docx').subarray(0, 900),
    'corrupt',
  ],
  ['HTML nested without end', () => '<div>'.repeat(100_000), 'corrupt'],
  [
    'a spreadsheet',
    () => zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') }),
    'unknownFormat',
  ],
  ['binary data', () => Uint8Array.of(1, 0, 2, 0, 200), 'unknownFormat'],
  [
    'text that is not Unicode',
    () => Buffer.from('Pay £5 today.', 'latin1'),
    'unknownEncoding',
  ],
  ['too much markup', () => `<p>Hello${' '.repeat(6_000_000)}`, 'tooMuchText'],
  ['a bare link', () => 'https://example.org/newsletter\n', 'linkOnly'],
  ['too much text', () => 'a'.repeat(MAX_IMPORT_CHARACTERS + 1), 'tooMuchText'],
  [
    'too much text in HTML',
    () => '<p>Some words.</p>'.repeat(50_000),
    'tooMuchText',
  ],
  ['too many empty elements', () => '<p></p>'.repeat(500_001), 'tooMuchText'],
  [
    'an email of too many lines',
    () => `MIME-Version: 1.0${'\n'.repeat(1_000_001)}`,
    'tooMuchText',
  ],
  ['a zip bomb', createZipBomb, 'tooMuchText'],
])('%s is rejected with its cause', async (_, createContent, reason) => {
  await expect(loadContents(createContent())).rejects.toMatchObject({
    name: 'UnreadableFileError',
    reason,
  });
});

test('an oversized file is rejected without being read', async () => {
  const { localFiles, services } = await storeFiles(SENTENCE);
  const files = {
    ...services.files,
    getSize: async () => MAX_IMPORT_BYTES + 1,
    readBytes: jest.fn(),
  };
  await expect(
    loadLetter(localFiles, { ...services, files }),
  ).rejects.toMatchObject({ reason: 'tooLarge' });
  expect(files.readBytes).not.toHaveBeenCalled();
});

test('several photos are one letter, in order', async () => {
  expect(
    await loadBlocks(
      createPhoto('The first page.'),
      createPhoto('The second page.'),
    ),
  ).toEqual(['The first page.', 'The second page.']);
});

test('one unreadable file of several becomes a notice', async () => {
  const { notices } = await loadContents(SENTENCE, '%PDF-1.7');
  expect(notices).toEqual([
    { type: 'fileOmitted', fileName: 'file-1.pdf', reason: 'corrupt' },
  ]);
});

test('the page limit is shared by all the files', async () => {
  const pdf = createTextPdf(...Array(12).fill(RUNS));
  const { document, notices } = await loadContents(
    pdf,
    pdf,
    createPhoto(SENTENCE),
  );
  expect(document.blocks).toHaveLength(20);
  expect(notices).toEqual([
    { type: 'pagesOmitted', readCount: 20, totalCount: 25 },
  ]);
});

test('only pages without a text layer are recognized', async () => {
  const stamp = createPage(placeLines(50, 800, ['Scanned by an app']));
  const { localFiles, services } = await storeFiles(
    createScriptedPdf({
      pages: [
        { extracted: createPage(RUNS) },
        { extracted: stamp, recognized: createPage(RUNS) },
      ],
    }),
  );
  const onProgress = jest.fn();
  const { document } = await loadLetter(localFiles, services, { onProgress });
  expect(document.blocks.map(block => block.text)).toEqual([
    SENTENCE,
    SENTENCE,
  ]);
  expect(onProgress.mock.calls.flat()).toEqual([
    { stage: 'extracting', completedCount: 0, totalCount: 2 },
    { stage: 'extracting', completedCount: 1, totalCount: 2 },
    { stage: 'recognizing', completedCount: 1, totalCount: 2 },
  ]);
});

test("a poster's text layer is completed with the words in its pictures", async () => {
  const title = placeLines(50, 100, ['BOOK FAIR'], 40);
  const recognized = createPage([
    ...title,
    ...placeLines(50, 300, ['Tuesday 2 March'], 20),
  ]);
  expect(
    await loadBlocks(
      createScriptedPdf({
        pages: [{ extracted: createPage(title), recognized }],
      }),
    ),
  ).toEqual(['# BOOK FAIR', 'Tuesday 2 March']);
});

test('aborting rejects without waiting for the page in progress', async () => {
  const { localFiles, services } = await storeFiles(createPhoto(SENTENCE));
  const controller = new AbortController();
  const reader = {
    ...services.reader,
    recognizeImage: () => new Promise(() => controller.abort()),
  };
  await expect(
    loadLetter(
      localFiles,
      { ...services, reader },
      { signal: controller.signal },
    ),
  ).rejects.toBeInstanceOf(ReadingAbortedError);
});

test('long text yields to the event loop while it is parsed', async () => {
  let timerCount = 0;
  const timer = setInterval(() => (timerCount += 1), 0);
  const clock = simulateSlowDevice();
  await loadContents(`${SENTENCE}\n\n`.repeat(5000));
  clock.mockRestore();
  clearInterval(timer);
  expect(timerCount).toBeGreaterThan(10);
});
