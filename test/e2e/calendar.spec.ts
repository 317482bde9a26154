import { buildWeekly } from '../support/builders';
import { saveReview, shareText } from './support/letters';
import { expect, test } from './support/preview';
import {
  chooseItemAction,
  getItemRow,
  pressSheetButton,
  undoLastAction,
} from './support/week';

const TODAY = '2027-01-07';
const HOME_CALENDAR = 'Home, On this phone';

const getPanel = preview => preview.getPanelSection('Calendar');
const getEvents = preview => getPanel(preview).getByRole('listitem');

async function addTripToCalendar(preview) {
  await chooseItemAction(preview, 'Farm trip', 'Add to calendar');
  await pressSheetButton(preview, HOME_CALENDAR);
  await expect(getEvents(preview)).toHaveCount(1);
}

test.beforeEach(async ({ preview }) => {
  await preview.openWithFamily();
});

test.describe('one item', () => {
  test.beforeEach(async ({ preview }) => {
    await preview.seedItem({
      title: 'Farm trip',
      kind: 'event',
      dueDate: TODAY,
    });
  });

  test('acceptance 12: denied permission shows a message and creates no event', async ({
    preview,
  }) => {
    await getPanel(preview).getByLabel('Deny permission').check();

    await chooseItemAction(preview, 'Farm trip', 'Add to calendar');

    await expect(preview.sheet).toContainText('can’t use your calendar');
    await pressSheetButton(preview, 'Open Settings');
    await expect(preview.panel).toContainText('Opened: Phone settings');
    await expect(getEvents(preview)).toHaveCount(0);
  });

  test('with no writable calendar, a message says so', async ({ preview }) => {
    await getPanel(preview).getByLabel('No writable calendar').check();

    await chooseItemAction(preview, 'Farm trip', 'Add to calendar');

    await expect(preview.sheet).toContainText('There’s no calendar to add to');
  });

  test('adding names the chosen calendar and marks the row', async ({
    preview,
  }) => {
    await addTripToCalendar(preview);

    await expect(preview.toast).toHaveText('Added to your “Home” calendar');
    await expect(getItemRow(preview, 'Farm trip')).toContainText('In calendar');
    await expect(getEvents(preview)).toContainText([
      'Sam: Farm trip Thu 7 Jan · all day · home',
    ]);
  });

  test('the event follows a move and its Undo', async ({ preview }) => {
    await addTripToCalendar(preview);

    await chooseItemAction(preview, 'Farm trip', 'Move to tomorrow');
    await expect(getEvents(preview)).toHaveText([/Fri 8 Jan/]);

    await undoLastAction(preview);
    await expect(getEvents(preview)).toHaveText([/Thu 7 Jan/]);
  });

  test('it can be removed after a restart', async ({ preview }) => {
    await addTripToCalendar(preview);
    await preview.restartApp();

    await chooseItemAction(preview, 'Farm trip', 'Remove from calendar');

    await expect(getEvents(preview)).toHaveCount(0);
    await expect(preview.getText('In calendar')).toBeHidden();
  });

  test('an event deleted in the calendar app can be added again', async ({
    preview,
  }) => {
    await addTripToCalendar(preview);
    await getPanel(preview).getByRole('button', { name: 'Delete' }).click();
    await expect(preview.getText('In calendar')).toBeHidden();

    await chooseItemAction(preview, 'Farm trip', 'Add to calendar');

    await expect(getEvents(preview)).toHaveCount(1);
  });

  test('the calendar chosen in Settings receives it', async ({ preview }) => {
    await preview.getTab('Settings').click();
    await preview.getButton('Add events to, Not chosen').click();
    await pressSheetButton(preview, 'Shared');

    await preview.getTab('Week').click();
    await chooseItemAction(preview, 'Farm trip', 'Add to calendar');

    await expect(getEvents(preview)).toHaveText([/shared/]);
  });

  test('Settings says when permission has been withdrawn', async ({
    preview,
  }) => {
    await addTripToCalendar(preview);

    await getPanel(preview).getByLabel('Deny permission').check();
    await preview.getTab('Settings').click();

    await expect(preview.getText('Calendar access is off')).toBeVisible();
  });
});

test('adding the week gives siblings one event', async ({ preview }) => {
  const disco = { title: 'Disco', kind: 'event', dueDate: '2027-01-08' };
  await preview.seedItem({ ...disco, child: 'Sam' });
  await preview.seedItem({ ...disco, child: 'Mia' });
  await preview.seedItem({ title: 'Next week', dueDate: '2027-01-12' });

  await preview.getButton('Add the week to calendar').click();
  await pressSheetButton(preview, HOME_CALENDAR);

  await expect(getEvents(preview)).toHaveText([/^Sam and Mia: Disco/]);
});

test('a series can be added for 12 weeks and removed', async ({ preview }) => {
  await preview.seedItem({
    title: 'PE kit',
    dueDate: TODAY,
    recurrences: [buildWeekly(4)],
  });

  await chooseItemAction(preview, 'PE kit', 'Add to calendar');
  await pressSheetButton(preview, 'Every time it repeats');
  await pressSheetButton(preview, HOME_CALENDAR);
  await expect(getEvents(preview)).toHaveCount(12);

  await chooseItemAction(preview, 'PE kit', 'Remove from calendar');
  await pressSheetButton(preview, 'This one and all still to come');
  await expect(getEvents(preview)).toHaveCount(0);
});

test("a letter's items are added with their repeats", async ({ preview }) => {
  await shareText(
    preview,
    'Dear Year 4 parents,\n\nPlease return the consent form by Friday 15 January.\n\nChildren need their PE kit every Tuesday.',
  );
  await saveReview(preview);
  await preview.getTab('Inbox').click();
  await preview.getButton(/2 items/).click();

  await preview.getButton('Add to calendar').click();
  await pressSheetButton(preview, HOME_CALENDAR);

  await expect(getEvents(preview)).toHaveCount(13);
});
