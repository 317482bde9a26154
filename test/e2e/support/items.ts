import { buildWeekly } from '../../support/builders';

/** Opens Week with the sample family and `items`, as `seedItem` takes them. */
export async function openWithItems(preview, items, options) {
  await preview.openWithFamily(options);
  for (const item of items) {
    await preview.seedItem(item);
  }
}

export const CONSENT_FORM = {
  title: 'Consent form',
  kind: 'form',
  dueDate: '2027-01-08',
};

export const FRIDAY_PE_KIT = {
  title: 'PE kit',
  kind: 'kit',
  dueDate: '2027-01-08',
  recurrences: [buildWeekly(5)],
};
