import { toPounds } from '../../support/builders';
import { CONSENT_FORM, FRIDAY_PE_KIT, openWithItems } from './items';
import {
  getDraft,
  getDraftField,
  saveReview,
  shareFile,
  shareSample,
  shareText,
} from './letters';
import { expect } from './preview';
import { pressSheetButton, selectChip, showNextWeek } from './week';

const WEEK_ITEMS = [
  { ...CONSENT_FORM, notes: 'Or sign it at https://school.example.org/forms' },
  FRIDAY_PE_KIT,
  {
    title: 'Dinner money',
    kind: 'money',
    child: 'Mia',
    dueDate: '2026-12-30',
    amount: toPounds(1200),
  },
];

const pressButton = (preview, name) => preview.getButton(name).first().click();

async function openTab(preview, name) {
  await preview.getTab(name).click();
  await expect(preview.app.getByRole('heading', { name })).toBeVisible();
}

/** Presses a button, inspects what it opens, and closes that again. */
async function inspectTarget(preview, inspect, stateName, buttonName) {
  await pressButton(preview, buttonName);
  await inspect(stateName);
  await pressButton(preview, /^(Close|Back)$/);
}

/**
 * Together these open every screen and every kind of sheet. Each calls
 * `inspect(stateName)` while a state is in view.
 */
export const WALKTHROUGHS = {
  async onboarding(preview, inspect) {
    await preview.openFreshInstall();
    for (const buttonName of ['Next', 'Next', 'Get started']) {
      await inspect('introduction');
      await pressButton(preview, buttonName);
    }
    await pressButton(preview, 'Continue');
    await inspect('first child, with an error');
    await preview.getTextField('Name').fill('Sam');
    await pressButton(preview, 'Continue');
    await inspect('reminders');
  },

  async week(preview, inspect) {
    await openWithItems(preview, WEEK_ITEMS);
    await inspect('week');
    await inspectTarget(preview, inspect, 'overdue sheet', 'Overdue actions');
    await preview.getButton(/^PE kit/).click({ delay: 1000 });
    await inspect('action sheet');
    await pressSheetButton(preview, 'Tick off');
    await inspect('toast');
    await preview.app.getByRole('radio', { name: 'Theo' }).click();
    await showNextWeek(preview);
    await inspect('empty week');
  },

  async 'item detail'(preview, inspect) {
    await openWithItems(preview, WEEK_ITEMS);
    await pressButton(preview, /^Consent form/);
    await inspect('item detail');
    for (const action of ['Reschedule', 'Assign to adult', 'Copy to sibling']) {
      await inspectTarget(preview, inspect, `${action} sheet`, action);
    }
    await inspectTarget(preview, inspect, 'calendar sheet', 'Add to calendar');
    await inspectTarget(preview, inspect, 'delete sheet', 'Delete');
  },

  async 'item editor'(preview, inspect) {
    await preview.openWithFamily();
    await pressButton(preview, 'Add an item');
    await pressButton(preview, 'Save');
    await inspect('editor, with errors');
    await inspectTarget(preview, inspect, 'date picker', /^Due date,/);
    await selectChip(preview, 'Weekly');
    await inspect('weekly rule');
    await selectChip(preview, 'Monthly');
    await inspectTarget(preview, inspect, 'day sheet', /^Day of the month,/);
    await inspectTarget(preview, inspect, 'discard sheet', 'Close');
  },

  async inbox(preview, inspect) {
    await preview.openWithFamily();
    await openTab(preview, 'Inbox');
    await inspect('empty inbox');
    await inspectTarget(preview, inspect, 'tips', 'Sharing from other apps');
    await pressButton(preview, 'Import');
    await inspect('import sheet');
    await inspectTarget(preview, inspect, 'paste text', /^Paste text/);
    await shareFile(preview, { name: 'Empty.txt', content: ' ' });
    await expect(preview.getButton('Add manually')).toBeVisible();
    await inspect('unreadable letter');
    await pressButton(preview, 'Close');
    await shareText(preview, 'Thank you all for a wonderful term.');
    await expect(preview.getButton('Add manually')).toBeVisible();
    await inspect('review with no drafts');
    await pressButton(preview, 'Back');
    await inspect('inbox with a waiting letter');
  },

  async review(preview, inspect) {
    await preview.openWithFamily();
    await shareSample(preview, 'farm-trip.pdf');
    const draft = getDraft(preview, /./).first();
    await expect(draft).toBeVisible();
    await inspect('review');
    await inspectTarget(preview, inspect, 'details sheet', 'More details');
    for (const label of ['Kind', 'Child']) {
      await getDraftField(draft, label).click();
      await inspect(`${label} sheet`);
      await pressButton(preview, 'Close');
    }
    await preview.getTab('Letter').click();
    await inspect('letter pages');
    await pressButton(preview, 'Show as text');
    await inspect('letter text');
    await saveReview(preview);
    await shareSample(preview, 'farm-trip-moved.txt');
    await expect(preview.getButton('Keep both')).toBeVisible();
    await inspect('review of a moved event');
    await pressButton(preview, 'Back');
    await openTab(preview, 'Inbox');
    await inspect('inbox with history');
    await inspectTarget(preview, inspect, 'import detail', /^farm-trip\.pdf/);
  },

  async family(preview, inspect) {
    await openWithItems(preview, [FRIDAY_PE_KIT]);
    await openTab(preview, 'Family');
    await inspect('family');
    await inspectTarget(preview, inspect, 'adult editor', /^Alex/);
    await inspectTarget(preview, inspect, 'series', /^Sam.*repeating/);
    await inspectTarget(preview, inspect, 'no series', /^Mia.*repeating/);
    await pressButton(preview, /^Sam/);
    await inspect('child editor');
    await inspectTarget(preview, inspect, 'delete child sheet', /^Delete/);
    await pressButton(preview, 'Close');
    await pressButton(preview, /^Oakfield/);
    await inspect('school');
    await inspectTarget(preview, inspect, 'school editor', 'Rename school');
    await inspectTarget(preview, inspect, 'holiday editor', 'Add a holiday');
    await pressButton(preview, 'Back');
    await preview.setClock('2027-09-06T08:00');
    await preview.getTab('Week').click();
    await inspect('week with the new school year banner');
    await inspectTarget(preview, inspect, 'year groups', 'Check now');
  },

  async settings(preview, inspect) {
    await openWithItems(preview, WEEK_ITEMS, { isPurchased: false });
    await preview.setClock('2027-01-19T08:00');
    await inspect('read-only week');
    await inspectTarget(preview, inspect, 'paywall', 'Unlock');
    await preview.panel.getByLabel('Offline').check();
    await inspectTarget(preview, inspect, 'offline paywall', 'Unlock');
    await openTab(preview, 'Settings');
    await preview.app.getByRole('switch', { name: 'Sunday reminder' }).click();
    await inspect('settings');
    await inspectTarget(preview, inspect, 'format sheet', /^Default message/);
    await inspectTarget(preview, inspect, 'privacy', 'Privacy statement');
    await inspectTarget(preview, inspect, 'terms', 'Terms of use');
  },
};
