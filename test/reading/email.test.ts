import { createScriptedPdf } from '../fakes/scriptedReader';
import { loadLetter } from '../../src/reading/loadLetter';
import {
  createEmail,
  loadBlocks,
  loadContents,
  readSample,
  storeFiles,
} from './support/letters';
import { createTextPdf, placeLines } from './support/pages';

const PDF = createTextPdf(
  placeLines(50, 200, ['Please return the consent form by Friday 15 January.']),
);

test('headers give the subject, sender and sent date', async () => {
  const { document } = await loadContents(readSample('parents-evening.eml'));
  expect(document.blocks[0]).toEqual({
    type: 'heading',
    text: 'Year 8 Parents’ Evening',
  });
  expect(document.sender).toBe(
    'Thornbury High School <office@thornbury.example.org>',
  );
  expect(document.sentDate).toBe('2027-01-07');
});

test("the sent date is the sender's own, whatever the time zone", async () => {
  const { document } = await loadContents(
    'Date: Thu, 07 Jan 2027 08:00:00 +1300\nMIME-Version: 1.0\n\nHello.',
  );
  expect(document.sentDate).toBe('2027-01-07');
});

test("a forwarded message's date replaces the forwarder's", async () => {
  const { document } = await loadContents(
    'Date: 7 Jan 2027 08:00 +0000\nMIME-Version: 1.0\n\nSee below.\n\n' +
      '> From: Office <office@example.org>\n> Date: 4 January 2027 at 14:22\n>\n> It is tomorrow.',
  );
  expect(document.sentDate).toBe('2027-01-04');
});

test.each(['\r\n', '\r'])(
  'line ends of %j give the same blocks',
  async lineEnd => {
    const email = readSample('parents-evening.eml').toString();
    expect(await loadBlocks(email.replace(/\r?\n/g, lineEnd))).toEqual(
      await loadBlocks(email),
    );
  },
);

test('attachments follow the body', async () => {
  expect(
    await loadBlocks(
      createEmail('See attached.', [{ name: 'a.pdf', content: PDF }]),
    ),
  ).toEqual([
    'See attached.',
    'Please return the consent form by Friday 15 January.',
  ]);
});

test('an unreadable attachment becomes a notice', async () => {
  const content = createScriptedPdf({ errorCode: 'locked' });
  const { notices } = await loadContents(
    createEmail('See attached.', [{ name: 'report.pdf', content }]),
  );
  expect(notices).toEqual([
    { type: 'fileOmitted', fileName: 'report.pdf', reason: 'locked' },
  ]);
});

test('an inline logo raises no notice', async () => {
  const logo = {
    name: 'logo.gif',
    content: 'GIF89a',
    type: 'image/gif',
    disposition: 'inline',
  };
  expect((await loadContents(createEmail('Hello.', [logo]))).notices).toEqual(
    [],
  );
});

test('temporary copies of attachments are deleted, readable or not', async () => {
  const { localFiles, services, listStoredPaths } = await storeFiles(
    createEmail('See attached.', [
      { name: 'a.pdf', content: PDF },
      { name: 'b.pdf', content: '%PDF-1.7' },
    ]),
  );
  await loadLetter(localFiles, services);
  expect(listStoredPaths()).toEqual([localFiles[0].path]);
});

test('a windows-1252 email is decoded', async () => {
  const email =
    'Content-Type: text/plain; charset=windows-1252\nContent-Transfer-Encoding: quoted-printable\n\nIt=92s =A35.';
  expect(await loadBlocks(email)).toEqual(['It’s £5.']);
});

test("parsing builds no Blob, since React Native's refuses bytes", async () => {
  const blobSpy = jest.spyOn(globalThis, 'Blob');
  await loadContents(
    createEmail('See attached.', [{ name: 'a.pdf', content: PDF }]),
  );
  expect(blobSpy).not.toHaveBeenCalled();
  blobSpy.mockRestore();
});
