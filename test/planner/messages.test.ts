import {
  formatItemMessage,
  formatWeekMessage,
} from '../../src/planner/messages';
import { buildItem } from '../support/builders';

const CONTEXT = {
  today: '2027-05-10',
  children: [
    { id: 'sam', name: 'Sam' },
    { id: 'mia', name: 'Mia' },
    { id: 'theo', name: 'Theo' },
  ],
  adults: [{ id: 'alex', name: 'Alex' }],
};
const peKit = buildItem({ childId: 'sam', dueDate: '2027-05-11' });
const WEEK = {
  weekStart: '2027-05-10',
  overdueItems: [
    buildItem({ childId: 'mia', title: 'Consent form', dueDate: '2027-04-30' }),
  ],
  weekItems: [
    { ...peKit, assigneeId: 'alex' },
    buildItem({
      childId: 'theo',
      title: 'Wellies',
      dueDate: '2027-05-12',
      status: 'done',
    }),
    buildItem({ childId: 'mia', title: 'Disco', dueDate: '2027-05-14' }),
  ],
};

describe('formatItemMessage', () => {
  test.each([
    [
      'an assigned item',
      { assigneeId: 'alex' },
      'Tue 11 — Sam: PE kit (assigned: Alex)',
    ],
    ['an unassigned item', {}, 'Tue 11 — Sam: PE kit'],
    [
      'an item in another month',
      { dueDate: '2027-07-13' },
      'Tue 13 Jul — Sam: PE kit',
    ],
    [
      'a multi-day event',
      { endDate: '2027-05-14' },
      'Tue 11 to Fri 14 — Sam: PE kit',
    ],
    [
      'no notes or snippet',
      { notes: 'Gate code 1234', sourceSnippet: 'Dear parents' },
      'Tue 11 — Sam: PE kit',
    ],
  ])('formats %s', (_name, overrides, expected) => {
    expect(formatItemMessage({ ...peKit, ...overrides }, CONTEXT)).toBe(
      expected,
    );
  });

  test.each(['Fish & <chips>', '{{child}} $t(common.save)', "$& $1 $'"])(
    'keeps the title %j as text',
    title => {
      expect(formatItemMessage({ ...peKit, title }, CONTEXT)).toBe(
        `Tue 11 — Sam: ${title}`,
      );
    },
  );
});

describe('formatWeekMessage', () => {
  test('by day lists the overdue items, then the open ones', () => {
    expect(
      formatWeekMessage({ ...WEEK, format: 'byDay' }, CONTEXT).split('\n'),
    ).toEqual([
      'Overdue',
      'Fri 30 Apr — Mia: Consent form',
      '',
      '10 – 16 May',
      'Tue 11 — Sam: PE kit (assigned: Alex)',
      'Fri 14 — Mia: Disco',
    ]);
  });

  test('by child lists each child who has something to do', () => {
    expect(
      formatWeekMessage({ ...WEEK, format: 'byChild' }, CONTEXT).split('\n'),
    ).toEqual([
      '10 – 16 May',
      '',
      'Sam',
      'Tue 11 — PE kit (assigned: Alex)',
      '',
      'Mia',
      'Fri 30 Apr — Consent form (overdue)',
      'Fri 14 — Disco',
    ]);
  });

  test('returns null when every item is done', () => {
    const weekItems = [{ ...peKit, status: 'done' }];
    expect(
      formatWeekMessage(
        { ...WEEK, weekItems, overdueItems: [], format: 'byDay' },
        CONTEXT,
      ),
    ).toBeNull();
  });
});
