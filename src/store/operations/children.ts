import { listChildren } from '../../database/queries/family';
import { listOccurrenceRecords } from '../../database/queries/itemRecords';
import {
  listSeriesByIds,
  listSeriesByVersionColumn,
} from '../../database/queries/series';
import { createChange } from '../../planner/changes/changeSet';
import { planChildRemoval } from '../../planner/changes/childDeletion';
import { applyCurrentSchools } from '../../planner/recurrence/versions';
import { childInputSchema } from '../../planner/validation';
import type { Child, ChildInput } from '../../types/family';
import { MIN_DATE } from '../../utils/dateOrder';
import { createId } from '../../utils/ids';
import { NotFoundError, ValidationError } from '../errors';
import { parseChanges, parseInput } from '../parseInput';
import { applyChangeSet } from './changeSets';
import { findOrCreateSchool } from './schools';
import type { Transaction } from './transaction';

function loadChild({ database }: Transaction, childId: string): Promise<Child> {
  return database
    .selectFrom('children')
    .selectAll()
    .where('id', '=', childId)
    .executeTakeFirstOrThrow(() => new NotFoundError('child', childId));
}

async function applySchoolToSeries(
  transaction: Transaction,
  childId: string,
): Promise<void> {
  const { database, today } = transaction;
  const children = await listChildren(database);
  const seriesList = await listSeriesByVersionColumn(
    database,
    'childId',
    childId,
  );
  await applyChangeSet(transaction, {
    items: [],
    series: seriesList.map(series =>
      createChange(series, applyCurrentSchools(series, children, today)),
    ),
  });
}

export async function addChild(
  transaction: Transaction,
  input: ChildInput,
): Promise<Child> {
  const { database, now } = transaction;
  const { schoolName, ...fields } = parseInput(childInputSchema, input);
  const sortOrders = (await listChildren(database)).map(
    ({ sortOrder }) => sortOrder,
  );
  const child: Child = {
    id: createId(),
    ...fields,
    schoolId: schoolName && (await findOrCreateSchool(transaction, schoolName)),
    sortOrder: Math.max(-1, ...sortOrders) + 1,
    createdAt: now,
  };
  await database.insertInto('children').values(child).execute();
  return child;
}

export async function updateChild(
  transaction: Transaction,
  childId: string,
  changes: Partial<ChildInput>,
): Promise<void> {
  const child = await loadChild(transaction, childId);
  const { schoolName, ...fields } = parseChanges<ChildInput>(
    childInputSchema,
    { ...child, schoolName: null },
    changes,
  );
  const schoolId =
    schoolName === undefined
      ? child.schoolId
      : schoolName && (await findOrCreateSchool(transaction, schoolName));
  await transaction.database
    .updateTable('children')
    .set({ ...fields, schoolId })
    .where('id', '=', childId)
    .execute();
  if (schoolId !== child.schoolId) {
    await applySchoolToSeries(transaction, childId);
  }
}

async function reassignChildItems(
  transaction: Transaction,
  fromChildId: string,
  toChildId: string,
): Promise<void> {
  if (toChildId === fromChildId) {
    throw new ValidationError('reassignToChildId', 'invalidValue');
  }
  await loadChild(transaction, toChildId);
  for (const table of ['items', 'seriesVersions'] as const) {
    await transaction.database
      .updateTable(table)
      .set({ childId: toChildId })
      .where('childId', '=', fromChildId)
      .execute();
  }
  await applySchoolToSeries(transaction, toChildId);
}

async function deleteChildItems(
  transaction: Transaction,
  childId: string,
): Promise<void> {
  const { database } = transaction;
  const selectSeriesIds = (table: 'items' | 'seriesVersions') =>
    database
      .selectFrom(table)
      .select('seriesId')
      .where('childId', '=', childId);
  const rows = await selectSeriesIds('items')
    .union(selectSeriesIds('seriesVersions'))
    .execute();
  const seriesIds = rows.flatMap(({ seriesId }) => seriesId ?? []);
  for (const series of await listSeriesByIds(database, seriesIds)) {
    const records = await listOccurrenceRecords(
      database,
      [series.id],
      MIN_DATE,
    );
    await applyChangeSet(
      transaction,
      planChildRemoval(series, records, childId),
    );
  }
  await database.deleteFrom('items').where('childId', '=', childId).execute();
}

export async function deleteChild(
  transaction: Transaction,
  childId: string,
  reassignToChildId: string | null,
): Promise<void> {
  if (reassignToChildId === null) {
    await deleteChildItems(transaction, childId);
  } else {
    await reassignChildItems(transaction, childId, reassignToChildId);
  }
  await transaction.database
    .deleteFrom('children')
    .where('id', '=', childId)
    .execute();
}
