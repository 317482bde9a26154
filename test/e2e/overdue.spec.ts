import { buildWeekly, toPounds } from '../support/builders';
import { openWithItems } from './support/items';
import { expect, test } from './support/preview';
import {
  addItem,
  completeItem,
  getDayRows,
  getItemCheckbox,
  getItemRow,
  getOverdueRows,
  pressSheetButton,
  swipeRow,
  undoLastAction,
} from './support/week';

const LATE_FORM = { title: 'Flu consent', kind: 'form', dueDate: '2027-01-05' };
const PAST_EVENTS = [
  { title: 'Carol concert', kind: 'event', dueDate: '2026-12-17' },
  { title: 'Winter fair', kind: 'event', dueDate: '2026-12-18' },
];

/** Leaves dinner money unpaid on 28 December and 4 January. */
async function openWithMissedDinnerMoney(preview) {
  const dinnerMoney = {
    title: 'Dinner money',
    kind: 'money',
    dueDate: '2026-12-28',
    amount: toPounds(1200),
    recurrences: [buildWeekly(1)],
  };
  await openWithItems(preview, [dinnerMoney], { now: '2026-12-28T08:00' });
  await preview.setClock('2027-01-07T18:00');
  await preview.reopenApp();
}

async function chooseBulkAction(preview, name) {
  await preview.getButton('Overdue actions').click();
  await pressSheetButton(preview, name);
}

test('acceptance 4: an item dated two days ago is in Overdue, above Monday', async ({
  preview,
}) => {
  await preview.openWithFamily();
  await addItem(preview, { title: 'Flu consent', dueDate: '2027-01-05' });

  await expect(getOverdueRows(preview)).toHaveText([
    /Flu consent.*2\sdays\slate/,
  ]);
  await expect(getDayRows(preview, '2027-01-05')).toHaveCount(0);
  const rowBox = await getOverdueRows(preview).boundingBox();
  const mondayBox = await preview.app
    .getByRole('heading', { name: 'Monday 4' })
    .boundingBox();
  expect(rowBox.y).toBeLessThan(mondayBox.y);
});

test('the heading and the tab show the count and the money owed', async ({
  preview,
}) => {
  await openWithMissedDinnerMoney(preview);
  await expect(preview.getText('Overdue · 2')).toBeVisible();
  await expect(preview.getText('£24.00 to pay')).toBeVisible();
  await expect(preview.getTab('Week, 2 overdue')).toBeVisible();
});

test('missed occurrences share one row that expands', async ({ preview }) => {
  await openWithMissedDinnerMoney(preview);
  await getItemRow(preview, 'Dinner money', getOverdueRows(preview)).click();
  await expect(getOverdueRows(preview)).toContainText([
    '2 × £12.00 · 10 days late',
    'Mon 28 Dec',
    'Mon 4 Jan',
  ]);
});

test('one tap completes every missed occurrence, and Undo restores them', async ({
  preview,
}) => {
  await openWithMissedDinnerMoney(preview);
  await completeItem(preview, 'Dinner money', getOverdueRows(preview));
  await expect(getOverdueRows(preview)).toHaveCount(0);
  await undoLastAction(preview);
  await expect(getOverdueRows(preview)).toContainText(['2 × £12.00']);
});

test('a double tap does not complete the following row', async ({
  preview,
}) => {
  await openWithItems(preview, [
    LATE_FORM,
    { ...LATE_FORM, title: 'Photo order' },
  ]);
  await getItemCheckbox(preview, 'Flu consent').dblclick({ delay: 60 });
  await expect(getOverdueRows(preview)).toHaveText([/Photo order/]);
  await expect(getItemCheckbox(preview, 'Photo order')).not.toBeChecked();
});

test('rows past the fifth are behind "N more", except a form', async ({
  preview,
}) => {
  const books = Array.from({ length: 6 }, (_, index) => ({
    title: `Book ${index}`,
    kind: 'other',
    dueDate: '2027-01-04',
  }));
  await openWithItems(preview, [...books, LATE_FORM]);
  const checkboxes = getOverdueRows(preview).getByRole('checkbox');
  await expect(checkboxes).toHaveCount(5);
  await expect(getItemRow(preview, 'Flu consent')).toBeVisible();
  await preview.getButton('2 more').click();
  await expect(checkboxes).toHaveCount(7);
});

test('a swipe to the left reschedules to today', async ({ preview }) => {
  await openWithItems(preview, [LATE_FORM]);
  await swipeRow(preview, getItemRow(preview, 'Flu consent'), 'left');
  await pressSheetButton(preview, 'Today');
  await expect(getDayRows(preview, '2027-01-07')).toHaveText([/Flu consent/]);
});

test('a swipe that starts on the checkbox reschedules to a chosen date', async ({
  preview,
}) => {
  await openWithItems(preview, [LATE_FORM]);
  await swipeRow(preview, getItemCheckbox(preview, 'Flu consent'), 'left');
  await pressSheetButton(preview, 'Choose a day');
  await preview.fillPicker('2027-01-10');
  await expect(
    getItemCheckbox(preview, 'Flu consent', getDayRows(preview, '2027-01-10')),
  ).not.toBeChecked();
});

test('moving everything to today leaves past events behind', async ({
  preview,
}) => {
  await openWithItems(preview, [LATE_FORM, ...PAST_EVENTS]);
  await chooseBulkAction(preview, 'Move 1 job to today');
  await expect(getDayRows(preview, '2027-01-07')).toHaveText([/Flu consent/]);
  await expect(getOverdueRows(preview)).toHaveText([/2 past events/]);
});

test('completing past events leaves a form behind', async ({ preview }) => {
  await openWithItems(preview, [LATE_FORM, ...PAST_EVENTS]);
  await chooseBulkAction(preview, 'Tick off past events and kit days');
  await expect(getOverdueRows(preview)).toHaveText([/Flu consent/]);
});
