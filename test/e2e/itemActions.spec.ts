import { toPounds } from '../support/builders';
import { CONSENT_FORM, openWithItems } from './support/items';
import { saveReview, shareFile } from './support/letters';
import { expect, test } from './support/preview';
import {
  chooseItemAction,
  getDayRows,
  getItemRow,
  pressSheetButton,
  saveItem,
  selectChip,
  undoLastAction,
} from './support/week';

test('acceptance 9: an item copied to a sibling is in her filtered week', async ({
  preview,
}) => {
  await openWithItems(preview, [CONSENT_FORM]);
  await chooseItemAction(preview, 'Consent form', 'Copy to sibling');
  await preview.sheet.getByRole('checkbox', { name: 'Mia' }).click();
  await pressSheetButton(preview, 'Copy');
  await selectChip(preview, 'Mia');
  await expect(getDayRows(preview, '2027-01-08')).toHaveText([
    /Consent form\W*Mia/,
  ]);
});

test('an item due today moves to tomorrow and keeps its time', async ({
  preview,
}) => {
  await openWithItems(preview, [
    { ...CONSENT_FORM, dueDate: '2027-01-07', dueTime: '19:30' },
  ]);
  await chooseItemAction(preview, 'Consent form', 'Move to tomorrow');
  await expect(getDayRows(preview, '2027-01-08')).toHaveText([
    /Consent form.*19:30/,
  ]);
});

test('an assigned item names its adult in the row and the message', async ({
  preview,
}) => {
  await openWithItems(preview, [CONSENT_FORM]);
  await chooseItemAction(preview, 'Consent form', 'Assign to adult');
  await preview.sheet.getByRole('radio', { name: 'Alex' }).click();
  await expect(getItemRow(preview, 'Consent form')).toContainText('AL');
  await chooseItemAction(preview, 'Consent form', 'Send to adult');
  await expect(preview.getPanelSection('Sent messages')).toContainText(
    'Fri 8 — Sam: Consent form (assigned: Alex)',
  );
});

test('cancelling a deletion keeps the item', async ({ preview }) => {
  await openWithItems(preview, [CONSENT_FORM]);
  await chooseItemAction(preview, 'Consent form', 'Delete');
  await pressSheetButton(preview, 'Cancel');
  await expect(getItemRow(preview, 'Consent form')).toBeVisible();
});

test('the detail of an imported item shows its letter and snippet', async ({
  preview,
}) => {
  const content = 'Sam must return the consent form by Friday 8 January.';
  await preview.openWithFamily();
  await shareFile(preview, { name: 'Zoo visit.txt', content });
  await saveReview(preview);
  await getDayRows(preview, '2027-01-08').getByRole('button').click();
  await expect(preview.getText('Zoo visit.txt')).toBeVisible();
  await expect(preview.getText(content)).toBeVisible();
});

test.describe('item detail', () => {
  test.beforeEach(async ({ preview }) => {
    await openWithItems(preview, [
      {
        ...CONSENT_FORM,
        dueTime: '09:15',
        amount: toPounds(450),
        notes: 'Sign at forms.example.com/trip.',
      },
    ]);
    await getItemRow(preview, 'Consent form').click();
  });

  test('shows the fields', async ({ preview }) => {
    for (const text of ['Sam · Form', 'Fri 8 Jan', '9:15', '£4.50']) {
      await expect(preview.getText(text)).toBeVisible();
    }
  });

  test('opens a link in the notes', async ({ preview, page }) => {
    await page.evaluate(() => {
      window.coatpeg.services.links.openUrl = async url => {
        window.openedUrl = url;
      };
    });
    await preview.app.getByRole('link').click();
    expect(await page.evaluate(() => window.openedUrl)).toBe(
      'https://forms.example.com/trip',
    );
  });

  test('closes after a deletion, which Undo reverses', async ({ preview }) => {
    await preview.getButton('Delete').click();
    await pressSheetButton(preview, 'Delete');
    await expect(preview.getText('Nothing due this week.')).toBeVisible();
    await undoLastAction(preview);
    await expect(getItemRow(preview, 'Consent form')).toBeVisible();
  });

  test('follows the item when it becomes a series', async ({ preview }) => {
    await preview.getButton('Edit').click();
    await selectChip(preview, 'Weekly');
    await saveItem(preview);
    await expect(preview.getButton('Skip this one')).toBeVisible();
    await expect(preview.getText('Every Friday')).toBeVisible();
  });
});

test.describe('read-only mode', () => {
  test.beforeEach(async ({ preview }) => {
    await openWithItems(preview, [CONSENT_FORM], {
      now: '2027-01-04T08:00',
      isPurchased: false,
    });
    await preview.setClock('2027-01-08T08:00');
  });

  test('allows sending', async ({ preview }) => {
    await chooseItemAction(preview, 'Consent form', 'Send to adult');
    await expect(preview.getPanelSection('Sent messages')).toContainText(
      'Sam: Consent form',
    );
  });

  test('opens the paywall before any change is entered', async ({
    preview,
  }) => {
    for (const action of [
      'Move to tomorrow',
      'Reschedule',
      'Edit',
      'Assign to adult',
      'Copy to sibling',
      'Delete',
    ]) {
      await chooseItemAction(preview, 'Consent form', action);
      await expect(preview.getButton(/^Restore/)).toBeVisible();
      await preview.getButton('Close').click();
    }
  });
});
