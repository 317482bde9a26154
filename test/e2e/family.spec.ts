import { expect, test } from './support/preview';

const TUESDAYS_IN_TERM = {
  rule: { frequency: 'weekly', weekday: 2 },
  endDate: null,
  isTermTimeOnly: true,
};

test.beforeEach(async ({ preview }) => {
  await preview.openWithFamily();
  await preview.getTab('Family').click();
});

test('an edited child survives a restart', async ({ preview }) => {
  await preview.getButton(/^Sam,/).click();
  await preview.getTextField('Class').fill('Otters');
  await preview.getButton('Save').click();
  await preview.restartApp();
  await preview.getTab('Family').click();
  await expect(
    preview.getButton('Sam, Oakfield Primary · Year 4 · Otters'),
  ).toBeVisible();
});

test('closing a changed form asks first, and can keep the text', async ({
  preview,
}) => {
  await preview.getButton('Add an adult').click();
  await preview.getTextField('Name').fill('Granny Jo');
  await preview.getButton('Close').click();
  await preview.getButton('Keep editing').click();
  await expect(preview.getTextField('Name')).toHaveValue('Granny Jo');
});

test('a double tap on Save adds one adult', async ({ preview }) => {
  await preview.getButton('Add an adult').click();
  await preview.getTextField('Name').fill('Granny Jo');
  await preview.getButton('Save').dblclick();
  await preview.waitUntilIdle();
  await preview.getTab('Family').click();
  await expect(preview.getButton('Granny Jo')).toHaveCount(1);
});

test('an adult is deleted after confirmation', async ({ preview }) => {
  await preview.getButton('Alex').click();
  await preview.getButton('Delete Alex').click();
  await preview.getButton('Delete').click();
  await expect(preview.getButton('Add an adult')).toBeVisible();
  await expect(preview.getButton('Alex')).toHaveCount(0);
});

for (const [choice, expectedCount] of [
  ['Give them to Mia', 1],
  ['Delete them too', 0],
]) {
  test(`deleting a child with "${choice}" leaves ${expectedCount} of their items`, async ({
    preview,
  }) => {
    await preview.seedItem({ title: 'Library book', dueDate: '2027-01-08' });
    await preview.getButton(/^Sam,/).click();
    await preview.getButton('Delete Sam').click();
    await preview.getButton(choice).click();
    await preview.getTab('Week').click();

    await expect(preview.getText('4 – 10 January')).toBeVisible();
    await expect(
      preview.app.getByRole('checkbox', { name: 'Library book' }),
    ).toHaveCount(expectedCount);
  });
}

test('a new holiday moves a term-time series past it', async ({ preview }) => {
  await preview.seedItem({
    title: 'PE kit',
    dueDate: '2027-01-12',
    recurrences: [TUESDAYS_IN_TERM],
  });
  await preview.getButton(/^Oakfield Primary/).click();
  await preview.getButton('Add a holiday').click();
  await preview.getTextField('Name').fill('Training day');
  await preview.getButton(/^First day off/).click();
  await preview.fillPicker('2027-01-12');
  await preview.getButton('Save').click();
  await preview.getButton('Back').click();
  await preview.getButton(/^Sam’s repeating jobs/).click();
  await expect(preview.getText('Tue 19 Jan')).toBeVisible();
});

test('year groups are confirmed once in a new school year', async ({
  preview,
}) => {
  await preview.setClock('2027-09-01T09:00');
  await preview.reopenApp();
  await preview.getTab('Week').click();
  await preview.getButton('Check now').click();
  await preview.getButton('Move up to Year 5').click();
  await preview.getButton('These are right').click();

  await expect(preview.getTab('Week')).toBeVisible();
  await expect(preview.getButton('Check now')).toHaveCount(0);
  await preview.getTab('Family').click();
  await expect(preview.getButton(/^Sam, .*Year 5/)).toBeVisible();
});
