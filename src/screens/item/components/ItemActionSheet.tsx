import { StyleSheet, View } from 'react-native';
import { Divider } from '../../../components/common/Card';
import { BottomSheet } from '../../../components/dialogs/BottomSheet';
import { SPACING } from '../../../constants/theme';
import { useToday } from '../../../hooks/useCore';
import { formatRecurrence, formatRelativeDate } from '../../../i18n/format';
import type { ItemActionName } from '../../../planner/itemActions';
import type { Item } from '../../../types/items';
import { ItemActionList } from './ItemActionList';
import { ItemHeading } from './ItemHeading';

interface ItemActionSheetProps {
  item: Item;
  onClose(action?: ItemActionName): void;
}

export function ItemActionSheet({ item, onClose }: ItemActionSheetProps) {
  const today = useToday();
  const header = (
    <View style={styles.header}>
      <ItemHeading
        item={item}
        maxTitleLines={2}
        details={[
          { text: formatRelativeDate(item.dueDate, today) },
          item.recurrence && { text: formatRecurrence(item.recurrence, today) },
        ]}
      />
      <Divider />
    </View>
  );

  return (
    <BottomSheet title={item.title} header={header} onClose={onClose}>
      <ItemActionList item={item} onSelect={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.xs },
});
