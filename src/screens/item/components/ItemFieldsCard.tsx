import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card, Divider } from '../../../components/common/Card';
import { SPACING } from '../../../constants/theme';
import { useLocale, useToday } from '../../../hooks/useCore';
import { useIsInCalendar } from '../../../hooks/useIsInCalendar';
import {
  formatDateRange,
  formatDate,
  formatDaysLate,
  formatMoney,
  formatRecurrence,
  formatTime,
} from '../../../i18n/format';
import { getLastDate, isOverdue } from '../../../planner/week';
import type { Item } from '../../../types/items';
import { toIsoDate } from '../../../utils/dates';
import { useItemPeople } from '../hooks/useItemPeople';
import { ItemHeading } from './ItemHeading';

interface FieldRowProps {
  label: string;
  value: string | null | undefined;
}

function FieldRow({ label, value }: FieldRowProps) {
  if (!value) {
    return null;
  }
  return (
    <View accessible style={styles.row}>
      <AppText colour="textSecondary">{label}</AppText>
      <AppText variant="bodyStrong" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

interface ItemFieldsCardProps {
  item: Item;
}

export function ItemFieldsCard({ item }: ItemFieldsCardProps) {
  const { t } = useTranslation();
  const today = useToday();
  const locale = useLocale();
  const { assignee } = useItemPeople(item);
  const isInCalendar = useIsInCalendar(item);
  const { dueDate, endDate, dueTime, amount, recurrence, doneAt } = item;

  return (
    <Card style={styles.card}>
      <ItemHeading
        item={item}
        details={[
          { text: t(`common.kinds.${item.kind}`) },
          isOverdue(item, today) && {
            text: formatDaysLate(getLastDate(item), today),
            isLate: true,
          },
          isInCalendar && {
            text: t('week.row.inCalendar'),
            icon: 'calendar-outline',
          },
        ]}
      />
      <Divider />
      <FieldRow
        label={t('item.fields.dueDate')}
        value={formatDateRange(dueDate, endDate, today)}
      />
      <FieldRow
        label={t('item.fields.dueTime')}
        value={dueTime && formatTime(dueTime, locale)}
      />
      <FieldRow
        label={t('item.fields.amount')}
        value={amount && formatMoney(amount, locale)}
      />
      <FieldRow
        label={t('item.repeat.label')}
        value={recurrence && formatRecurrence(recurrence, today)}
      />
      <FieldRow label={t('item.fields.assignee')} value={assignee?.name} />
      <FieldRow
        label={t('item.detail.doneOn')}
        value={doneAt && formatDate(toIsoDate(new Date(doneAt)), today)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
  },
  value: { flexShrink: 1 },
});
