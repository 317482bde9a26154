import { listAdults } from '../../database/queries/family';
import { personNameSchema } from '../../planner/validation';
import type { Adult } from '../../types/family';
import { createId } from '../../utils/ids';
import { parseInput } from '../parseInput';
import type { Transaction } from './transaction';

export async function addAdult(
  { database, now }: Transaction,
  name: string,
  isSelf = false,
): Promise<Adult> {
  const adult: Adult = {
    id: createId(),
    name: parseInput(personNameSchema, name, 'name'),
    isSelf,
    createdAt: now,
  };
  await database
    .insertInto('adults')
    .values({ ...adult, isSelf: isSelf ? 1 : 0 })
    .execute();
  return adult;
}

export async function ensureSelfAdult(
  transaction: Transaction,
  name: string,
): Promise<void> {
  const adults = await listAdults(transaction.database);
  if (!adults.some(adult => adult.isSelf)) {
    await addAdult(transaction, name, true);
  }
}

export async function renameAdult(
  { database }: Transaction,
  adultId: string,
  name: string,
): Promise<void> {
  await database
    .updateTable('adults')
    .set({ name: parseInput(personNameSchema, name, 'name') })
    .where('id', '=', adultId)
    .execute();
}

/** Foreign keys clear `assigneeId` on the adult's items and series versions. */
export async function deleteAdult(
  { database }: Transaction,
  adultId: string,
): Promise<void> {
  await database.deleteFrom('adults').where('id', '=', adultId).execute();
}
