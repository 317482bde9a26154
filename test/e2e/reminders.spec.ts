import { expect, test } from './support/preview';
import { chooseItemAction, getDayRows, getItemCheckbox } from './support/week';

const getPanel = preview => preview.getPanelSection('Notifications');

/** `listName` is "Tray" or "Scheduled". */
function getReminders(preview, listName) {
  return getPanel(preview)
    .getByRole('list', { name: listName })
    .getByRole('listitem');
}

async function enableReminder(preview, name) {
  await preview.getTab('Settings').click();
  await preview.app.getByRole('switch', { name }).click();
  await expect(preview.app.getByRole('switch', { name })).toBeChecked();
}

test.beforeEach(async ({ preview }) => {
  await preview.openWithFamily({ now: '2027-01-07T06:00' });
});

test("acceptance 6: moving an item to tomorrow schedules today's reminder", async ({
  preview,
}) => {
  await enableReminder(preview, 'Day-before reminder');
  await preview.seedItem({ title: 'Reading book', dueDate: '2027-01-07' });
  await preview.getTab('Week').click();

  await chooseItemAction(preview, 'Reading book', 'Move to tomorrow');

  await expect(getDayRows(preview, '2027-01-08')).toContainText([
    'Reading book',
  ]);
  await expect(getReminders(preview, 'Scheduled')).toHaveText([
    'Sam: Reading book Thu 7 Jan, 07:30',
  ]);
});

test('acceptance 7: the Sunday reminder is silent before an empty week', async ({
  preview,
}) => {
  await enableReminder(preview, 'Sunday reminder');
  await preview.seedItem({ title: 'PE kit', dueDate: '2027-01-19' });

  await preview.setClock('2027-01-10T19:00');

  await expect(getPanel(preview)).toContainText('The tray is empty.');
  await expect(getReminders(preview, 'Scheduled')).toHaveText([/Sun 17 Jan/]);
});

test('the Sunday reminder counts the coming week', async ({ preview }) => {
  await enableReminder(preview, 'Sunday reminder');
  await preview.seedItem({
    title: 'PE kit',
    child: 'Sam',
    dueDate: '2027-01-12',
  });
  await preview.seedItem({
    title: 'PE kit',
    child: 'Mia',
    dueDate: '2027-01-15',
  });

  await preview.setClock('2027-01-10T19:00');

  await expect(getReminders(preview, 'Tray')).toHaveText([
    /Week ahead: 2 items across 2 children/,
  ]);
});

test('acceptance 8: Done on a reminder shows the item as done on next open', async ({
  preview,
}) => {
  await enableReminder(preview, 'Day-before reminder');
  await preview.seedItem({ title: 'Reading book', dueDate: '2027-01-08' });
  await preview.setClock('2027-01-07T07:30');

  await getPanel(preview).getByRole('button', { name: 'Done' }).click();
  await preview.restartApp();

  await expect(getItemCheckbox(preview, 'Reading book')).toBeChecked();
});

test('changing the time in Settings reschedules the reminder', async ({
  preview,
}) => {
  await enableReminder(preview, 'Day-before reminder');
  await preview.seedItem({ title: 'PE kit', dueDate: '2027-01-12' });

  await preview.getButton('Time the day before, Around 7:30').click();
  await preview.fillPicker('18:15');

  await expect(getReminders(preview, 'Scheduled')).toHaveText([
    /Mon 11 Jan, 18:15/,
  ]);
});

test('denied permission shows "Turn on in Settings" until it is granted', async ({
  preview,
}) => {
  await getPanel(preview).getByLabel('Deny permission').check();
  await enableReminder(preview, 'Sunday reminder');

  await preview.getButton('Turn on in Settings').click();
  await expect(preview.panel).toContainText('Opened: Phone settings');

  await getPanel(preview).getByLabel('Deny permission').uncheck();
  await expect(preview.getButton('Turn on in Settings')).toBeHidden();
});
