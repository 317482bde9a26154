import type { IsoDate } from '../../types/dates';
import type { Adult, Child } from '../../types/family';
import type { ItemTemplate } from '../../types/items';
import type {
  Change,
  ChangeSet,
  ItemRecord,
  Series,
} from '../../types/records';
import { indexById } from '../../utils/collections';
import { MAX_DATE } from '../../utils/dateOrder';
import { isDeepEqual } from '../../utils/equality';
import { isGenerated } from '../recurrence/occurrences';
import {
  applyCurrentSchools,
  getCurrentVersion,
  getSchoolId,
} from '../recurrence/versions';
import { pickFields } from './recordEdits';

/** The present state of everything that a change set refers to. */
interface UndoContext {
  today: IsoDate;
  records: ItemRecord[];
  series: Series[];
  children: Child[];
  adults: Adult[];
}

/** The fields in a group are valid only together, so they are restored together. */
const FIELD_GROUPS: (keyof ItemRecord)[][] = [
  ['childId'],
  ['title'],
  ['kind'],
  ['dueTime'],
  ['amount'],
  ['notes'],
  ['assigneeId'],
  ['dueDate', 'endDate'],
  ['status', 'doneAt'],
  ['occurrence'],
];

function hasChild(
  { children }: UndoContext,
  { childId }: ItemTemplate,
): boolean {
  return children.some(child => child.id === childId);
}

function clearDeletedAssignee<Template extends ItemTemplate>(
  { adults }: UndoContext,
  template: Template,
): Template {
  const hasAssignee = adults.some(adult => adult.id === template.assigneeId);
  return hasAssignee ? template : { ...template, assigneeId: null };
}

function restoreFields(
  before: ItemRecord,
  after: ItemRecord,
  current: ItemRecord,
): ItemRecord {
  const restoredKeys = FIELD_GROUPS.filter(keys =>
    keys.every(key => isDeepEqual(current[key], after[key])),
  ).flat();
  const restored: ItemRecord = {
    ...current,
    ...Object.fromEntries(restoredKeys.map(key => [key, before[key]])),
  };
  const hasLaterEdits = !isDeepEqual(pickFields(restored), pickFields(before));
  return {
    ...restored,
    isModified: (hasLaterEdits ? current : before).isModified,
  };
}

function restoreRecord(
  { before, after }: Change<ItemRecord>,
  current: ItemRecord | null,
  context: UndoContext,
): ItemRecord | null {
  if (!before) {
    return null;
  }
  if (current && !isGenerated(current)) {
    return after ? restoreFields(before, after, current) : current;
  }
  if (!after) {
    return before;
  }
  // If the command left a generated row, only materialization has changed it since.
  const hasSeries = context.series.some(
    ({ id }) => id === before.occurrence?.seriesId,
  );
  return isGenerated(after) && hasSeries ? before : current;
}

function restoreSeries(before: Series, context: UndoContext): Series {
  const versions = before.versions.map(version => ({
    ...version,
    template: clearDeletedAssignee(context, version.template),
  }));
  const series = { ...before, versions };
  const { schoolId, template } = getCurrentVersion(series, MAX_DATE);
  const hasSchoolChanged =
    schoolId !== getSchoolId(context.children, template.childId);
  return hasSchoolChanged
    ? applyCurrentSchools(series, context.children, context.today)
    : series;
}

/**
 * Plans the reversal of `changeSet`. An item's fields are restored where they
 * still hold what it wrote. If one of its series has changed since, nothing is.
 */
export function planUndo(
  changeSet: ChangeSet,
  context: UndoContext,
): ChangeSet {
  const recordById = indexById(context.records);
  const seriesById = indexById(context.series);
  const canRestoreSeries = changeSet.series.every(
    ({ id, before, after }) =>
      isDeepEqual(seriesById.get(id)?.versions, after?.versions) &&
      (before?.versions ?? []).every(({ template }) =>
        hasChild(context, template),
      ),
  );
  if (!canRestoreSeries) {
    return { items: [], series: [] };
  }
  return {
    series: changeSet.series.map(({ id, before, after }) => ({
      id,
      before: after,
      after: before && restoreSeries(before, context),
    })),
    items: changeSet.items.flatMap(change => {
      const current = recordById.get(change.id) ?? null;
      const restored = restoreRecord(change, current, context);
      if (restored && !hasChild(context, restored)) {
        return [];
      }
      const after = restored && clearDeletedAssignee(context, restored);
      return { id: change.id, before: current, after };
    }),
  };
}
