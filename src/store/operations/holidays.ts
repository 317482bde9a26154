import { listHolidays } from '../../database/queries/family';
import { listSeriesByVersionColumn } from '../../database/queries/series';
import { holidayInputSchema } from '../../planner/validation';
import type { Holiday, HolidayInput } from '../../types/family';
import { containsRange } from '../../utils/dateOrder';
import { createId } from '../../utils/ids';
import { NotFoundError, ValidationError } from '../errors';
import { parseInput } from '../parseInput';
import { materializeSeries } from './changeSets';
import type { Transaction } from './transaction';

function containsHoliday(outer: HolidayInput, inner: HolidayInput): boolean {
  return outer.schoolId === inner.schoolId && containsRange(outer, inner);
}

async function loadHoliday(
  { database }: Transaction,
  holidayId: string,
): Promise<Holiday> {
  return database
    .selectFrom('holidays')
    .selectAll()
    .where('id', '=', holidayId)
    .executeTakeFirstOrThrow(() => new NotFoundError('holiday', holidayId));
}

async function materializeSchoolSeries(
  transaction: Transaction,
  { schoolId, startDate }: HolidayInput,
): Promise<void> {
  const seriesList = await listSeriesByVersionColumn(
    transaction.database,
    'schoolId',
    schoolId,
  );
  await materializeSeries(transaction, seriesList, startDate);
}

/** Does nothing if the school already has a holiday with the same dates. */
export async function addHoliday(
  transaction: Transaction,
  input: HolidayInput,
): Promise<void> {
  const { database } = transaction;
  const holiday = parseInput(holidayInputSchema, input);
  const isDuplicate = (await listHolidays(database)).some(
    other => containsHoliday(other, holiday) && containsHoliday(holiday, other),
  );
  if (!isDuplicate) {
    await database
      .insertInto('holidays')
      .values({ id: createId(), ...holiday })
      .execute();
    await materializeSchoolSeries(transaction, holiday);
  }
}

/** A holiday that has ended cannot lose dates: their occurrences would be overdue. */
export async function updateHoliday(
  transaction: Transaction,
  holidayId: string,
  input: HolidayInput,
): Promise<void> {
  const holiday = parseInput(holidayInputSchema, input);
  const previous = await loadHoliday(transaction, holidayId);
  if (
    previous.endDate < transaction.today &&
    !containsHoliday(holiday, previous)
  ) {
    throw new ValidationError('endDate', 'holidayEnded');
  }
  await transaction.database
    .updateTable('holidays')
    .set(holiday)
    .where('id', '=', holidayId)
    .execute();
  await materializeSchoolSeries(transaction, previous);
  await materializeSchoolSeries(transaction, holiday);
}

export async function deleteHoliday(
  transaction: Transaction,
  holidayId: string,
): Promise<void> {
  const holiday = await loadHoliday(transaction, holidayId);
  if (holiday.endDate < transaction.today) {
    throw new ValidationError('endDate', 'holidayEnded');
  }
  await transaction.database
    .deleteFrom('holidays')
    .where('id', '=', holidayId)
    .execute();
  await materializeSchoolSeries(transaction, holiday);
}
