import type { IsoDateTime, Weekday } from '../types/dates';
import type { ItemTemplate } from '../types/items';
import type { ItemRecord, SeriesVersion } from '../types/records';
import type { ItemRow, SeriesVersionRow, TemplateColumns } from './schema';

function toTemplateColumns(template: ItemTemplate): TemplateColumns {
  return {
    childId: template.childId,
    title: template.title,
    kind: template.kind,
    dueTime: template.dueTime,
    amountMinorUnits: template.amount?.minorUnits ?? null,
    currency: template.amount?.currency ?? null,
    notes: template.notes,
    assigneeId: template.assigneeId,
  };
}

function toTemplate(columns: TemplateColumns): ItemTemplate {
  const { amountMinorUnits: minorUnits, currency } = columns;
  return {
    childId: columns.childId,
    title: columns.title,
    kind: columns.kind,
    dueTime: columns.dueTime,
    amount: minorUnits !== null && currency ? { minorUnits, currency } : null,
    notes: columns.notes,
    assigneeId: columns.assigneeId,
  };
}

export function toItemRow(record: ItemRecord, now: IsoDateTime): ItemRow {
  return {
    id: record.id,
    ...toTemplateColumns(record),
    dueDate: record.dueDate,
    endDate: record.endDate,
    status: record.status,
    doneAt: record.doneAt,
    seriesId: record.occurrence?.seriesId ?? null,
    occurrenceDate: record.occurrence?.date ?? null,
    isModified: record.isModified ? 1 : 0,
    importId: record.importId,
    sourceSnippet: record.sourceSnippet,
    sourceKey: record.sourceKey,
    createdAt: now,
    updatedAt: now,
  };
}

export function toItemRecord(row: ItemRow): ItemRecord {
  const { seriesId, occurrenceDate: date } = row;
  return {
    id: row.id,
    ...toTemplate(row),
    dueDate: row.dueDate,
    endDate: row.endDate,
    status: row.status,
    doneAt: row.doneAt,
    occurrence: seriesId && date ? { seriesId, date } : null,
    isModified: row.isModified === 1,
    importId: row.importId,
    sourceSnippet: row.sourceSnippet,
    sourceKey: row.sourceKey,
  };
}

export function toVersionRow(
  seriesId: string,
  version: SeriesVersion,
): SeriesVersionRow {
  const { rule, endDate, isTermTimeOnly } = version.recurrence;
  return {
    seriesId,
    startDate: version.startDate,
    anchorDate: version.anchorDate,
    frequency: rule.frequency,
    ruleDay: rule.frequency === 'monthly' ? rule.monthDay : rule.weekday,
    endDate,
    isTermTimeOnly: isTermTimeOnly ? 1 : 0,
    schoolId: version.schoolId,
    ...toTemplateColumns(version.template),
  };
}

export function toSeriesVersion(row: SeriesVersionRow): SeriesVersion {
  const { frequency, ruleDay } = row;
  return {
    startDate: row.startDate,
    anchorDate: row.anchorDate,
    recurrence: {
      rule:
        frequency === 'monthly'
          ? { frequency, monthDay: ruleDay }
          : { frequency, weekday: ruleDay as Weekday },
      endDate: row.endDate,
      isTermTimeOnly: row.isTermTimeOnly === 1,
    },
    template: toTemplate(row),
    schoolId: row.schoolId,
  };
}
