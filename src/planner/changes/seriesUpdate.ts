import type { IsoDate } from '../../types/dates';
import type { ItemFields, Recurrence } from '../../types/items';
import type {
  Change,
  ItemRecord,
  Series,
  SeriesVersion,
} from '../../types/records';
import { getLatestDate } from '../../utils/dateOrder';
import { isDeepEqual } from '../../utils/equality';
import {
  findFirstOccurrence,
  findOccurrence,
  isOffWeek,
} from '../recurrence/occurrences';
import {
  getNextPeriodStart,
  getPeriodStart,
  getRulePeriod,
  moveRuleToDate,
} from '../recurrence/periods';
import { appendVersion, getCurrentVersion } from '../recurrence/versions';
import {
  createChange,
  createInsertion,
  mergeChangeSets,
  type PlanContext,
  type UpdatePlan,
} from './changeSet';
import {
  createSeries,
  createVersion,
  getAnchorDate,
  planInsertion,
} from './creation';
import { planSeriesEnd, type SeriesTail } from './deletion';
import {
  editRecord,
  getOccurrenceDate,
  getRecordPeriodStart,
  pickTemplate,
} from './recordEdits';

interface SeriesEdit {
  changes: Partial<ItemFields>;
  recurrences: Recurrence[];
}

/** A new version has no dates before today, so it cannot replace these rows. */
function isPast(record: ItemRecord, today: IsoDate): boolean {
  return record.dueDate < today || getOccurrenceDate(record) < today;
}

/** Overdue occurrences take the new template values and keep their dates. */
function editOverdueRecords(
  records: readonly ItemRecord[],
  { dueDate, endDate, ...templateChanges }: Partial<ItemFields>,
  today: IsoDate,
): Change<ItemRecord>[] {
  return records
    .filter(record => record.status === 'open' && isPast(record, today))
    .map(record => createChange(record, editRecord(record, templateChanges)));
}

function planReinsertion(
  record: ItemRecord,
  { changes, recurrences }: SeriesEdit,
  context: PlanContext,
): UpdatePlan {
  const edited = { ...record, ...changes };
  const isRecordKept =
    edited.status === 'done' || edited.dueDate < context.today;
  const { itemIds, ...changeSet } = planInsertion(
    edited,
    recurrences,
    isRecordKept,
    context,
  );
  return { ...changeSet, itemId: itemIds[0] };
}

/** Replaces a one-off item with one series for each of `edit.recurrences`. */
export function planConversionToSeries(
  record: ItemRecord,
  edit: SeriesEdit,
  context: PlanContext,
): UpdatePlan {
  const plan = planReinsertion(record, edit, context);
  return { ...plan, items: [createChange(record, null), ...plan.items] };
}

/** Ends the series, and continues from the occurrence as a one-off or a new series. */
function planSeriesSplit(
  { record, series, laterRecords }: SeriesTail,
  edit: SeriesEdit,
  context: PlanContext,
): UpdatePlan {
  const { today } = context;
  const upcomingRecords = laterRecords.filter(
    later => later.status === 'open' && !isPast(later, today),
  );
  const splitDate = getLatestDate([
    getRecordPeriodStart(record, series),
    today,
  ]);
  const replacement = planReinsertion(record, edit, context);
  const changeSet = mergeChangeSets([
    planSeriesEnd(series, splitDate, [record, ...upcomingRecords]),
    replacement,
  ]);
  return { ...changeSet, itemId: replacement.itemId };
}

/** Returns the edited occurrence, or `null` if the new version removes its date. */
function applyVersionToRecord(
  { record, series }: SeriesTail,
  changes: Partial<ItemFields>,
  updatedSeries: Series,
  { today, holidays }: PlanContext,
): ItemRecord | null {
  const edited = editRecord(record, changes);
  if (isPast(edited, today)) {
    return edited;
  }
  const periodStart = getRecordPeriodStart(record, series);
  const generated = findOccurrence(updatedSeries, holidays, periodStart);
  if (generated) {
    return { ...generated, status: record.status, doneAt: record.doneAt };
  }
  const wasScheduled = findOccurrence(series, holidays, periodStart) !== null;
  return wasScheduled && record.status === 'open' ? null : edited;
}

/** Returns the first period from `periodStart` that `version` is scheduled in. */
function getResumeDate(
  { period }: Series,
  version: SeriesVersion,
  periodStart: IsoDate,
): IsoDate {
  const date = getLatestDate([
    periodStart,
    getPeriodStart(period, version.anchorDate),
  ]);
  return isOffWeek(version, date) ? getNextPeriodStart(period, date) : date;
}

function planNewVersion(
  tail: SeriesTail,
  { changes, recurrences }: SeriesEdit,
  recurrence: Recurrence,
  context: PlanContext,
): UpdatePlan {
  const { record, series, laterRecords } = tail;
  const periodStart = getRecordPeriodStart(record, series);
  const current = getCurrentVersion(series, getOccurrenceDate(record));
  const template = pickTemplate({ ...current.template, ...changes });
  const anchorDate = getAnchorDate(
    recurrences,
    changes.dueDate ?? getResumeDate(series, current, periodStart),
  );
  const updatedSeries = appendVersion(
    series,
    createVersion({ template, recurrence, anchorDate }, periodStart, context),
  );
  const addedSeries = recurrences
    .filter(other => other !== recurrence)
    .map(other =>
      createSeries({ ...record, ...template }, other, anchorDate, context),
    );
  const updatedRecord = applyVersionToRecord(
    tail,
    changes,
    updatedSeries,
    context,
  );
  const successor =
    updatedRecord ??
    findFirstOccurrence(updatedSeries, context.holidays, periodStart);
  return {
    series: [
      createChange(series, updatedSeries),
      ...addedSeries.map(createInsertion),
    ],
    items: [
      createChange(record, updatedRecord),
      ...editOverdueRecords(laterRecords, changes, context.today),
    ],
    itemId: successor?.id ?? record.id,
  };
}

/**
 * Plans a "this and future" edit. If `newRecurrences` is omitted, the rule is
 * kept, and moved to the day of `changes.dueDate` if there is one.
 */
export function planFutureUpdate(
  tail: SeriesTail,
  changes: Partial<ItemFields>,
  newRecurrences: Recurrence[] | undefined,
  context: PlanContext,
): UpdatePlan {
  const { record, series } = tail;
  const { dueDate } = changes;
  const current = getCurrentVersion(
    series,
    getOccurrenceDate(record),
  ).recurrence;
  const recurrences = newRecurrences ?? [
    dueDate
      ? { ...current, rule: moveRuleToDate(current.rule, dueDate) }
      : current,
  ];
  const continued =
    recurrences.find(({ rule }) => isDeepEqual(rule, current.rule)) ??
    recurrences.find(({ rule }) => getRulePeriod(rule) === series.period);
  // An earlier period may already have its one occurrence in this series.
  const isMovedToEarlierPeriod =
    dueDate !== undefined && dueDate < getRecordPeriodStart(record, series);
  const edit = { changes, recurrences };
  return continued && !isMovedToEarlierPeriod
    ? planNewVersion(tail, edit, continued, context)
    : planSeriesSplit(tail, edit, context);
}
