import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { usePalette } from '../../hooks/useTheme';
import type { ItemKind } from '../../types/items';
import type { IconName } from './Icon';

const ICON_BY_KIND: Record<ItemKind, IconName> = {
  form: 'create-outline',
  money: 'cash-outline',
  kit: 'shirt-outline',
  event: 'calendar-outline',
  other: 'bookmark-outline',
};

interface KindIconProps {
  kind: ItemKind;
  size?: number;
}

export function KindIcon({ kind, size = 16 }: KindIconProps) {
  const { icon } = usePalette().kinds[kind];
  return (
    <Ionicons aria-hidden name={ICON_BY_KIND[kind]} size={size} color={icon} />
  );
}

/** The kind's icon on its tinted tile. */
export function KindTile({ kind }: Pick<KindIconProps, 'kind'>) {
  const { tint } = usePalette().kinds[kind];
  return (
    <View style={[styles.tile, { backgroundColor: tint }]}>
      <KindIcon kind={kind} size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
