import type { IsoDate } from '../../types/dates';
import type { ItemFields, ItemTemplate, Recurrence } from '../../types/items';
import type {
  ChangeSet,
  ItemRecord,
  ItemSource,
  Series,
  SeriesVersion,
} from '../../types/records';
import { getEarliestDate, getLatestDate } from '../../utils/dateOrder';
import { findFirstOccurrence, findOccurrence } from '../recurrence/occurrences';
import {
  getFirstRuleDate,
  getOccurrenceId,
  getPeriodStart,
  getRulePeriod,
  isRuleDate,
} from '../recurrence/periods';
import { getSchoolId } from '../recurrence/versions';
import { createInsertion, type PlanContext } from './changeSet';
import { detachRecord, pickTemplate } from './recordEdits';

export const NO_SOURCE: ItemSource = {
  importId: null,
  sourceSnippet: null,
  sourceKey: null,
};

export interface CreationPlan extends ChangeSet {
  /** The one-off item, or the first occurrence of each series, by date. */
  itemIds: [string, ...string[]];
}

export function createBlankFields(
  childId: string,
  dueDate: IsoDate,
): ItemFields {
  return {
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
}

/** Recurrences that are chosen together share an anchor, and so their A and B weeks. */
export function getAnchorDate(
  recurrences: readonly Recurrence[],
  fromDate: IsoDate,
): IsoDate {
  return getEarliestDate(
    recurrences.map(({ rule }) => getFirstRuleDate(rule, fromDate)),
  );
}

/** The version starts on `fromDate`, or today if that is later. */
export function createVersion(
  definition: Pick<SeriesVersion, 'template' | 'recurrence' | 'anchorDate'>,
  fromDate: IsoDate,
  { today, children }: PlanContext,
): SeriesVersion {
  return {
    ...definition,
    startDate: getLatestDate([fromDate, today]),
    schoolId: getSchoolId(children, definition.template.childId),
  };
}

export function createSeries(
  item: ItemTemplate & ItemSource,
  recurrence: Recurrence,
  anchorDate: IsoDate,
  context: PlanContext,
): Series {
  const definition = { template: pickTemplate(item), recurrence, anchorDate };
  return {
    id: context.createId(),
    period: getRulePeriod(recurrence.rule),
    versions: [createVersion(definition, anchorDate, context)],
    materializedOn: context.today,
    importId: item.importId,
    sourceSnippet: item.sourceSnippet,
    sourceKey: item.sourceKey,
  };
}

/** Makes `record` the occurrence of its own week or month in `series`. */
function attachRecord(
  record: ItemRecord,
  series: Series,
  { holidays }: PlanContext,
): ItemRecord {
  const periodStart = getPeriodStart(series.period, record.dueDate);
  const generated = findOccurrence(series, holidays, periodStart);
  return {
    ...record,
    id: getOccurrenceId(series.id, periodStart),
    occurrence: { seriesId: series.id, date: record.dueDate },
    isModified:
      generated?.dueDate !== record.dueDate || record.endDate !== null,
  };
}

/**
 * Plans the insertion of `record` under a new id: as a one-off item, or as one
 * series for each of `recurrences`, starting on or after its due date. With
 * `isRecordKept`, the record itself becomes an occurrence, on its own date.
 */
export function planInsertion(
  record: ItemRecord,
  recurrences: readonly Recurrence[],
  isRecordKept: boolean,
  context: PlanContext,
): CreationPlan {
  const anchorDate = getAnchorDate(recurrences, record.dueDate);
  const seriesList = recurrences.map(recurrence =>
    createSeries(record, recurrence, anchorDate, context),
  );
  const owner =
    seriesList[
      recurrences.findIndex(({ rule }) => isRuleDate(rule, anchorDate))
    ];
  const keptRecord =
    isRecordKept && owner ? attachRecord(record, owner, context) : null;
  const [firstId, ...otherIds] = seriesList
    .flatMap(series =>
      keptRecord && series === owner
        ? keptRecord
        : findFirstOccurrence(series, context.holidays, anchorDate) ?? [],
    )
    .sort((left, right) => left.dueDate.localeCompare(right.dueDate))
    .map(({ id }) => id);

  // Recurrences that yield no occurrence would otherwise lose the item.
  if (!firstId) {
    const oneOff = { ...detachRecord(record), id: context.createId() };
    return {
      items: [createInsertion(oneOff)],
      series: [],
      itemIds: [oneOff.id],
    };
  }
  return {
    items: keptRecord ? [createInsertion(keptRecord)] : [],
    series: seriesList.map(createInsertion),
    itemIds: [firstId, ...otherIds],
  };
}

/** A past `dueDate` that is a rule's day gives one overdue occurrence, and no backlog. */
export function planCreation(
  fields: ItemFields,
  recurrences: readonly Recurrence[],
  source: ItemSource,
  context: PlanContext,
): CreationPlan {
  const record: ItemRecord = {
    id: context.createId(),
    ...fields,
    ...source,
    status: 'open',
    doneAt: null,
    occurrence: null,
    isModified: false,
  };
  const isRecordKept =
    fields.dueDate < context.today &&
    recurrences.some(({ rule }) => isRuleDate(rule, fields.dueDate));
  return planInsertion(record, recurrences, isRecordKept, context);
}

/** Each copy is an open one-off item. */
export function planCopies(
  record: ItemRecord,
  childIds: readonly string[],
  createId: () => string,
): ChangeSet {
  const copies = [...new Set(childIds)].map<ItemRecord>(childId => ({
    ...detachRecord(record),
    id: createId(),
    childId,
    status: 'open',
    doneAt: null,
  }));
  return { items: copies.map(createInsertion), series: [] };
}
