import {
  getDraft,
  getSaveButton,
  saveReview,
  shareText,
} from './support/letters';
import { expect, test } from './support/preview';
import { getDayRows, showNextWeek } from './support/week';

const shareOakfieldText = (preview, text) =>
  shareText(preview, `Oakfield Primary\n\n${text}`);

async function saveOakfieldText(preview, text) {
  await shareOakfieldText(preview, text);
  await saveReview(preview);
}

test.beforeEach(({ preview }) => preview.openWithFamily());

test('a corrected price replaces the payment', async ({ preview }) => {
  await saveOakfieldText(
    preview,
    'Year 4 disco tickets cost £3.50. Please pay by 8 January.',
  );

  await shareOakfieldText(
    preview,
    'Year 4 disco tickets cost £4.00. Please pay by 8 January.',
  );
  await expect(preview.getText(/^Replaces .*£3\.50/)).toBeVisible();
  await saveReview(preview);

  await expect(getDayRows(preview, '2027-01-08')).toHaveText([/£4\.00/]);
});

test('a fuller letter adds its time to a listed event', async ({ preview }) => {
  await saveOakfieldText(preview, 'The Year 4 concert is on 8 January.');

  await shareOakfieldText(
    preview,
    'The Year 4 concert is on 8 January at 2.30pm.',
  );
  await expect(preview.getText(/^Adds these details to/)).toBeVisible();
  await saveReview(preview);

  await expect(getDayRows(preview, '2027-01-08')).toHaveText([/14:30/]);
});

test.describe('a letter that changes the PE day', () => {
  test.beforeEach(async ({ preview }) => {
    await saveOakfieldText(preview, 'Year 1 need their PE kit every Tuesday.');
    await saveOakfieldText(
      preview,
      'Dear Year 1 parents,\n\nFrom next week PE will be on Wednesdays instead of Tuesdays. Please send PE kit every Wednesday.',
    );
  });

  test('moves the series', async ({ preview }) => {
    await showNextWeek(preview);

    await expect(getDayRows(preview, '2027-01-13')).toHaveText([/PE kit/]);
    await expect(getDayRows(preview, '2027-01-12')).toHaveCount(0);
  });

  test('is listed in Inbox with what it changed', async ({ preview }) => {
    await preview.getTab('Inbox').click();

    await expect(preview.getText('Today · 1 item changed')).toBeVisible();
  });
});

test('a closure from an unnamed school is not saved until a child is chosen', async ({
  preview,
}) => {
  await shareText(
    preview,
    'School is closed on Monday 22 February for staff training.',
  );
  await expect(getDraft(preview, 'training')).toContainText('Needs a child');

  await getSaveButton(preview).click();

  await expect(preview.toast).toContainText('needs a child');
});
