import { expect, test } from './support/preview';

test.beforeEach(async ({ preview }) => {
  await preview.openWithFamily();
});

test('acceptance 11: seven open items show as five and "+2 more"', async ({
  preview,
}) => {
  for (let index = 1; index <= 7; index++) {
    await preview.seedItem({
      title: `Item ${index}`,
      dueDate: `2027-01-1${index}`,
    });
  }

  const widget = preview.getPanelSection('Widget');
  await expect(widget.getByRole('listitem')).toHaveText([
    /Item 1/,
    /Item 2/,
    /Item 3/,
    /Item 4/,
    /Item 5/,
  ]);
  await expect(widget).toContainText('+2 more');
});

test('tapping the widget opens Week', async ({ preview }) => {
  await preview.getTab('Settings').click();

  await preview.panel.getByRole('button', { name: 'Tap the widget' }).click();

  await expect(preview.getTab('Week')).toHaveAttribute('aria-selected', 'true');
});
