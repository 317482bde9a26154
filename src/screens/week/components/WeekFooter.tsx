import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { SPACING } from '../../../constants/theme';
import { useCalendarActions } from '../../../hooks/useCalendarActions';
import { useAppState } from '../../../hooks/useCore';
import { useRunCommand } from '../../../hooks/useRunCommand';
import { isOpen } from '../../../planner/week';
import { useFilteredItems } from '../hooks/useFilteredItems';
import { NextItemSection } from './NextItemSection';

/** Follows the last day: the empty state and next item, or the calendar action. */
export const WeekFooter = memo(function WeekFooterContent() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const weekItems = useFilteredItems('weekItems');
  const overdueItems = useFilteredItems('overdueItems');
  const nextItem = useAppState(state => state.nextItem);
  const { addItemsToCalendar } = useCalendarActions();
  const { requireWriteAccess } = useRunCommand();
  const isWeekEmpty = weekItems.length === 0;

  return (
    <View style={styles.footer}>
      {isWeekEmpty && overdueItems.length === 0 && (
        <EmptyState icon="sunny-outline" message={t('week.empty.message')}>
          <Button
            label={t('week.empty.import')}
            icon="document-text-outline"
            variant="tinted"
            onPress={() => navigation.navigate('Tabs', { screen: 'Inbox' })}
          />
        </EmptyState>
      )}
      {isWeekEmpty && nextItem && <NextItemSection item={nextItem} />}
      {weekItems.some(isOpen) && (
        <Button
          label={t('week.addToCalendar')}
          icon="calendar-outline"
          variant="tinted"
          onPress={() => requireWriteAccess() && addItemsToCalendar(weekItems)}
          style={styles.calendarButton}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm },
  calendarButton: { marginTop: SPACING.lg },
});
