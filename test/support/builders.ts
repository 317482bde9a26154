import type { ChildInput } from '../../src/types/family';
import type { Item, ItemFields, Recurrence } from '../../src/types/items';

export function buildChildInput(overrides = {}): ChildInput {
  return {
    name: 'Sam',
    schoolName: null,
    yearGroup: null,
    className: null,
    colour: '#4F46E5',
    ...overrides,
  };
}

export function buildItemFields(overrides = {}): ItemFields {
  return {
    childId: 'child-1',
    title: 'PE kit',
    kind: 'kit',
    dueDate: '2027-01-12',
    endDate: null,
    dueTime: null,
    amount: null,
    notes: null,
    assigneeId: null,
    ...overrides,
  };
}

export function buildItem(overrides = {}): Item {
  return {
    id: 'item-1',
    ...buildItemFields(),
    status: 'open',
    doneAt: null,
    seriesId: null,
    recurrence: null,
    isProjected: false,
    importId: null,
    sourceSnippet: null,
    ...overrides,
  };
}

function buildRecurrence(rule, overrides): Recurrence {
  return { rule, endDate: null, isTermTimeOnly: false, ...overrides };
}

export function buildWeekly(weekday, overrides = {}) {
  return buildRecurrence({ frequency: 'weekly', weekday }, overrides);
}

export function buildFortnightly(weekday, overrides = {}) {
  return buildRecurrence({ frequency: 'fortnightly', weekday }, overrides);
}

export function buildMonthly(monthDay, overrides = {}) {
  return buildRecurrence({ frequency: 'monthly', monthDay }, overrides);
}

export function toPounds(minorUnits) {
  return { minorUnits, currency: 'GBP' };
}
