import { expect, test } from './support/preview';
import { getItemCheckbox } from './support/week';

const SUBSCRIBE = 'Subscribe for £0.99 a week';
const BANNER = /You can still read and tick off your list/;

function getPaywall(preview) {
  return preview.app.getByRole('heading', { name: 'Unlock Coatpeg' });
}

async function openPaywall(preview) {
  await preview.getButton('Add an item').click();
  await expect(getPaywall(preview)).toBeVisible();
}

function setOffline(preview, isOffline) {
  return preview
    .getPanelSection('Store')
    .getByLabel('Offline')
    .setChecked(isOffline);
}

function setStoreOutcome(preview, outcome) {
  return preview
    .getPanelSection('Store')
    .getByLabel('Next purchase')
    .selectOption(outcome);
}

function clickStoreButton(preview, name) {
  return preview.getPanelSection('Store').getByRole('button', { name }).click();
}

async function expectUnlocked(preview) {
  await expect(preview.getButton('Add an item')).toBeVisible();
  await expect(preview.getText(BANNER)).toBeHidden();
}

test.beforeEach(async ({ preview }) => {
  await preview.openWithFamily({ now: '2027-01-07T18:00', isPurchased: false });
});

test('Settings shows when the introduction ends', async ({ preview }) => {
  await preview.getTab('Settings').click();
  await expect(
    preview.getText(/free until 18:0\d on Sun 10 Jan/),
  ).toBeVisible();
});

test.describe('after the introduction', () => {
  test.beforeEach(async ({ preview }) => {
    await preview.seedItem({ title: 'PE kit', dueDate: '2027-01-12' });
    await preview.setClock('2027-01-11T09:00');
  });

  test('acceptance 10: offline, adding opens the paywall and items can still be completed', async ({
    preview,
  }) => {
    await setOffline(preview, true);
    await preview.restartApp();
    await openPaywall(preview);
    await preview.getButton('Close').click();

    await expect(preview.getText(BANNER)).toBeVisible();
    const checkbox = getItemCheckbox(preview, 'PE kit');
    await checkbox.click();
    await expect(checkbox).toBeChecked();
  });

  test('prices load on retry once online', async ({ preview }) => {
    await setOffline(preview, true);
    await openPaywall(preview);
    await expect(preview.getText('Prices couldn’t be loaded')).toBeVisible();
    await setOffline(preview, false);
    await preview.getButton('Try again').click();
    await expect(preview.getButton(SUBSCRIBE)).toBeVisible();
  });

  test('a one-off purchase allows adding after an offline restart', async ({
    preview,
  }) => {
    await openPaywall(preview);
    await preview.app.getByRole('radio', { name: 'One-off unlock' }).click();
    await preview.getButton('Buy for £24.99').click();
    await expectUnlocked(preview);

    await setOffline(preview, true);
    await preview.restartApp();
    await preview.getButton('Add an item').click();
    await expect(preview.getButton('Save')).toBeVisible();
  });

  test('a subscription shows its renewal date in Settings', async ({
    preview,
  }) => {
    await preview.getButton('Unlock').click();
    await preview.getButton(SUBSCRIBE).click();
    await preview.getTab('Settings').click();
    await expect(preview.getText('Active until Mon 18 Jan')).toBeVisible();
  });

  test('a cancelled purchase leaves the paywall open with no error', async ({
    preview,
  }) => {
    await setStoreOutcome(preview, 'cancel');
    await openPaywall(preview);
    await preview.getButton(SUBSCRIBE).click();
    await preview.waitUntilIdle();
    await expect(preview.getButton(SUBSCRIBE)).toBeEnabled();
    await expect(preview.getText('didn’t go through')).toBeHidden();
  });

  test('a store error is shown and the purchase can be retried', async ({
    preview,
  }) => {
    await setStoreOutcome(preview, 'error');
    await openPaywall(preview);
    await preview.getButton(SUBSCRIBE).click();
    await expect(preview.getText('didn’t go through')).toBeVisible();
    await setStoreOutcome(preview, 'success');
    await preview.getButton(SUBSCRIBE).click();
    await expectUnlocked(preview);
  });

  test('a pending purchase closes the paywall when approved', async ({
    preview,
  }) => {
    await setStoreOutcome(preview, 'pending');
    await openPaywall(preview);
    await preview.getButton(SUBSCRIBE).click();
    await expect(preview.getText('waiting for approval')).toBeVisible();
    await clickStoreButton(preview, 'Approve pending');
    await expectUnlocked(preview);
  });

  test('a purchase during a server outage is not offered for sale again', async ({
    preview,
    page,
  }) => {
    await page.route('**/purchases/verify', route =>
      route.fulfill({ status: 503 }),
    );
    await openPaywall(preview);
    await preview.getButton(SUBSCRIBE).click();
    await expect(preview.getButton('Check my purchase')).toBeVisible();
    await expect(preview.getButton(SUBSCRIBE)).toBeHidden();
  });

  test('restore unlocks a purchase made on another device', async ({
    preview,
    page,
  }) => {
    await openPaywall(preview);
    // Setting the state directly emits no store update.
    await page.evaluate(() =>
      window.coatpeg.services.billing.state.setState({
        orders: [{ productType: 'lifetime', status: 'paid', createdAtMs: 0 }],
      }),
    );
    await preview.getButton('Restore purchases').click();
    await expectUnlocked(preview);
  });

  test('restore in Settings reports that there is no purchase', async ({
    preview,
  }) => {
    await preview.getTab('Settings').click();
    await preview.getButton('Restore purchases').click();
    await expect(preview.toast).toContainText('No purchases were found');
  });

  test('a refund returns to read-only with the list intact', async ({
    preview,
  }) => {
    await clickStoreButton(preview, 'Grant one-off unlock');
    await expectUnlocked(preview);
    await clickStoreButton(preview, 'Refund');
    await expect(preview.getText('Your paid access has ended')).toBeVisible();
    await expect(preview.getText('PE kit')).toBeVisible();
  });

  for (const name of ['Terms', 'Privacy']) {
    test(`the paywall links to ${name}`, async ({ preview }) => {
      await openPaywall(preview);
      await preview.app.getByRole('link', { name }).click();
      await expect(preview.app.getByRole('heading', { name })).toBeVisible();
    });
  }
});
