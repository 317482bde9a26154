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

const TRIP_LETTER = `Year 4 farm trip

Year 4 are going on a farm trip on Wednesday 20 January. Please bring a packed lunch.`;
const DINNER_LETTER =
  'Please pay £12 dinner money for Sam by Friday 8 January.';

async function shareConsentPdf(preview) {
  await preview.openFreshInstall();
  await preview.page.evaluate(async () => {
    const { family, settings } = await window.coatpeg.getCore();
    await family.addChild({
      name: 'Sam',
      colour: '#0EA5E9',
      schoolName: null,
      yearGroup: null,
      className: null,
    });
    await settings.updateSettings({ isOnboardingComplete: true });
  });
  const content = await renderLetter(
    preview,
    'Please return the consent form by Friday 14 March',
    'pdf',
  );
  await shareFile(preview, {
    name: 'Consent.pdf',
    mimeType: 'application/pdf',
    content,
  });
}

function stallModel(preview) {
  return preview.page.evaluate(() => {
    const { reader } = window.coatpeg.services;
    reader.isModelAvailable = async () => true;
    reader.runModel = () => new Promise(() => {});
  });
}

async function showSavedItems(preview) {
  await saveReview(preview);
  await preview.getButton('Show').click();
}

test('acceptance 2: a shared PDF gives a form draft, saved only by Save', async ({
  preview,
}) => {
  const getNextItem = () =>
    preview.page.evaluate(
      async () => (await window.coatpeg.getCore()).store.getState().nextItem,
    );
  await shareConsentPdf(preview);

  const draft = getDraft(preview, 'consent form');
  await expect(getDraftField(draft, 'Kind')).toContainText('Form');
  await expect(getDraftField(draft, 'Child')).toContainText('Sam');
  await expect(getDraftField(draft, 'Due date')).toContainText('14 Mar');
  expect(await getNextItem()).toBeNull();

  await saveReview(preview);
  expect(await getNextItem()).toMatchObject({
    kind: 'form',
    dueDate: '2027-03-14',
  });
});

test('acceptance 3: Discard leaves Week and Inbox unchanged', async ({
  preview,
}) => {
  await shareConsentPdf(preview);
  await preview.getButton('Discard').click();

  await expect(
    preview.getText(
      'Nothing due this week. Share a school letter to get started.',
    ),
  ).toBeVisible();
  await preview.getTab('Inbox').click();
  await expect(preview.getText('No letters yet')).toBeVisible();
});

test('a weekday that disagrees with its date is corrected in one tap', async ({
  preview,
}) => {
  await shareConsentPdf(preview);
  await preview.getButton('Use Fri 12 Mar').click();
  await showSavedItems(preview);

  await expect(getDayRows(preview, '2027-03-12')).toContainText([
    'consent form',
  ]);
});

test.describe('with the sample family', () => {
  test.beforeEach(({ preview }) => preview.openWithFamily());

  test('a double tap on Save adds the item once', async ({ preview }) => {
    await shareText(preview, DINNER_LETTER);
    await getSaveButton(preview).dblclick();
    await preview.restartApp();

    await expect(getDayRows(preview, '2027-01-08')).toHaveCount(1);
  });

  test('an amount typed into a dismissed sheet is kept', async ({
    preview,
  }) => {
    await shareText(preview, DINNER_LETTER);
    const amountField = getDraftField(getDraft(preview, 'dinner'), 'Amount');
    await amountField.click();
    await preview.getTextField('Amount').fill('13,5');
    await preview.getButton('Close').click();

    await expect(amountField).toHaveText('£13.50');
  });

  test('Save points to a checked draft that has no date', async ({
    preview,
  }) => {
    const payments = [1, 2, 3, 4, 5, 6, 7, 8].map(
      day => `Year 4: please pay £${day} for the zoo by ${day} March.`,
    );
    await shareText(
      preview,
      [
        ...payments,
        'Reading',
        'Please sign and return Sam’s reading record.',
      ].join('\n\n'),
    );
    const draft = getDraft(preview, 'reading record');
    await draft.getByRole('checkbox').check();
    await getDraftField(preview.app, 'Title').first().scrollIntoViewIfNeeded();
    await getSaveButton(preview).click();

    await expect(preview.toast).toContainText('One ticked item needs a date');
    await expect(draft).toBeInViewport();
  });

  test('the wait for a slow model can be skipped', async ({ preview }) => {
    await stallModel(preview);
    await shareText(preview, DINNER_LETTER);
    await preview.getButton('Skip the wait').click();

    await expect(getDraft(preview, 'dinner')).toBeVisible();
  });

  test('cancelling a read leaves the letter in Inbox', async ({ preview }) => {
    await stallModel(preview);
    await shareText(preview, DINNER_LETTER);
    await preview.getButton('Cancel').click();

    await expect(preview.getTab(/Inbox.*1 waiting for review/)).toBeVisible();
  });

  test('a closure becomes a holiday of the school', async ({ preview }) => {
    await shareText(
      preview,
      'Oakfield Primary is closed for half term from 15 to 19 February.',
    );
    await saveReview(preview);
    await preview.getTab('Family').click();
    await preview.getButton(/^Oakfield Primary/).click();

    await expect(preview.getText('Mon 15 Feb – Fri 19 Feb')).toBeVisible();
  });

  test('one control sets the child of every draft', async ({ preview }) => {
    await shareText(preview, TRIP_LETTER);
    await preview.app.getByRole('checkbox', { name: 'Set all to Mia' }).click();

    await expect(getDraftField(preview.app, 'Child')).toHaveText([
      'Mia',
      'Mia',
    ]);
  });

  test('an item can be added by hand when nothing is found', async ({
    preview,
  }) => {
    await shareText(preview, 'What a lovely start to the term it has been.');
    await expect(preview.getText('No dates or tasks found')).toBeVisible();
    await preview.getButton('Add manually').click();
    await preview.getTextField('Title').fill('Thank-you card');
    await getDraftField(preview.app, 'Child').click();
    await pressSheetButton(preview, 'Mia');
    await getDraftField(preview.app, 'Due date').click();
    await preview.fillPicker('2027-01-08');
    await saveReview(preview);

    await expect(getItemRow(preview, 'Thank-you card')).toContainText('Mia');
  });

  test('fixing a year guesses again and keeps an edit', async ({ preview }) => {
    await shareText(preview, 'Year 5 have a museum trip on Friday 22 January.');
    await getDraftField(preview.app, 'Title').click();
    await preview.getTextField('Title').fill('Dinosaur museum');
    await preview.getButton('Add a child, or fix a year or class').click();
    await preview.sheet.getByRole('button', { name: 'Sam' }).click();
    await preview.getTextField(/^Year/).fill('Year 5');
    await preview.getButton('Save').click();

    await expect(
      getDraftField(getDraft(preview, 'Dinosaur museum'), 'Child'),
    ).toHaveText('Sam');
  });

  test('changing the sent date moves a relative date', async ({ preview }) => {
    await shareText(preview, 'Sam needs to bring wellies tomorrow.');
    await preview.getButton(/^Letter sent/).click();
    await preview.fillPicker('2027-01-06');

    await expect(getDraftField(preview.app, 'Due date')).toHaveText(
      'Thu 7 Jan',
    );
  });

  test('leaving after an edit asks first', async ({ preview }) => {
    await shareText(preview, DINNER_LETTER);
    await getDraftField(preview.app, 'Title').click();
    await preview.getTextField('Title').fill('Lunches');
    await preview.getButton('Back').click();
    await pressSheetButton(preview, 'Keep editing');

    await expect(getDraft(preview, 'Lunches')).toBeVisible();
  });

  test('a letter shared twice offers nothing to save', async ({ preview }) => {
    await shareText(preview, TRIP_LETTER);
    await saveReview(preview);
    await shareText(preview, TRIP_LETTER);

    await expect(preview.getText('Already on the list for Sam')).toHaveCount(2);
    await expect(getSaveButton(preview)).toBeDisabled();
  });

  test('a moved trip takes its packed lunch to the new date', async ({
    preview,
  }) => {
    await shareText(preview, TRIP_LETTER);
    await saveReview(preview);
    await shareText(
      preview,
      'The Year 4 farm trip has been moved from Wednesday 20 January to Friday 22 January.',
    );
    await expect(preview.getText(/^Moves .* from Wed 20 Jan$/)).toBeVisible();
    await showSavedItems(preview);

    await expect(getDayRows(preview, '2027-01-22')).toHaveCount(2);
    await expect(getDayRows(preview, '2027-01-20')).toHaveCount(0);
  });
});

test('a review survives a purchase from its paywall', async ({ preview }) => {
  await preview.openWithFamily({ now: '2027-01-01T09:00', isPurchased: false });
  await preview.setClock('2027-01-07T18:00');
  await shareText(preview, DINNER_LETTER);
  await getDraftField(preview.app, 'Title').click();
  await preview.getTextField('Title').fill('Lunches');
  await getSaveButton(preview).click();
  await preview.getButton(/^Subscribe/).click();
  await saveReview(preview);

  await expect(getItemRow(preview, 'Lunches')).toBeVisible();
});
