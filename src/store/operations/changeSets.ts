import {
  listAdults,
  listChildren,
  listHolidays,
} from '../../database/queries/family';
import {
  deleteRecords,
  listOccurrenceRecords,
  upsertRecords,
} from '../../database/queries/itemRecords';
import { resolveRecords } from '../../database/queries/projection';
import {
  deleteSeries,
  listSeriesByIds,
  setSeriesMaterializedOn,
  upsertSeries,
} from '../../database/queries/series';
import { getOccurrenceDate } from '../../planner/changes/recordEdits';
import { planUndo } from '../../planner/changes/undo';
import { planMaterialization } from '../../planner/recurrence/materialization';
import { getEarliestPeriodStart } from '../../planner/recurrence/periods';
import { getDivergenceDate } from '../../planner/recurrence/versions';
import type { IsoDate } from '../../types/dates';
import type { Change, ChangeSet, Series } from '../../types/records';
import { groupBy } from '../../utils/collections';
import { getEarliestDate } from '../../utils/dateOrder';
import { isDeepEqual } from '../../utils/equality';
import type { Transaction } from './transaction';

/**
 * Brings the generated rows of each series up to date. Rows in periods before
 * `changedFrom`, today and the last materialization are not read.
 */
export async function materializeSeries(
  { database, today, now }: Transaction,
  seriesList: Series[],
  changedFrom: IsoDate,
): Promise<void> {
  if (seriesList.length === 0) {
    return;
  }
  const firstDate = getEarliestDate([changedFrom, today]);
  const firstPeriodStart = getEarliestPeriodStart(seriesList, firstDate);
  const holidays = await listHolidays(database, firstPeriodStart);
  const records = await listOccurrenceRecords(
    database,
    seriesList.map(series => series.id),
    firstPeriodStart,
  );
  const recordsBySeriesId = groupBy(
    records,
    record => record.occurrence?.seriesId,
  );
  const plans = seriesList.map(series => {
    const fromDate = getEarliestPeriodStart([series], firstDate);
    const storedRecords = (recordsBySeriesId.get(series.id) ?? []).filter(
      record => getOccurrenceDate(record) >= fromDate,
    );
    return planMaterialization({
      series,
      holidays,
      today,
      fromDate,
      storedRecords,
    });
  });
  await deleteRecords(
    database,
    plans.flatMap(plan => plan.deletedIds),
  );
  await upsertRecords(
    database,
    plans.flatMap(plan => plan.upserts),
    now,
  );
  await setSeriesMaterializedOn(
    database,
    seriesList
      .filter(series => series.materializedOn !== today)
      .map(series => series.id),
    today,
  );
}

function partitionChanges<Entity>(changes: Change<Entity>[]) {
  const effectiveChanges = changes.filter(
    ({ before, after }) => !isDeepEqual(before, after),
  );
  return {
    upserts: effectiveChanges.flatMap(({ after }) => (after ? [after] : [])),
    deletedIds: effectiveChanges
      .filter(({ after }) => !after)
      .map(({ id }) => id),
  };
}

function listAffectedOccurrences({ items, series }: ChangeSet) {
  return [
    ...items.flatMap(
      ({ before, after }) => (before ?? after)?.occurrence ?? [],
    ),
    ...series.map(({ id, before, after }) => ({
      seriesId: id,
      date: getDivergenceDate(before?.versions ?? [], after?.versions ?? []),
    })),
  ];
}

function listAffectedSeries(
  { database }: Transaction,
  changeSet: ChangeSet,
): Promise<Series[]> {
  const seriesIds = listAffectedOccurrences(changeSet).map(
    ({ seriesId }) => seriesId,
  );
  return listSeriesByIds(database, seriesIds);
}

/** Writes `changeSet`, then materializes each series that it affects. */
export async function applyChangeSet(
  transaction: Transaction,
  changeSet: ChangeSet,
): Promise<void> {
  const { database, now } = transaction;
  const series = partitionChanges(changeSet.series);
  const items = partitionChanges(changeSet.items);
  for (const upsertedSeries of series.upserts) {
    await upsertSeries(database, upsertedSeries);
  }
  await deleteRecords(database, items.deletedIds);
  await upsertRecords(database, items.upserts, now);
  for (const seriesId of series.deletedIds) {
    await deleteSeries(database, seriesId);
  }
  await materializeSeries(
    transaction,
    await listAffectedSeries(transaction, changeSet),
    getEarliestDate(listAffectedOccurrences(changeSet).map(({ date }) => date)),
  );
}

export async function undoChangeSet(
  transaction: Transaction,
  changeSet: ChangeSet,
): Promise<void> {
  const { database, today } = transaction;
  const itemIds = changeSet.items.map(({ id }) => id);
  const { stored, projected } = await resolveRecords(database, itemIds);
  const undoPlan = planUndo(changeSet, {
    today,
    records: [...stored, ...projected],
    series: await listAffectedSeries(transaction, changeSet),
    children: await listChildren(database),
    adults: await listAdults(database),
  });
  await applyChangeSet(transaction, undoPlan);
}
