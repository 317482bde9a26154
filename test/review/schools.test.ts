import { buildItem } from '../support/builders';
import {
  buildDraft,
  buildEdits,
  reviewDrafts,
  toSavedSources,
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

  test('duplicates a saved closure that has another title', () => {
    const name = 'Spring break';
    const dates = { startDate: '2027-03-15', endDate: '2027-03-19' };
    const { creations } = reviewDrafts([buildClosure()], {
      holidays: [{ schoolId: 'oak', name, ...dates }],
      items: [
        buildItem({ childId: 'sam', title: name, dueDate: dates.startDate }),
      ],
    });
    expect(creations).toEqual([]);
  });

  test('is saved for the school of the child that the user chooses', () => {
    const closure = buildClosure({ childIds: ['sam', 'theo'] });
    const edits = buildEdits(closure, { fields: { childIds: ['theo'] } });
    expect(reviewDrafts([closure], { edits }).holidays).toMatchObject([
      { schoolId: 'elm' },
    ]);
  });
});

describe('a draft guessed for children at two schools', () => {
  const guess = buildDraft({ childIds: ['sam', 'theo'] });

  test('needs the user to choose a child', () => {
    expect(reviewDrafts([guess]).entry.invalidFields).toEqual(['childIds']);
  });

  test('keeps the children that its source line names', () => {
    const sourceLine = 'Sam and Theo are invited.';
    expect(reviewDrafts([{ ...guess, sourceLine }]).creations).toHaveLength(2);
  });

  test('is a duplicate when its letter is shared again', () => {
    const edits = buildEdits(guess, { fields: { childIds: ['sam'] } });
    const savedSources = toSavedSources(reviewDrafts([guess], { edits }));
    expect(
      reviewDrafts([guess], { savedSources }).groups.collapsed,
    ).toHaveLength(1);
  });
});
