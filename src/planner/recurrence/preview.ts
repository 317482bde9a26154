import type { IsoDate } from '../../types/dates';
import type { Item, Recurrence } from '../../types/items';
import type { ChangeSet, ItemRecord } from '../../types/records';
import { MAX_DATE } from '../../utils/dateOrder';
import type { PlanContext } from '../changes/changeSet';
import {
  createBlankFields,
  createSeries,
  NO_SOURCE,
  planCreation,
} from '../changes/creation';
import {
  planConversionToSeries,
  planFutureUpdate,
} from '../changes/seriesUpdate';
import { getRuleDate, parseOccurrenceId } from './periods';
import { iterateUnstoredOccurrences } from './projection';

interface PreviewInput extends Omit<PlanContext, 'createId'> {
  childId: string;
  dueDate: IsoDate;
  recurrences: Recurrence[];
  /** The item that is being edited, as last saved. Omit it for a new item. */
  item?: Item | null;
}

/** Plans what `createItem` or `updateItem` would write. */
function planSave({
  childId,
  dueDate,
  recurrences,
  item,
  ...inputs
}: PreviewInput): ChangeSet {
  let idCount = 0;
  const context = { ...inputs, createId: () => `preview-${idCount++}` };
  if (!item) {
    return planCreation(
      createBlankFields(childId, dueDate),
      recurrences,
      NO_SOURCE,
      context,
    );
  }
  const record: ItemRecord = {
    ...item,
    ...NO_SOURCE,
    occurrence: null,
    isModified: false,
  };
  const changes = dueDate === item.dueDate ? { childId } : { childId, dueDate };
  const key = parseOccurrenceId(item.id);
  if (!item.recurrence || !key) {
    return planConversionToSeries(record, { changes, recurrences }, context);
  }
  // Earlier occurrences do not affect the result, so the series starts at this one.
  const { seriesId } = key;
  const date = getRuleDate(item.recurrence.rule, key.periodStart);
  const series = createSeries(record, item.recurrence, date, {
    ...context,
    today: date,
    createId: () => seriesId,
  });
  const tail = {
    record: { ...record, occurrence: { seriesId, date } },
    series,
    laterRecords: [],
  };
  return planFutureUpdate(tail, changes, recurrences, context);
}

/** Returns the first `dateCount` dates, from today on, that saving would give. */
export function previewOccurrenceDates(
  input: PreviewInput,
  dateCount: number,
): IsoDate[] {
  const { items, series: seriesChanges } = planSave(input);
  const records = items.flatMap(({ after }) => after ?? []);
  const storedIds = new Set(records.map(({ id }) => id));
  const range = { startDate: input.today, endDate: MAX_DATE };
  for (const series of seriesChanges.flatMap(({ after }) => after ?? [])) {
    const occurrences = iterateUnstoredOccurrences(
      series,
      input.holidays,
      storedIds,
      range,
    );
    for (let index = 0; index < dateCount; index++) {
      const { value } = occurrences.next();
      if (value) {
        records.push(value);
      }
    }
  }
  return records
    .filter(
      ({ status, dueDate }) => status !== 'deleted' && dueDate >= input.today,
    )
    .map(({ dueDate }) => dueDate)
    .sort()
    .slice(0, dateCount);
}
