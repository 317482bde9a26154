import type { Core } from '../../src/store/core';
import type { ItemFields, Recurrence } from '../../src/types/items';
import { addDaysToDate, getWeekday } from '../../src/utils/dates';
import type { SampleFamily } from './family';

type RequiredFields = Pick<ItemFields, 'childId' | 'title' | 'dueDate'>;

export function buildItemFields(
  fields: RequiredFields & Partial<ItemFields>,
): ItemFields {
  return {
    kind: 'other',
    endDate: null,
    dueTime: null,
    amount: null,
    notes: null,
    assigneeId: null,
    ...fields,
  };
}

/** Adds a typical week of items, dated relative to today. */
export async function addSampleItems(
  core: Core,
  { sam, mia, theo, alex }: SampleFamily,
) {
  const getDate = (dayOffset: number) =>
    addDaysToDate(core.store.getState().today, dayOffset);
  const weekly: Recurrence = {
    rule: { frequency: 'weekly', weekday: getWeekday(getDate(0)) },
    endDate: null,
    isTermTimeOnly: true,
  };
  const oneOffItems = [
    buildItemFields({
      childId: mia.id,
      title: 'Dinner money',
      kind: 'money',
      dueDate: getDate(-8),
      amount: { minorUnits: 1200, currency: 'GBP' },
    }),
    buildItemFields({
      childId: sam.id,
      title: 'Return flu vaccine consent',
      kind: 'form',
      dueDate: getDate(-2),
      assigneeId: alex.id,
    }),
    buildItemFields({
      childId: mia.id,
      title: 'Book parents’ evening',
      kind: 'form',
      dueDate: getDate(0),
    }),
    buildItemFields({
      childId: theo.id,
      title: 'Pay for revision guide',
      kind: 'money',
      dueDate: getDate(1),
      amount: { minorUnits: 450, currency: 'GBP' },
    }),
    buildItemFields({
      childId: sam.id,
      title: 'Class assembly',
      kind: 'event',
      dueDate: getDate(3),
      dueTime: '09:15',
    }),
  ];

  for (const fields of oneOffItems) {
    await core.items.createItem(fields);
  }
  await core.items.createItem(
    buildItemFields({
      childId: sam.id,
      title: 'PE kit',
      kind: 'kit',
      dueDate: getDate(0),
    }),
    [weekly],
  );
}
