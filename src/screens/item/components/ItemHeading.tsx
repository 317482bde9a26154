import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { KindTile } from '../../../components/common/KindIcon';
import { SPACING } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { isOpen } from '../../../planner/week';
import type { Item } from '../../../types/items';
import { useItemPeople } from '../hooks/useItemPeople';
import { createChildDetail, DetailLine, type Details } from './DetailLine';

interface ItemHeadingProps {
  item: Item;
  /** Shown after the child's name. */
  details: Details;
  maxTitleLines?: number;
}

export function ItemHeading({
  item,
  details,
  maxTitleLines,
}: ItemHeadingProps) {
  const { child } = useItemPeople(item);
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.heading}>
      {!isLargeText && <KindTile kind={item.kind} />}
      <View style={styles.text}>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={maxTitleLines}
          style={!isOpen(item) && styles.doneTitle}
        >
          {item.title}
        </AppText>
        <DetailLine details={[child && createChildDetail(child), ...details]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, marginTop: -2 },
  doneTitle: { textDecorationLine: 'line-through' },
});
