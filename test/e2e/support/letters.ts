import { expect } from '@playwright/test';

/** Shares a file in, as another app would. `content` is a string or a Buffer. */
export async function shareFile(
  preview,
  { name = '', mimeType = 'text/plain', content },
) {
  await preview.page.evaluate(
    file =>
      window.coatpeg.services.letters.shareFiles([
        new File([new Uint8Array(file.bytes)], file.name, {
          type: file.mimeType,
        }),
      ]),
    { name, mimeType, bytes: [...Buffer.from(content)] },
  );
}

export function shareText(preview, content) {
  return shareFile(preview, { content });
}

/** Shares a file from dev/samples/letters through the panel. */
export function shareSample(preview, name) {
  return preview
    .getPanelSection('Share a letter')
    .getByRole('button', { name, exact: true })
    .click();
}

/** Prints `html` to a PDF, or captures it as a PNG. */
export async function renderLetter(preview, html, format) {
  const page = await preview.page.context().newPage();
  await page.setContent(
    `<body style="font: 22px/1.5 sans-serif; margin: 48px">${html}`,
  );
  const content = await (format === 'pdf' ? page.pdf() : page.screenshot());
  await page.close();
  return content;
}

/** `title` is a case-insensitive substring or a regular expression. */
export function getDraft(preview, title) {
  return preview.app.getByRole('group', { name: title });
}

/** `label` is "Title", "Kind", "Child", "Due date", "Time", "Amount" or "Repeat". */
export function getDraftField(draft, label) {
  return draft.getByRole('button', { name: new RegExp(`^${label},`) });
}

export function getSaveButton(preview) {
  return preview.getButton(/^Save (\d+ items?|changes)$/);
}

export async function saveReview(preview) {
  await getSaveButton(preview).click();
  await expect(preview.getTab('Letter')).toBeHidden();
}
