import {
  getDraft,
  getDraftField,
  getSaveButton,
  renderLetter,
  saveReview,
  shareFile,
  shareText,
} from './support/letters';
import { expect, test } from './support/preview';
import { getDayRows, getItemRow, pressSheetButton } from './support/week';

const FORM_LETTER =
  'Year 4 should return the consent form by Friday 8 January.';
const KIT_LETTER = 'Year 1 should bring wellies on Friday 8 January.';

async function openImportSheet(preview) {
  await preview.getTab('Inbox').click();
  await preview.getButton('Import').click();
}

/** Presses a row of the open sheet and answers its file chooser. */
async function pickLetter(preview, rowName, text, format) {
  const buffer = await renderLetter(preview, text, format);
  const mimeType = format === 'pdf' ? 'application/pdf' : 'image/png';
  const chooser = preview.page.waitForEvent('filechooser');
  await pressSheetButton(preview, rowName);
  await (
    await chooser
  ).setFiles({ name: `Letter.${format}`, mimeType, buffer });
}

test.describe('with the sample family', () => {
  test.beforeEach(({ preview }) => preview.openWithFamily());

  test('a picked PDF is corrected, saved and kept after a reload', async ({
    preview,
  }) => {
    await openImportSheet(preview);
    await pickLetter(preview, 'Choose a file', FORM_LETTER, 'pdf');
    await getDraftField(preview.app, 'Title').click();
    await preview.getTextField('Title').fill('Sign the zoo form');
    await saveReview(preview);
    await preview.restartApp();

    await expect(getItemRow(preview, 'Sign the zoo form')).toContainText('Sam');
  });

  test('two photos are corrected, saved and kept after a reload', async ({
    preview,
  }) => {
    await openImportSheet(preview);
    await pickLetter(preview, 'Take a photo', FORM_LETTER, 'png');
    await pickLetter(preview, 'Add another page', KIT_LETTER, 'png');
    await pressSheetButton(preview, 'Read the letter');
    await getDraftField(getDraft(preview, 'wellies'), 'Due date').click({
      timeout: 90_000,
    });
    await preview.fillPicker('2027-01-09');
    await saveReview(preview);
    await preview.restartApp();

    await expect(getDayRows(preview, '2027-01-08')).toHaveText([
      /consent form/,
    ]);
    await expect(getDayRows(preview, '2027-01-09')).toHaveText([/wellies/i]);
  });

  test('a pasted email is corrected, saved and kept after a reload', async ({
    preview,
  }) => {
    await openImportSheet(preview);
    await pressSheetButton(preview, 'Paste text');
    await preview
      .getTextField('Text of the letter')
      .fill(
        'From: Oakfield Primary\nSent: 6 January 2027\nSubject: Dinner money\n\nPlease pay £12.00 for Sam by Friday.',
      );
    await preview.getButton('Read it').click();
    await getDraftField(preview.app, 'Child').click();
    await pressSheetButton(preview, 'Mia');
    await saveReview(preview);
    await preview.restartApp();

    await expect(getDayRows(preview, '2027-01-08')).toHaveText([
      /Mia.*£12\.00/,
    ]);
  });

  test('a corrupt file says so and offers manual entry', async ({
    preview,
  }) => {
    await shareFile(preview, {
      name: 'Trip.pdf',
      mimeType: 'application/pdf',
      content: '%PDF-1.7\n1 0 obj',
    });
    await expect(preview.getText("This file couldn't be read")).toBeVisible();
    await preview.getButton('Add manually').click();

    await expect(preview.getText('New item')).toBeVisible();
  });

  test('a second share waits until the open review ends', async ({
    preview,
  }) => {
    await shareText(preview, FORM_LETTER);
    await shareText(preview, KIT_LETTER);
    await preview.waitUntilIdle();
    await expect(getDraft(preview, 'consent form')).toBeVisible();
    await getSaveButton(preview).click();

    await expect(getDraft(preview, 'wellies')).toBeVisible();
  });

  test('a share waits until an open form closes', async ({ preview }) => {
    await preview.getButton('Add an item').click();
    await shareText(preview, KIT_LETTER);
    await preview.waitUntilIdle();
    await preview.getButton('Close').click();

    await expect(getDraft(preview, 'wellies')).toBeVisible();
  });

  test('an unfinished review waits in Inbox after a restart', async ({
    preview,
  }) => {
    await shareText(preview, KIT_LETTER);
    await expect(getDraft(preview, 'wellies')).toBeVisible();
    await preview.restartApp();
    await preview.getTab(/Inbox.*1 waiting for review/).click();
    await preview.getButton(/^Shared text/).click();

    await expect(getDraft(preview, 'wellies')).toBeVisible();
  });

  test('a past import lists its items', async ({ preview }) => {
    await shareFile(preview, { name: 'Forest school', content: KIT_LETTER });
    await saveReview(preview);
    await preview.getTab('Inbox').click();
    await preview.getButton('Forest school, Today · 1 item').click();

    await expect(preview.getButton(/wellies.*Mia.*Fri 8 Jan/i)).toBeVisible();
  });
});

test('a share that arrives during onboarding opens after it', async ({
  preview,
}) => {
  await preview.openFreshInstall();
  await shareText(preview, KIT_LETTER);
  await preview.restartApp();
  await preview.page.evaluate(async () =>
    window.coatpeg.addSampleFamily(await window.coatpeg.getCore()),
  );

  await expect(getDraft(preview, 'wellies')).toBeVisible();
});
