import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import type { ChoiceOption } from '../../../components/dialogs/ChoiceSheet';
import { SPACING } from '../../../constants/theme';
import { useLocale, useToday } from '../../../hooks/useCore';
import { useDialogs } from '../../../hooks/useDialogs';
import { joinDetails } from '../../../i18n/format';
import { formatTotalsToPay } from '../../../i18n/formatWeek';
import { isDateBound } from '../../../planner/overdue';
import type { ItemActions } from '../../item/hooks/useItemActions';
import { useFilteredItems } from '../hooks/useFilteredItems';

interface OverdueHeaderProps {
  actions: ItemActions;
}

export function OverdueHeader({ actions }: OverdueHeaderProps) {
  const { t } = useTranslation();
  const today = useToday();
  const locale = useLocale();
  const { chooseOne } = useDialogs();
  const items = useFilteredItems('overdueItems');

  async function openBulkActions() {
    const movableItems = items.filter(item => !isDateBound(item));
    const dateBoundItems = items.filter(isDateBound);
    const options: ChoiceOption<() => Promise<void>>[] = [];
    if (movableItems.length > 0) {
      options.push({
        value: () => actions.moveItems(movableItems, today),
        title: t('week.overdue.moveToToday', { count: movableItems.length }),
        subtitle:
          dateBoundItems.length > 0
            ? t('week.overdue.moveToTodayHint')
            : undefined,
        icon: 'today-outline',
      });
    }
    if (dateBoundItems.length > 0) {
      options.push({
        value: () => actions.completeItems(dateBoundItems),
        title: t('week.overdue.completePast'),
        subtitle: t('week.overdue.itemCount', { count: dateBoundItems.length }),
        icon: 'checkmark-done',
      });
    }
    const runChoice = await chooseOne({
      title: t('week.overdue.title'),
      options,
    });
    await runChoice?.();
  }

  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText role="heading" variant="subheading" colour="danger">
          {joinDetails([t('week.overdue.title'), String(items.length)])}
        </AppText>
        <AppText variant="label" colour="danger">
          {formatTotalsToPay(items, locale)}
        </AppText>
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        colour="danger"
        label={t('week.overdue.actions')}
        onPress={openBulkActions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
