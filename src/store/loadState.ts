import {
  listAdults,
  listChildren,
  listHolidays,
  listSchools,
} from '../database/queries/family';
import { listUpcomingOccurrences } from '../database/queries/itemRecords';
import {
  findNextOpenItem,
  listItemsInRange,
  listOpenItems,
  loadProjection,
  type Projection,
} from '../database/queries/projection';
import type { Database } from '../database/schema';
import { sortByLastDate } from '../planner/overdue';
import { summarizeSeries } from '../planner/recurrence/projection';
import { isOverdue } from '../planner/week';
import type { IsoDate } from '../types/dates';
import { indexById } from '../utils/collections';
import { getLatestDate } from '../utils/dateOrder';
import { addDaysToDate, getWeekRange, getWeekStart } from '../utils/dates';
import { isDeepEqual } from '../utils/equality';
import type { DataState } from './state';

type WeekView = Pick<DataState, 'today' | 'weekStart' | 'childFilterId'>;

const HOLIDAY_HISTORY_DAYS = 365;

function reuseIfEqual<Value>(previous: Value | undefined, next: Value): Value {
  return previous !== undefined && isDeepEqual(previous, next)
    ? previous
    : next;
}

/** Keeps the identity of unchanged entities and lists, so that rows can be memoised. */
function reuseEntities<Entity extends { id: string }>(
  previous: Entity[],
  next: Entity[],
): Entity[] {
  const previousById = indexById(previous);
  return reuseIfEqual(
    previous,
    next.map(entity => reuseIfEqual(previousById.get(entity.id), entity)),
  );
}

export function createEmptyDataState(today: IsoDate): DataState {
  return {
    today,
    children: [],
    adults: [],
    schools: [],
    holidays: [],
    series: [],
    weekStart: getWeekStart(today),
    childFilterId: null,
    weekItems: [],
    overdueItems: [],
    nextItem: null,
  };
}

export async function loadWeekState(
  database: Database,
  previous: DataState,
  { today, weekStart, childFilterId }: WeekView,
  projection: Projection,
): Promise<WeekView & Pick<DataState, 'weekItems' | 'nextItem'>> {
  const items = await listItemsInRange(
    database,
    getWeekRange(weekStart),
    projection,
  );
  const nextItem = await findNextOpenItem(
    database,
    getLatestDate([addDaysToDate(weekStart, 7), today]),
    childFilterId,
    projection,
  );
  return {
    today,
    weekStart,
    childFilterId,
    weekItems: reuseEntities(
      previous.weekItems,
      items.filter(item => !isOverdue(item, today)),
    ),
    nextItem: reuseIfEqual(previous.nextItem, nextItem),
  };
}

/** When a new week begins, only a view of a later week is kept. */
function getVisibleWeekStart(previous: DataState, today: IsoDate): IsoDate {
  const oldWeekStart = getWeekStart(previous.today);
  const newWeekStart = getWeekStart(today);
  if (newWeekStart === oldWeekStart) {
    return previous.weekStart;
  }
  return previous.weekStart === oldWeekStart
    ? newWeekStart
    : getLatestDate([previous.weekStart, newWeekStart]);
}

export async function loadDataState(
  database: Database,
  previous: DataState,
  today: IsoDate,
): Promise<DataState> {
  const projection = await loadProjection(database);
  const children = await listChildren(database);
  const schools = (await listSchools(database)).filter(school =>
    children.some(child => child.schoolId === school.id),
  );
  const holidays = await listHolidays(
    database,
    addDaysToDate(today, -HOLIDAY_HISTORY_DAYS),
  );
  const series = summarizeSeries(
    projection.activeSeries,
    await listUpcomingOccurrences(database, today),
  );
  const overdueItems = (
    await listOpenItems(database, addDaysToDate(today, -1), projection)
  ).filter(item => isOverdue(item, today));
  const view: WeekView = {
    today,
    weekStart: getVisibleWeekStart(previous, today),
    childFilterId:
      children.find(child => child.id === previous.childFilterId)?.id ?? null,
  };
  return {
    ...(await loadWeekState(database, previous, view, projection)),
    children: reuseEntities(previous.children, children),
    adults: reuseEntities(previous.adults, await listAdults(database)),
    schools: reuseEntities(previous.schools, schools),
    holidays: reuseEntities(previous.holidays, holidays),
    series: reuseEntities(previous.series, series),
    overdueItems: reuseEntities(
      previous.overdueItems,
      sortByLastDate(overdueItems),
    ),
  };
}
