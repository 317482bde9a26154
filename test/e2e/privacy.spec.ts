import {
  getDraft,
  saveReview,
  shareFile,
  shareSample,
} from './support/letters';
import { expect, test } from './support/preview';

const RECOGNITION_TIMEOUT_MS = 60_000;

/** Its image and link are on the preview's own origin, outside `/assets`. */
const buildTrackedLetter = origin =>
  `<html><body><img src="${origin}/pixel.gif"><p>Year 4 should return the <a href="${origin}/form">zoo form</a> by 22 January.</p></body></html>`;

/** True for the page, a file of the build, or data that the page holds in memory. */
function isOwnFile(request, origin) {
  const url = new URL(request.url());
  return (
    ['blob:', 'data:'].includes(url.protocol) ||
    (request.method() === 'GET' &&
      url.origin === origin &&
      /^\/(assets\/[\w.-]+)?$/.test(url.pathname + url.search))
  );
}

async function completeOnboarding(preview) {
  await preview.getButton('Skip').click();
  await preview.getTextField('Name').fill('Sam');
  await preview.getButton('Continue').click();
  await preview.getButton('Turn on reminders').click();
}

async function saveWhenRead(preview, draftTitle) {
  await expect(getDraft(preview, draftTitle)).toBeVisible({
    timeout: RECOGNITION_TIMEOUT_MS,
  });
  await saveReview(preview);
}

test('a whole run sends nothing but the verify call', async ({
  preview,
  context,
  page,
  baseURL,
}) => {
  const { origin } = new URL(baseURL);
  const requests = [];
  const socketUrls = [];
  // The context also reports the requests of the PDF and recognition workers.
  context.on('request', request => requests.push(request));
  page.on('websocket', socket => socketUrls.push(socket.url()));

  await preview.openFreshInstall({ isPurchased: false });
  await completeOnboarding(preview);
  await shareSample(preview, 'farm-trip.pdf');
  await saveWhenRead(preview, 'consent form');
  await shareSample(preview, 'book-day-photo.jpg');
  await saveWhenRead(preview, 'shoe box');
  await shareFile(preview, {
    mimeType: 'text/html',
    content: buildTrackedLetter(origin),
  });
  await saveWhenRead(preview, 'zoo form');
  await preview.setClock('2027-01-11T09:00');
  await preview.getButton('Unlock').click();
  await preview.getButton(/^Subscribe/).click();
  await expect(preview.getButton('Add an item')).toBeVisible();
  await preview.restartApp();

  const sentRequests = requests
    .filter(request => !isOwnFile(request, origin))
    .map(request => ({
      url: request.url(),
      fields: Object.keys(request.postDataJSON() ?? {}),
    }));
  const verifyCall = {
    url: `${origin}/purchases/verify`,
    fields: ['platform', 'productId', 'receipt'],
  };
  // One call for the purchase, and one at the next launch.
  expect(sentRequests).toEqual([verifyCall, verifyCall]);
  expect(socketUrls).toEqual([]);
});
