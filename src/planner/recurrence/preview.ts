import type { IsoDate } from '../../types/dates';
import type { ItemFields, Recurrence } from '../../types/items';
import type { PlanContext } from '../changes/changeSet';
import { NO_SOURCE, planCreation } from '../changes/creation';
import { iterateOccurrences } from './occurrences';

interface PreviewInput extends Omit<PlanContext, 'createId'> {
  childId: string;
  dueDate: IsoDate;
  recurrences: readonly Recurrence[];
}

/** Returns the first `dateCount` dates that saving these recurrences would give. */
export function previewOccurrenceDates(
  { childId, dueDate, recurrences, ...context }: PreviewInput,
  dateCount: number,
): IsoDate[] {
  const fields: ItemFields = {
    childId,
    dueDate,
    title: '',
    kind: 'other',
    endDate: null,
    dueTime: null,
    amount: null,
    notes: null,
    assigneeId: null,
  };
  const plan = planCreation(fields, recurrences, NO_SOURCE, {
    ...context,
    createId: () => 'preview',
  });
  const dates = plan.items.flatMap(({ after }) => after?.dueDate ?? []);
  for (const series of plan.series.flatMap(({ after }) => after ?? [])) {
    const limit = dates.length + dateCount;
    for (const occurrence of iterateOccurrences(
      series,
      context.holidays,
      dueDate,
    )) {
      if (dates.length === limit) {
        break;
      }
      dates.push(occurrence.dueDate);
    }
  }
  return dates.sort().slice(0, dateCount);
}
