import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { type Palette, RADIUS, SPACING } from '../../../constants/theme';
import { useThemedStyles } from '../../../hooks/useTheme';
import type { CardRow, WeekRow } from '../../../planner/weekRows';
import { isDeepEqual } from '../../../utils/equality';
import { ItemRow } from '../../item/components/ItemRow';
import type { ItemActions } from '../../item/hooks/useItemActions';
import { DateHeader } from './DateHeader';
import { OverdueGroupRow } from './OverdueGroupRow';
import { OverdueHeader } from './OverdueHeader';

interface RowProps<Row> {
  row: Row;
  actions: ItemActions;
  onToggleExpanded(key: string): void;
}

function CardRowContent({ row, actions, onToggleExpanded }: RowProps<CardRow>) {
  const { t } = useTranslation();
  const toggleExpanded = () => onToggleExpanded(row.key);

  switch (row.type) {
    case 'item':
      return (
        <ItemRow
          item={row.item}
          actions={actions}
          hasDate={row.isNested}
          sectionDate={row.sectionDate}
        />
      );
    case 'group':
      return (
        <OverdueGroupRow
          group={row.group}
          actions={actions}
          isExpanded={row.isExpanded}
          onToggleExpanded={toggleExpanded}
        />
      );
    case 'more':
      return (
        <Button
          label={
            row.isExpanded
              ? t('week.overdue.fewer')
              : t('week.overdue.more', { count: row.hiddenItemCount })
          }
          icon={row.isExpanded ? 'chevron-up' : 'chevron-down'}
          variant="plain"
          onPress={toggleExpanded}
        />
      );
  }
}

function WeekListRowContent({ row, ...props }: RowProps<WeekRow>) {
  const styles = useThemedStyles(createStyles);
  if (row.type === 'overdueHeader') {
    return <OverdueHeader actions={props.actions} />;
  }
  if (row.type === 'dateHeader') {
    return <DateHeader date={row.date} isEmpty={row.isEmpty} />;
  }

  return (
    <View
      testID={`row-${row.sectionDate ?? 'overdue'}`}
      style={[
        styles.slice,
        row.isFirst && styles.firstSlice,
        row.isLast && styles.lastSlice,
        row.type === 'item' && row.isNested && styles.nestedSlice,
      ]}
    >
      <CardRowContent row={row} {...props} />
      {row.sectionDate === undefined && <View style={styles.overdueEdge} />}
    </View>
  );
}

/**
 * A heading, or one row's slice of its section's card. Every `row` is rebuilt
 * after a commit, so props are compared by value.
 */
export const WeekListRow = memo(WeekListRowContent, isDeepEqual);

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    slice: {
      overflow: 'hidden',
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: palette.line,
      backgroundColor: palette.card,
    },
    firstSlice: {
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
    },
    lastSlice: {
      marginBottom: SPACING.xs,
      borderBottomWidth: 1,
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
      boxShadow: palette.cardShadow,
    },
    nestedSlice: { paddingLeft: SPACING.lg },
    overdueEdge: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: 0,
      width: 4,
      backgroundColor: palette.dangerLine,
    },
  });
