import { readCheckedDrafts, readDrafts } from './readLetter';

describe('repeats', () => {
  test.each([
    'Bring PE kit every Monday and Friday.',
    'PE is on Mondays and Fridays.',
    'Our PE days are Monday and Friday. Children should wear their kit.',
  ])('"%s" is term-time kit on each weekday', text => {
    const createRecurrence = (weekday: number) => ({
      rule: { frequency: 'weekly', weekday },
      endDate: null,
      isTermTimeOnly: true,
    });
    expect(readCheckedDrafts(text)).toMatchObject([
      { kind: 'kit', dueDate: '2027-01-11', recurrence: createRecurrence(1) },
      { kind: 'kit', dueDate: '2027-01-08', recurrence: createRecurrence(5) },
    ]);
  });

  test.each([
    'Swimming is every Tuesday from 19 January until 23 February.',
    'Swimming starts on 19 January and runs for six weeks.',
    'The first lesson is on Tuesday 19 January and the last lesson is on Tuesday 23 February.',
  ])('"%s" keeps its start and end', text => {
    expect(
      readCheckedDrafts(`# Swimming\n${text} Children need a towel.`),
    ).toMatchObject([
      {
        title: 'Bring towel for swimming',
        dueDate: '2027-01-19',
        recurrence: { rule: { weekday: 2 }, endDate: '2027-02-23' },
      },
    ]);
  });

  test('"every other" is fortnightly', () => {
    expect(
      readDrafts('Homework is due every other Monday, starting 18 January.'),
    ).toMatchObject([
      {
        dueDate: '2027-01-18',
        recurrence: { rule: { frequency: 'fortnightly', weekday: 1 } },
      },
    ]);
  });

  test('a fortnightly repeat that has started keeps its alternate weeks', () => {
    const drafts = readDrafts(
      'Homework is due every other Monday, starting 4 January.',
      { sentDateOverride: '2027-01-01' },
    );
    expect(drafts).toMatchObject([{ dueDate: '2027-01-18' }]);
  });

  test('a monthly payment continues in the holidays', () => {
    expect(
      readDrafts('Please pay £30 on the 1st of each month, starting 1 March.'),
    ).toMatchObject([
      {
        dueDate: '2027-03-01',
        recurrence: {
          rule: { frequency: 'monthly', monthDay: 1 },
          isTermTimeOnly: false,
        },
      },
    ]);
  });
});

describe('the school day', () => {
  test.each([
    'There is no school on 4 February.',
    '4 February is an INSET day.',
    'Feb 4 - Teacher work day',
  ])('"%s" is a closure', text => {
    expect(readCheckedDrafts(text)).toMatchObject([
      { dueDate: '2027-02-04', isSchoolClosure: true },
    ]);
  });

  test('an early finish is not a closure', () => {
    expect(
      readDrafts('Students will be dismissed at 1pm on 4 February.'),
    ).toMatchObject([
      {
        title: 'School closes early',
        dueTime: '13:00',
        isSchoolClosure: false,
      },
    ]);
  });

  test('staying open is not checked', () => {
    expect(
      readCheckedDrafts('We will be open as normal on 4 February.'),
    ).toEqual([]);
  });
});

describe('changes', () => {
  test.each([
    'The farm trip has moved from 2 February to 9 February.',
    'The farm trip planned for 2 February will now be on 9 February.',
    'The farm trip on 2 February is postponed. The new date is 9 February.',
    'The farm trip on 2 February has been postponed until 9 February.',
  ])('"%s" moves the trip', text => {
    expect(readCheckedDrafts(text)).toMatchObject([
      {
        subject: 'farm trip',
        dueDate: '2027-02-09',
        scheduleChange: { type: 'moved', previousDate: '2027-02-02' },
      },
    ]);
  });

  test('a cancelled event is reported and not checked', () => {
    const [draft] = readDrafts('The farm trip on 2 February is cancelled.');
    expect(draft).toMatchObject({
      subject: 'farm trip',
      scheduleChange: { type: 'cancelled', previousDate: '2027-02-02' },
    });
    expect(draft?.confidence).toBeLessThan(0.5);
  });

  test('a cancellation needs no date', () => {
    expect(readDrafts('Sadly the farm trip has been cancelled.')).toMatchObject(
      [
        {
          subject: 'farm trip',
          scheduleChange: { type: 'cancelled', previousDate: null },
        },
      ],
    );
  });

  test('a possible cancellation changes nothing', () => {
    expect(
      readDrafts(
        'The farm trip is on 2 February. If too few come, the trip will be cancelled.',
      ),
    ).toMatchObject([{ scheduleChange: null }]);
  });

  test('an extended deadline takes its new date', () => {
    expect(
      readDrafts(
        'The deadline for forms has been extended from 8 January to 13 January.',
      ),
    ).toMatchObject([{ kind: 'form', dueDate: '2027-01-13' }]);
  });
});

test('a course with a start date is checked even if it needs no kit', () => {
  const drafts = readCheckedDrafts(
    '# Swimming\nThe first lesson is on Tuesday 19 January and the last lesson is on Tuesday 23 February.',
  );
  expect(drafts).toMatchObject([
    { title: 'Swimming', kind: 'event', dueDate: '2027-01-19' },
  ]);
});

test('a day on which school is open does not take the title of a closure heading', () => {
  const drafts = readDrafts(
    '# Newsletter\n# No school\nFriday 5 February\nSchool is in session on 15 February.',
  );
  expect(drafts.map(draft => draft.title)).toEqual([
    'No school',
    'School is in session',
  ]);
});

describe('follow-up letters', () => {
  test.each([
    [
      'The deadline to pay for swimming has been extended to 25 January.',
      'money',
      '2027-01-25',
      null,
    ],
    [
      'The disco on 11 February now starts at 6pm.',
      'event',
      '2027-02-11',
      '2027-02-11',
    ],
    [
      'From next week PE will be on Fridays instead of Tuesdays. Please send PE kit every Friday.',
      'kit',
      '2027-01-15',
      '2027-01-12',
    ],
  ])('"%s" moves a saved %s item', (text, kind, dueDate, previousDate) => {
    expect(readCheckedDrafts(text)).toMatchObject([
      { kind, dueDate, scheduleChange: { type: 'moved', previousDate } },
    ]);
  });

  test('a new price with a deadline is a charge', () => {
    expect(
      readCheckedDrafts(
        'From 1 February dinner money goes up to £13.25 a week, due every Monday.',
      ),
    ).toMatchObject([{ dueDate: '2027-02-01', amount: { minorUnits: 1325 } }]);
  });
});

describe('holidays', () => {
  test.each([
    'We break up on Thursday 25 March and return on Monday 12 April.',
    '- Term ends: 25 March\n- Term starts: 12 April',
  ])('"%s" implies a closure between its dates', text => {
    expect(readCheckedDrafts(text)).toMatchObject([
      { dueDate: '2027-03-25', isSchoolClosure: false },
      {
        title: 'School holidays',
        dueDate: '2027-03-26',
        endDate: '2027-04-09',
        isSchoolClosure: true,
      },
      { dueDate: '2027-04-12', isSchoolClosure: false },
    ]);
  });

  test('a stated holiday is not added again', () => {
    const drafts = readDrafts(
      '- Term ends: 25 March\n- Easter holidays: 26 March - 9 April\n- Term starts: 12 April',
    );
    expect(drafts.filter(draft => draft.isSchoolClosure)).toHaveLength(1);
  });
});
