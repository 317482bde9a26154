import type { ChangeSet, ItemRecord, Series } from '../../types/records';
import { removeChildVersions } from '../recurrence/versions';
import { createChange } from './changeSet';
import { detachRecord } from './recordEdits';

/**
 * Removes a child's versions and occurrences from a series. Occurrences that
 * were given to a sibling remain, as one-off items if no version does.
 */
export function planChildRemoval(
  series: Series,
  records: readonly ItemRecord[],
  childId: string,
): ChangeSet {
  const remainingSeries = removeChildVersions(series, childId);
  const [remainingVersion] = remainingSeries.versions;
  if (!remainingVersion) {
    return {
      series: [createChange(series, null)],
      items: records
        .filter(
          record => record.childId !== childId && record.status !== 'deleted',
        )
        .map(record => createChange(record, detachRecord(record))),
    };
  }
  return {
    series: [createChange(series, remainingSeries)],
    // A hidden row takes the sibling's template, so none of the child's data remains.
    items: records
      .filter(record => record.childId === childId)
      .map(record =>
        createChange(record, {
          ...record,
          ...remainingVersion.template,
          status: 'deleted',
        }),
      ),
  };
}
