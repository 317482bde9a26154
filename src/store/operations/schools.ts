import { listChildren, listSchools } from '../../database/queries/family';
import type { Database } from '../../database/schema';
import { schoolNameSchema } from '../../planner/validation';
import type { School } from '../../types/family';
import { createId } from '../../utils/ids';
import { ValidationError } from '../errors';
import { parseInput } from '../parseInput';
import type { Transaction } from './transaction';

/** "St. Mary’s" and "st marys" have the same key. */
function getNameKey(name: string): string {
  return name.toLowerCase().replace(/[\s.'‘’-]/g, '');
}

async function findSchoolsByName(
  database: Database,
  name: string,
): Promise<{ attended?: School; former?: School }> {
  const attendedIds = new Set(
    (await listChildren(database)).map(child => child.schoolId),
  );
  const schools = (await listSchools(database)).filter(
    school => getNameKey(school.name) === getNameKey(name),
  );
  return {
    attended: schools.find(school => attendedIds.has(school.id)),
    former: schools.find(school => !attendedIds.has(school.id)),
  };
}

async function setSchoolName(
  database: Database,
  schoolId: string,
  name: string,
): Promise<void> {
  await database
    .updateTable('schools')
    .set({ name })
    .where('id', '=', schoolId)
    .execute();
}

/** Returns the school's id. A former school is reused, with its holidays. */
export async function findOrCreateSchool(
  { database }: Transaction,
  name: string,
): Promise<string> {
  const { attended, former } = await findSchoolsByName(database, name);
  if (attended) {
    return attended.id;
  }
  if (former) {
    await setSchoolName(database, former.id, name);
    return former.id;
  }
  const id = createId();
  await database.insertInto('schools').values({ id, name }).execute();
  return id;
}

export async function renameSchool(
  { database }: Transaction,
  schoolId: string,
  name: string,
): Promise<void> {
  const validName = parseInput(schoolNameSchema, name, 'name');
  const { attended } = await findSchoolsByName(database, validName);
  if (attended && attended.id !== schoolId) {
    throw new ValidationError('name', 'duplicateName');
  }
  await setSchoolName(database, schoolId, validName);
}
