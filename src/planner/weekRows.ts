import type { IsoDate } from '../types/dates';
import type { Item } from '../types/items';
import {
  collapseOverdueGroups,
  groupOverdueItems,
  type OverdueGroup,
} from './overdue';
import type { DateSection } from './week';

/** The key of the "N more" row. It expands as a group's key does. */
export const MORE_ROW_KEY = 'more';

type CardRowContent = { key: string } & (
  | { type: 'item'; item: Item; isNested: boolean }
  | { type: 'group'; group: OverdueGroup; isExpanded: boolean }
  | { type: 'more'; hiddenItemCount: number; isExpanded: boolean }
);

/** A row of a section's card. */
export type CardRow = CardRowContent & {
  /** `undefined` in the overdue section. */
  sectionDate: IsoDate | undefined;
  isFirst: boolean;
  isLast: boolean;
};

/** Week is one flat list, so that an expanded group is virtualised too. */
export type WeekRow =
  | CardRow
  | { type: 'overdueHeader'; key: string }
  | { type: 'dateHeader'; key: string; date: IsoDate; isEmpty: boolean };

function createCardRows(
  contents: CardRowContent[],
  sectionDate?: IsoDate,
): CardRow[] {
  return contents.map((content, index) => ({
    ...content,
    sectionDate,
    isFirst: index === 0,
    isLast: index === contents.length - 1,
  }));
}

function listGroupContents(
  group: OverdueGroup,
  isExpanded: boolean,
): CardRowContent[] {
  const isNested = group.type !== 'single';
  const visibleItems = isNested && !isExpanded ? [] : group.items;
  const itemRows = visibleItems.map(
    (item): CardRowContent => ({ type: 'item', key: item.id, item, isNested }),
  );
  return isNested
    ? [{ type: 'group', key: group.key, group, isExpanded }, ...itemRows]
    : itemRows;
}

export function listOverdueRows(
  overdueItems: readonly Item[],
  expandedKeys: readonly string[],
): WeekRow[] {
  if (overdueItems.length === 0) {
    return [];
  }
  const groups = groupOverdueItems(overdueItems);
  const { visibleGroups, hiddenItemCount } = collapseOverdueGroups(groups);
  const isExpanded = expandedKeys.includes(MORE_ROW_KEY);
  const contents = (isExpanded ? groups : visibleGroups).flatMap(group =>
    listGroupContents(group, expandedKeys.includes(group.key)),
  );
  if (hiddenItemCount > 0) {
    contents.push({
      type: 'more',
      key: MORE_ROW_KEY,
      hiddenItemCount,
      isExpanded,
    });
  }
  return [
    { type: 'overdueHeader', key: 'overdue' },
    ...createCardRows(contents),
  ];
}

export function listDateRows(sections: readonly DateSection[]): WeekRow[] {
  return sections.flatMap(({ date, items }): WeekRow[] => [
    { type: 'dateHeader', key: date, date, isEmpty: items.length === 0 },
    ...createCardRows(
      items.map(item => ({
        type: 'item',
        key: `${date}:${item.id}`,
        item,
        isNested: false,
      })),
      date,
    ),
  ]);
}
