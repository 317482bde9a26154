import { getFragmentText, type Fragment, type RowFragment } from './fragments';
import { formatOrdinal } from './textShape';

const LEADING_DAY = /^(\d{1,2})(?:\s|$)/;
const MIN_WEEK_COUNT = 3;

interface DayEntry {
  /** Continues past the month's end for the next month's days. */
  dayIndex: number;
  label: string;
  lines: string[];
}

/**
 * Converts the weekday columns of a wall calendar into rows such as
 * "Monday 3rd | Picture day". Returns `null` for any other table.
 */
export function readMonthGrid(
  weekdays: string[],
  columns: Fragment[][],
): RowFragment[] | null {
  const entriesByColumn = columns.map((column, index) =>
    splitDays(weekdays[index]!, column),
  );
  if (entriesByColumn.some(entries => entries.length < MIN_WEEK_COUNT)) {
    return null;
  }
  return entriesByColumn
    .flat()
    .sort((first, second) => first.dayIndex - second.dayIndex)
    .flatMap(({ label, lines }) =>
      lines.filter(Boolean).map(
        (line): RowFragment => ({
          type: 'tableRow',
          cells: [label, line],
        }),
      ),
    );
}

/** A day's number is in the first week, or 7 more than the one above it. */
function splitDays(weekday: string, column: Fragment[]): DayEntry[] {
  const entries: DayEntry[] = [];
  for (const text of column.map(getFragmentText)) {
    const previous = entries.at(-1);
    const day = Number(LEADING_DAY.exec(text)?.[1]);
    const remainder = text.replace(LEADING_DAY, '');
    const dayIndex = previous ? previous.dayIndex + 7 : day;
    const startsDay = previous
      ? day === dayIndex || (dayIndex > 28 && day <= 7 && !remainder)
      : day <= 7;
    if (startsDay) {
      entries.push({
        dayIndex,
        label: `${weekday} ${formatOrdinal(day)}`,
        lines: [remainder],
      });
    } else {
      previous?.lines.push(text);
    }
  }
  return entries;
}
