import { expect, test } from './support/preview';

test.beforeEach(({ preview }) =>
  preview.openFreshInstall({ isPurchased: false }),
);

test('acceptance 1: onboarding with one child leads to an empty week that starts on Monday', async ({
  preview,
}) => {
  await preview.getButton('Next').click();
  await preview.getButton('Next').click();
  await preview.getButton('Get started').click();
  await preview.getTextField('Name').fill('Sam');
  await preview.getButton('Continue').click();
  await preview.getButton('Not now').click();

  await expect(
    preview.getText(
      'Nothing due this week. Share a school letter to get started.',
    ),
  ).toBeVisible();
  await expect(preview.getText('4 – 10 January')).toBeVisible();
});

test.describe('from the child form', () => {
  test.beforeEach(({ preview }) => preview.getButton('Skip').click());

  test('a name is required', async ({ preview }) => {
    await preview.getButton('Continue').click();
    await expect(preview.app.getByRole('alert')).toHaveText(
      'Please fill this in.',
    );
  });

  test('a school is typed once and then picked', async ({ preview }) => {
    await preview.getTextField('Name').fill('Sam');
    await preview.getTextField('School').fill('Oakfield Primary');
    await preview.getButton('Add another child').click();
    await preview.app.getByRole('radio', { name: 'Oakfield Primary' }).click();

    await expect(preview.getTextField('Name')).toHaveValue('');
    await expect(preview.getTextField('School')).toHaveValue(
      'Oakfield Primary',
    );
  });

  test('a restart keeps the children already added', async ({ preview }) => {
    await preview.getTextField('Name').fill('Sam');
    await preview.getButton('Add another child').click();
    await preview.restartApp();
    await expect(preview.getText('Added: Sam')).toBeVisible();
  });

  test.describe('on the last step', () => {
    test.beforeEach(async ({ preview }) => {
      await preview.getTextField('Name').fill('Sam');
      await preview.getButton('Continue').click();
    });

    test('the free period and local storage are stated', async ({
      preview,
    }) => {
      await expect(
        preview.getText('The first three days are free'),
      ).toBeVisible();
      await expect(
        preview.getText('Your list lives only on this phone'),
      ).toBeVisible();
    });

    test('allowing notifications turns both reminders on', async ({
      preview,
    }) => {
      await preview.getButton('Turn on reminders').click();
      await preview.getTab('Settings').click();
      await expect(
        preview.app.getByRole('switch', { checked: true }),
      ).toHaveCount(2);
    });

    test('finishing creates the "Me" adult', async ({ preview }) => {
      await preview.getButton('Not now').click();
      await preview.getTab('Family').click();
      await expect(preview.getButton('Me, You')).toBeVisible();
    });
  });
});
