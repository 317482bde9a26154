import { toPounds } from '../support/builders';
import { CONSENT_FORM, FRIDAY_PE_KIT, openWithItems } from './support/items';
import { expect, test } from './support/preview';
import {
  completeItem,
  getDayRows,
  getItemCheckbox,
  getItemRow,
  getOverdueRows,
  selectChip,
  showNextWeek,
  swipeRow,
  undoLastAction,
} from './support/week';

const TRIP_MONEY = {
  title: 'Trip money',
  child: 'Mia',
  kind: 'money',
  dueDate: '2027-01-09',
  amount: toPounds(1350),
};
const getHeading = (preview, name) =>
  preview.app.getByRole('heading', { name, exact: true });

test('the summary counts what is left to do and to pay', async ({
  preview,
}) => {
  await openWithItems(preview, [CONSENT_FORM, TRIP_MONEY]);
  await expect(
    preview.getText('This week · 2 to do · £13.50 to pay'),
  ).toBeVisible();
  await completeItem(preview, 'Trip money');
  await expect(preview.getText(/^This week · 1 to do$/)).toBeVisible();
});

test('a completed item is still done after a restart', async ({ preview }) => {
  await openWithItems(preview, [CONSENT_FORM]);
  await completeItem(preview, 'Consent form');
  await preview.restartApp();
  await expect(getItemCheckbox(preview, 'Consent form')).toBeChecked();
});

test('Undo reopens a completed item', async ({ preview }) => {
  await openWithItems(preview, [CONSENT_FORM]);
  await completeItem(preview, 'Consent form');
  await undoLastAction(preview);
  await expect(getItemCheckbox(preview, 'Consent form')).not.toBeChecked();
});

test('a swipe to the right completes the item without opening it', async ({
  preview,
}) => {
  await openWithItems(preview, [CONSENT_FORM]);
  await swipeRow(preview, getItemRow(preview, 'Consent form'), 'right');
  await expect(getItemCheckbox(preview, 'Consent form')).toBeChecked();
  await expect(getHeading(preview, 'Details')).toBeHidden();
});

test('the child filter narrows the days and Overdue', async ({ preview }) => {
  await openWithItems(preview, [
    CONSENT_FORM,
    TRIP_MONEY,
    { title: 'Library book', dueDate: '2027-01-05' },
  ]);
  await selectChip(preview, 'Mia');
  await expect(preview.app.getByTestId(/^row-/)).toHaveText([/Trip money/]);
});

test('a multi-day event appears on each of its days', async ({ preview }) => {
  await openWithItems(preview, [
    {
      title: 'Book fair',
      kind: 'event',
      dueDate: '2027-01-06',
      endDate: '2027-01-08',
    },
  ]);
  await expect(getItemRow(preview, 'Book fair')).toHaveText([
    /Day\s1\sof\s3/,
    /Day\s2\sof\s3/,
    /Day\s3\sof\s3/,
  ]);
});

test('an empty week leads to the next item due', async ({ preview }) => {
  await openWithItems(preview, [{ title: 'Farm trip', dueDate: '2027-03-12' }]);
  await preview.getButton('Farm trip, Sam · Fri 12 Mar').click();
  await expect(getDayRows(preview, '2027-03-12')).toHaveText([/Farm trip/]);
});

test('an empty week leads to Inbox', async ({ preview }) => {
  await preview.openWithFamily();
  await preview.getButton('Import a letter').click();
  await expect(preview.getTab('Inbox')).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

for (const [name, getControl] of [
  ['the floating button', preview => preview.getButton('Back to this week')],
  ['the Week tab', preview => preview.getTab('Week')],
]) {
  test(`${name} returns to the current week`, async ({ preview }) => {
    await preview.openWithFamily();
    await showNextWeek(preview);
    await expect(getHeading(preview, '11 – 17 January')).toBeVisible();
    await getControl(preview).click();
    await expect(getHeading(preview, '4 – 10 January')).toBeVisible();
  });
}

test('the date strip scrolls to a day that is not rendered yet', async ({
  preview,
}) => {
  const forms = Array.from({ length: 60 }, (_, index) => ({
    ...CONSENT_FORM,
    title: `Form ${index}`,
  }));
  await openWithItems(preview, [...forms, TRIP_MONEY]);
  await expect(getItemRow(preview, 'Trip money')).toHaveCount(0);
  await preview.getButton('Saturday 9 January, 1 to do').click();
  await expect(getItemRow(preview, 'Trip money')).toBeInViewport();
});

test('the week and Overdue roll over at midnight', async ({ preview }) => {
  await openWithItems(
    preview,
    [{ title: 'Spellings', dueDate: '2027-01-10' }],
    { now: '2027-01-10T23:50' },
  );
  await expect(getDayRows(preview, '2027-01-10')).toHaveCount(1);
  await preview.setClock('2027-01-11T00:00');
  await expect(getHeading(preview, '11 – 17 January')).toBeVisible();
  await expect(getOverdueRows(preview)).toContainText(['1 day late']);
});

test('the week is sent with its overdue items', async ({ preview }) => {
  await openWithItems(preview, [
    { ...CONSENT_FORM, dueDate: '2027-01-05' },
    TRIP_MONEY,
  ]);
  await preview.getButton('Send the week').click();
  await expect(preview.getPanelSection('Sent messages')).toContainText(
    'Overdue Tue 5 — Sam: Consent form 4 – 10 January Sat 9 — Mia: Trip money',
  );
});

test('sending an empty week says that there is nothing to send', async ({
  preview,
}) => {
  await preview.openWithFamily();
  await preview.getButton('Send the week').click();
  await expect(preview.toast).toContainText('nothing to send');
});

test('an expanded group of 500 items renders only a window of rows', async ({
  preview,
}) => {
  await openWithItems(preview, [FRIDAY_PE_KIT]);
  await preview.setClock('2036-08-07T08:00');
  await preview.getButton(/^PE kit.*500 missed/).click();
  await expect(getOverdueRows(preview).nth(8)).toBeAttached();
  expect(await getOverdueRows(preview).count()).toBeLessThan(60);
});
