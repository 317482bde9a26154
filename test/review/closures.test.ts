import {
  buildDraft,
  buildEdits,
  reviewDrafts,
} from '../support/reviewBuilders';

describe('a closure', () => {
  const buildClosure = (overrides = {}) =>
    buildDraft({
      title: 'Half term',
      endDate: '2027-03-19',
      isSchoolClosure: true,
      ...overrides,
    });

  test('is offered once to each school of its children', () => {
    const { holidays } = reviewDrafts([
      buildClosure({ childIds: ['sam', 'mia'] }),
    ]);
    expect(holidays).toEqual([
      {
        schoolId: 'oak',
        name: 'Half term',
        startDate: '2027-03-17',
        endDate: '2027-03-19',
      },
    ]);
  });

  test('is not offered inside an existing holiday', () => {
    const holidays = [
      { schoolId: 'oak', startDate: '2027-03-15', endDate: '2027-03-19' },
    ];
    expect(reviewDrafts([buildClosure()], { holidays }).entry.holidays).toEqual(
      [],
    );
  });

  test('can be saved as a holiday with no item', () => {
    const edits = buildEdits(buildClosure(), {
      isChecked: false,
      isHolidayAccepted: true,
    });
    expect(reviewDrafts([buildClosure()], { edits })).toMatchObject({
      creations: [],
      holidays: [{ schoolId: 'oak' }],
    });
  });

  test('is not accepted by default for two schools', () => {
    expect(
      reviewDrafts([buildClosure({ childIds: ['sam', 'theo'] })]).holidays,
    ).toEqual([]);
  });
});
