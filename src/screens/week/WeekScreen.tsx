import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem, StyleSheet } from 'react-native';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
} from '../../components/common/FloatingButton';
import { Screen } from '../../components/layout/Screen';
import { SPACING } from '../../constants/theme';
import type { WeekRow } from '../../planner/weekRows';
import { useItemActions } from '../item/hooks/useItemActions';
import { ThisWeekButton } from './components/ThisWeekButton';
import { WeekFooter } from './components/WeekFooter';
import { WeekHero } from './components/WeekHero';
import { WeekListHeader } from './components/WeekListHeader';
import { WeekListRow } from './components/WeekListRow';
import { useWeekActions } from './hooks/useWeekActions';
import { useWeekRows } from './hooks/useWeekRows';
import { useWeekScroll } from './hooks/useWeekScroll';

export function WeekScreen() {
  const { t } = useTranslation();
  const itemActions = useItemActions();
  const { addItem } = useWeekActions();
  const { rows, sections, toggleExpanded } = useWeekRows();
  const { scrollToDate, listProps } = useWeekScroll(rows);

  const renderRow = useCallback<ListRenderItem<WeekRow>>(
    ({ item: row }) => (
      <WeekListRow
        row={row}
        actions={itemActions}
        onToggleExpanded={toggleExpanded}
      />
    ),
    [itemActions, toggleExpanded],
  );

  return (
    <Screen
      isTab
      isScrollable={false}
      header={
        <WeekHero
          sections={sections}
          onSelectDate={rows.length > 0 ? scrollToDate : addItem}
        />
      }
    >
      <FlatList
        {...listProps}
        data={rows}
        renderItem={renderRow}
        ListHeaderComponent={WeekListHeader}
        ListFooterComponent={WeekFooter}
        initialNumToRender={12}
        windowSize={5}
        tabIndex={0}
        contentContainerStyle={styles.content}
      />
      <ThisWeekButton />
      <FloatingButton label={t('week.addItem')} onPress={addItem} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
});
