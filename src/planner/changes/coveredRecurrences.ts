import type { Recurrence } from '../../types/items';
import type { ItemRecord, Series } from '../../types/records';
import { MAX_DATE } from '../../utils/dateOrder';
import { isDeepEqual } from '../../utils/equality';
import { getCurrentVersion } from '../recurrence/versions';

/**
 * The editor shows one series, so the user may select a weekday on which another
 * series already repeats the same item. Omits those, unless none would remain.
 */
export function omitCoveredRecurrences(
  recurrences: Recurrence[],
  { childId, title, occurrence }: ItemRecord,
  activeSeries: readonly Series[],
): Recurrence[] {
  const otherVersions = activeSeries
    .filter(series => series.id !== occurrence?.seriesId)
    .map(series => getCurrentVersion(series, MAX_DATE))
    .filter(
      ({ template }) =>
        template.childId === childId && template.title === title,
    );
  const uncovered = recurrences.filter(
    recurrence =>
      !otherVersions.some(version =>
        isDeepEqual(version.recurrence, recurrence),
      ),
  );
  return uncovered.length > 0 ? uncovered : recurrences;
}
