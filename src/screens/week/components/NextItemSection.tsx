import { useTranslation } from 'react-i18next';
import { KindTile } from '../../../components/common/KindIcon';
import { ListRow } from '../../../components/common/ListRow';
import { ListSection } from '../../../components/common/ListSection';
import { useToday } from '../../../hooks/useCore';
import { formatDate, joinDetails } from '../../../i18n/format';
import type { Item } from '../../../types/items';
import { useItemPeople } from '../../item/hooks/useItemPeople';
import { useWeekActions } from '../hooks/useWeekActions';

interface NextItemSectionProps {
  item: Item;
}

/** Leads from an empty week to the week of the next item due. */
export function NextItemSection({ item }: NextItemSectionProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { child } = useItemPeople(item);
  const { showWeek } = useWeekActions();

  return (
    <ListSection title={t('week.empty.nextDue')}>
      <ListRow
        title={item.title}
        subtitle={joinDetails([child?.name, formatDate(item.dueDate, today)])}
        leading={<KindTile kind={item.kind} />}
        hasChevron
        onPress={() => showWeek(item.dueDate)}
      />
    </ListSection>
  );
}
