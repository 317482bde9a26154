import { expect } from './preview';

const SWIPE_DISTANCE = 130;

/** `date` is formatted `YYYY-MM-DD`, and must be in the week in view. */
export function getDayRows(preview, date) {
  return preview.app.getByTestId(`row-${date}`);
}

export function getOverdueRows(preview) {
  return preview.app.getByTestId('row-overdue');
}

/** Returns the tappable part of the row titled `title`, inside `container`. */
export function getItemRow(preview, title, container = preview.app) {
  return container
    .getByRole('button')
    .filter({ has: preview.page.getByText(title, { exact: true }) });
}

export function getItemCheckbox(preview, title, container = preview.app) {
  return container.getByRole('checkbox', { name: title, exact: true });
}

export async function completeItem(preview, title, container) {
  await getItemCheckbox(preview, title, container).click();
  await expect(preview.toast).toContainText('Ticked off');
  await preview.waitUntilIdle();
}

export async function undoLastAction(preview) {
  await preview.toast.getByRole('button', { name: 'Undo' }).click();
  await preview.waitUntilIdle();
}

async function openActionSheet(preview, title, container) {
  await getItemRow(preview, title, container).hover();
  await preview.page.mouse.down();
  await expect(preview.sheet).toBeVisible();
  await preview.page.mouse.up();
}

export async function pressSheetButton(preview, name) {
  await preview.sheet.getByRole('button', { name }).click();
  await preview.waitUntilIdle();
}

export async function chooseItemAction(preview, title, actionName, container) {
  await openActionSheet(preview, title, container);
  await pressSheetButton(preview, actionName);
}

/** `direction` is "left" or "right". */
export async function swipeRow(preview, row, direction) {
  const { mouse } = preview.page;
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  const offset = direction === 'left' ? -SWIPE_DISTANCE : SWIPE_DISTANCE;
  await mouse.down();
  await mouse.move(x + width / 2 + offset, y + height / 2, { steps: 12 });
  await mouse.up();
}

/** Selects a chip: a child filter on Week, or an option in the editor. */
export async function selectChip(preview, name) {
  await preview.app.getByRole('radio', { name, exact: true }).click();
}

export async function showNextWeek(preview) {
  await preview.getButton('Next week').click();
  await preview.waitUntilIdle();
}

/** Sets the editor's date or time field labelled `label`. */
export async function pickFieldValue(preview, label, value) {
  await preview.getButton(new RegExp(`^${label},`)).click();
  await preview.fillPicker(value);
}

/** Opens the editor from Week and fills it in, without saving. */
export async function fillNewItem(
  preview,
  { title, child = 'Sam', kind, dueDate, repeat, amount },
) {
  await preview.getButton('Add an item').click();
  await preview.getTextField('Title').fill(title);
  if (dueDate) {
    await pickFieldValue(preview, 'Due date', dueDate);
  }
  for (const chipName of [child, kind, repeat].filter(Boolean)) {
    await selectChip(preview, chipName);
  }
  if (amount) {
    await preview.getTextField('Amount').fill(amount);
  }
}

export async function saveItem(preview) {
  await preview.getButton('Save').click();
  await expect(preview.getTextField('Title')).toBeHidden();
  await preview.waitUntilIdle();
}

/** Adds an item through the editor. `kind` and `repeat` are chip labels. */
export async function addItem(preview, fields) {
  await fillNewItem(preview, fields);
  await saveItem(preview);
}
