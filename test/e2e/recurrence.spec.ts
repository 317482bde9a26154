import { FRIDAY_PE_KIT, openWithItems } from './support/items';
import { expect, test } from './support/preview';
import {
  addItem,
  chooseItemAction,
  completeItem,
  fillNewItem,
  getDayRows,
  getItemCheckbox,
  getItemRow,
  pickFieldValue,
  pressSheetButton,
  saveItem,
  showNextWeek,
} from './support/week';

async function expectRowsNextWeek(preview, date, expectedTexts) {
  await showNextWeek(preview);
  await expect(getDayRows(preview, date)).toHaveText(expectedTexts);
}

async function movePeKitToSaturday(preview, scopeName) {
  await chooseItemAction(preview, 'PE kit', 'Edit');
  await pickFieldValue(preview, 'Due date', '2027-01-09');
  await preview.getButton('Save').click();
  await pressSheetButton(preview, scopeName);
  await expect(getDayRows(preview, '2027-01-09')).toHaveText([/PE kit/]);
}

test('acceptance 5: completing a weekly item leaves an open copy next Tuesday', async ({
  preview,
}) => {
  await preview.openWithFamily({ now: '2027-01-11T08:00' });
  await addItem(preview, {
    title: 'Gym kit',
    kind: 'Kit',
    dueDate: '2027-01-12',
    repeat: 'Weekly',
  });
  await completeItem(preview, 'Gym kit');
  await showNextWeek(preview);

  const rows = getDayRows(preview, '2027-01-19');
  await expect(getItemCheckbox(preview, 'Gym kit', rows)).not.toBeChecked();
  await expect(getItemRow(preview, 'Gym kit', rows)).toHaveAccessibleName(
    'Gym kit, Kit, Sam, Weekly',
  );
});

test('a projected occurrence can be completed', async ({ preview }) => {
  await openWithItems(preview, [FRIDAY_PE_KIT]);
  await showNextWeek(preview);
  await expect(getItemRow(preview, 'PE kit')).toHaveAccessibleName(/coming up/);
  await completeItem(preview, 'PE kit');
  await expect(
    getItemCheckbox(preview, 'PE kit', getDayRows(preview, '2027-01-15')),
  ).toBeChecked();
});

test('skipping one occurrence keeps the next', async ({ preview }) => {
  await openWithItems(preview, [FRIDAY_PE_KIT]);
  await chooseItemAction(preview, 'PE kit', 'Skip this one');
  await expect(getDayRows(preview, '2027-01-08')).toHaveCount(0);
  await expectRowsNextWeek(preview, '2027-01-15', [/PE kit/]);
});

test('deleting "this and future" keeps the earlier occurrence', async ({
  preview,
}) => {
  await openWithItems(preview, [FRIDAY_PE_KIT]);
  await showNextWeek(preview);
  await chooseItemAction(preview, 'PE kit', 'Delete');
  await pressSheetButton(preview, 'This and future');
  await expectRowsNextWeek(preview, '2027-01-22', []);
  await preview.getButton('Back to this week').click();
  await expect(getDayRows(preview, '2027-01-08')).toHaveCount(1);
});

test('moving "this one" keeps the weekday of the series', async ({
  preview,
}) => {
  await openWithItems(preview, [FRIDAY_PE_KIT]);
  await movePeKitToSaturday(preview, 'This one');
  await expectRowsNextWeek(preview, '2027-01-15', [/PE kit/]);
});

test('moving "this and future" changes the weekday of the series', async ({
  preview,
}) => {
  await openWithItems(preview, [FRIDAY_PE_KIT]);
  await movePeKitToSaturday(preview, 'This and future');
  await expectRowsNextWeek(preview, '2027-01-16', [/PE kit/]);
});

test.describe('the recurrence field', () => {
  test.beforeEach(({ preview }) => preview.openWithFamily());

  test('saves several fortnightly weekdays as it describes them', async ({
    preview,
  }) => {
    await fillNewItem(preview, { title: 'Swimming', repeat: 'Fortnightly' });
    await preview.app.getByRole('checkbox', { name: 'Friday' }).click();
    await expect(
      preview.getText('Every other Thursday and Friday'),
    ).toBeVisible();
    await expect(
      preview.getText('Next: Thu 7 Jan, Fri 8 Jan and Thu 21 Jan'),
    ).toBeVisible();
    await saveItem(preview);
    await expect(getItemRow(preview, 'Swimming')).toHaveCount(2);
  });

  test('falls back to the last day of a short month', async ({ preview }) => {
    await fillNewItem(preview, { title: 'Club fee', repeat: 'Monthly' });
    await preview.getButton('Day of the month, 7').click();
    await preview.sheet.getByRole('radio', { name: '31' }).click();
    await expect(
      preview.getText('Next: Sun 31 Jan, Sun 28 Feb and Wed 31 Mar'),
    ).toBeVisible();
  });

  test('skips a holiday in term time', async ({ preview, page }) => {
    await page.evaluate(async () => {
      const { family, store } = await window.coatpeg.getCore();
      const { schoolId } = store
        .getState()
        .children.find(({ name }) => name === 'Sam');
      await family.addHoliday({
        schoolId,
        name: 'Closure',
        startDate: '2027-01-11',
        endDate: '2027-01-15',
      });
    });
    await fillNewItem(preview, { title: 'PE kit', repeat: 'Weekly' });
    await preview.app.getByRole('switch', { name: 'Term time only' }).click();
    await expect(
      preview.getText('Next: Thu 7 Jan, Thu 21 Jan and Thu 28 Jan'),
    ).toBeVisible();
  });

  test('rejects an end before the due date', async ({ preview }) => {
    await fillNewItem(preview, { title: 'PE kit', repeat: 'Weekly' });
    await pickFieldValue(preview, 'Until', '2027-01-06');
    await preview.getButton('Save').click();
    await expect(preview.app.getByRole('alert')).toContainText('before');
  });
});

test.describe('the series list', () => {
  test.beforeEach(async ({ preview }) => {
    await openWithItems(preview, [FRIDAY_PE_KIT]);
    await preview.getTab('Family').click();
    await preview.getButton(/^Sam.*repeating job/).click();
  });

  test('edits every coming occurrence', async ({ preview }) => {
    await preview.getButton(/^PE kit/).click();
    await pressSheetButton(preview, 'Edit');
    await preview.getTextField('Title').fill('Games kit');
    await saveItem(preview);
    await expect(preview.getButton(/^Games kit, Every Friday/)).toBeVisible();
  });

  test('stops a series', async ({ preview }) => {
    await preview.getButton(/^PE kit/).click();
    await pressSheetButton(preview, 'Stop repeating');
    await pressSheetButton(preview, 'Stop repeating');
    await expect(preview.getText('Nothing repeats for Sam yet')).toBeVisible();
  });

  test('adds a weekly series for the child', async ({ preview }) => {
    await preview.getButton('Add a repeating job').click();
    await preview.getTextField('Title').fill('Library book');
    await saveItem(preview);
    await expect(
      preview.getButton(/^Library book, Every Thursday/),
    ).toBeVisible();
  });
});
