import { expect } from '@playwright/test';
import { getDraft, shareSample } from './support/letters';
import { test } from './support/preview';

const RECOGNITION_TIMEOUT_MS = 45_000;

const DRAFT_TITLES = {
  'newsletter.pdf': 'half term',
  'swimming-scan.pdf': 'swimming kit',
  'book-day-photo.jpg': 'shoe box',
  'class-letter.docx': 'old toy',
  'parents-evening.eml': 'ingredients',
  'clubs.html': 'hockey',
};

for (const [fileName, title] of Object.entries(DRAFT_TITLES)) {
  test(`${fileName} is read in the browser`, async ({ preview }) => {
    await preview.openWithFamily();
    await shareSample(preview, fileName);
    await expect(getDraft(preview, title)).toBeVisible({
      timeout: RECOGNITION_TIMEOUT_MS,
    });
  });
}
