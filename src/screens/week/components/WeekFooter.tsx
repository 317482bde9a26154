import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { ListSection } from '../../../components/common/ListSection';
import { SPACING } from '../../../constants/theme';
import { useCalendarActions } from '../../../hooks/useCalendarActions';
import { useAppState } from '../../../hooks/useCore';
import { isOpen } from '../../../planner/week';
import { ItemRow } from '../../item/components/ItemRow';
import type { ItemActions } from '../../item/hooks/useItemActions';
import { useFilteredItems } from '../hooks/useFilteredItems';
import { useWeekActions } from '../hooks/useWeekActions';

interface WeekFooterProps {
  actions: ItemActions;
}

/** What follows the last day: the empty state, the next item due, or the calendar action. */
export function WeekFooter({ actions }: WeekFooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const weekItems = useFilteredItems('weekItems');
  const overdueItems = useFilteredItems('overdueItems');
  const nextItem = useAppState(state => state.nextItem);
  const { addItemsToCalendar } = useCalendarActions();
  const { showWeek } = useWeekActions();
  const hasOpenItems = weekItems.some(isOpen);

  return (
    <View style={styles.footer}>
      {weekItems.length === 0 && overdueItems.length === 0 && (
        <EmptyState icon="sunny-outline" message={t('week.empty.message')}>
          <Button
            label={t('week.empty.import')}
            icon="document-text-outline"
            variant="tinted"
            onPress={() => navigation.navigate('Tabs', { screen: 'Inbox' })}
          />
        </EmptyState>
      )}
      {!hasOpenItems && nextItem && (
        <ListSection title={t('week.empty.nextDue')}>
          <ItemRow
            key={nextItem.id}
            item={nextItem}
            actions={actions}
            hasDate
          />
          <Button
            label={t('week.empty.showNextDue')}
            variant="plain"
            onPress={() => showWeek(nextItem.dueDate)}
          />
        </ListSection>
      )}
      {hasOpenItems && (
        <Button
          label={t('week.addToCalendar')}
          icon="calendar-outline"
          variant="tinted"
          onPress={() => addItemsToCalendar(weekItems)}
          style={styles.calendarButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm },
  calendarButton: { marginTop: SPACING.lg },
});
