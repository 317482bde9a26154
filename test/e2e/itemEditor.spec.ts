import { CONSENT_FORM, openWithItems } from './support/items';
import { expect, test } from './support/preview';
import {
  addItem,
  chooseItemAction,
  fillNewItem,
  getDayRows,
  getItemRow,
  pickFieldValue,
  pressSheetButton,
  saveItem,
  selectChip,
  showNextWeek,
} from './support/week';

test('a new item is listed with what was entered', async ({ preview }) => {
  await preview.openWithFamily();
  await fillNewItem(preview, {
    title: 'Ski trip',
    child: 'Mia',
    kind: 'Money',
    dueDate: '2027-01-09',
    amount: '£1,200',
  });
  await pickFieldValue(preview, 'Time', '15:30');
  await selectChip(preview, 'Alex');
  await saveItem(preview);
  await expect(
    getItemRow(preview, 'Ski trip', getDayRows(preview, '2027-01-09')),
  ).toHaveAccessibleName(
    'Ski trip, Money, Mia, 15:30, £1,200.00, assigned to Alex',
  );
});

test('a new item defaults to the filtered child and the week in view', async ({
  preview,
}) => {
  await preview.openWithFamily();
  await selectChip(preview, 'Theo');
  await showNextWeek(preview);
  await addItem(preview, { title: 'Wellies', child: null });
  await expect(getDayRows(preview, '2027-01-11')).toHaveText([
    /Wellies\W*Theo/,
  ]);
});

test('each invalid field shows its error', async ({ preview }) => {
  await preview.openWithFamily();
  await fillNewItem(preview, { title: ' ', child: null, amount: 'ten' });
  await preview.getButton('Save').click();
  await expect(preview.app.getByRole('alert')).toHaveCount(3);
});

test('an event keeps its length when its date changes', async ({ preview }) => {
  await preview.openWithFamily();
  await fillNewItem(preview, { title: 'Residential', kind: 'Event' });
  await pickFieldValue(preview, 'Last day', '2027-01-09');
  await pickFieldValue(preview, 'Due date', '2027-01-08');
  await saveItem(preview);
  await expect(getDayRows(preview, '2027-01-10')).toHaveText([/Day\s3\sof\s3/]);
});

test('closing with unsaved changes asks first', async ({ preview }) => {
  await preview.openWithFamily();
  await fillNewItem(preview, { title: 'Wellies' });
  await preview.getButton('Close').click();
  await pressSheetButton(preview, 'Keep editing');
  await expect(preview.getTextField('Title')).toHaveValue('Wellies');
});

test('closing an unchanged item does not ask', async ({ preview }) => {
  await openWithItems(preview, [CONSENT_FORM]);
  await chooseItemAction(preview, 'Consent form', 'Edit');
  await expect(preview.getTextField('Title')).toHaveValue('Consent form');
  await preview.getButton('Close').click();
  await expect(getItemRow(preview, 'Consent form')).toBeVisible();
});

test('a double tap on Save creates one item', async ({ preview }) => {
  await preview.openWithFamily();
  await fillNewItem(preview, { title: 'Wellies' });
  await preview.getButton('Save').evaluate(button => {
    button.click();
    button.click();
  });
  await expect(preview.toast).toContainText('Added');
  await preview.waitUntilIdle();
  await expect(getItemRow(preview, 'Wellies')).toHaveCount(1);
});

test('a failed save keeps the form, and can be retried', async ({
  preview,
  page,
}) => {
  await preview.openWithFamily();
  await page.evaluate(async () => {
    const { items } = await window.coatpeg.getCore();
    const { createItem } = items;
    items.createItem = async () => {
      items.createItem = createItem;
      throw new Error('Injected write failure');
    };
  });
  await fillNewItem(preview, { title: 'Wellies' });
  await preview.getButton('Save').click();
  await expect(preview.toast).toContainText('couldn’t be saved');
  await saveItem(preview);
  await expect(getItemRow(preview, 'Wellies')).toHaveCount(1);
});

test('saving keeps a change made while the editor was open', async ({
  preview,
  page,
}) => {
  await openWithItems(preview, [CONSENT_FORM]);
  await chooseItemAction(preview, 'Consent form', 'Edit');
  await preview.getTextField('Title').fill('Zoo consent');
  await page.evaluate(async () => {
    const { items, store } = await window.coatpeg.getCore();
    await items.moveItems([store.getState().weekItems[0].id], '2027-01-10');
  });
  await saveItem(preview);
  await expect(getDayRows(preview, '2027-01-10')).toHaveText([/Zoo consent/]);
});
