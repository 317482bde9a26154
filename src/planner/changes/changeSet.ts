import type { IsoDate } from '../../types/dates';
import type { Child } from '../../types/family';
import type { Change, ChangeSet } from '../../types/records';
import type { Holidays } from '../recurrence/occurrences';

/** What a plan needs to know besides the records that it changes. */
export interface PlanContext {
  today: IsoDate;
  children: readonly Pick<Child, 'id' | 'schoolId'>[];
  holidays: Holidays;
  createId(): string;
}

export interface UpdatePlan extends ChangeSet {
  /** The id of the updated item once the changes are applied. */
  itemId: string;
}

export function createInsertion<Entity extends { id: string }>(
  after: Entity,
): Change<Entity> {
  return { id: after.id, before: null, after };
}

/** Pass `null` as `after` for a deletion. */
export function createChange<Entity extends { id: string }>(
  before: Entity,
  after: NoInfer<Entity> | null,
): Change<Entity> {
  return { id: before.id, before, after };
}

export function mergeChangeSets(
  changeSets: readonly Partial<ChangeSet>[],
): ChangeSet {
  return {
    items: changeSets.flatMap(changeSet => changeSet.items ?? []),
    series: changeSets.flatMap(changeSet => changeSet.series ?? []),
  };
}
