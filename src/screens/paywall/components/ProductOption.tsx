import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import type { ProductType } from '../../../constants/products';
import { type Palette, RADIUS, SPACING } from '../../../constants/theme';
import { useThemedStyles } from '../../../hooks/useTheme';

interface ProductOptionProps {
  productType: ProductType;
  price: string;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect(): void;
}

export function ProductOption({
  productType,
  price,
  isSelected,
  isDisabled,
  onSelect,
}: ProductOptionProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const title = t(`purchases.status.${productType}`);
  const priceText = t(`purchases.paywall.${productType}.price`, { price });
  const detail = t(`purchases.paywall.${productType}.detail`);

  return (
    <Touchable
      role="radio"
      aria-label={[title, priceText, detail].join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        colour={isSelected ? 'primary' : 'textSecondary'}
      />
      <View style={styles.body}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="heading">{priceText}</AppText>
        <AppText variant="detail" colour="textSecondary">
          {detail}
        </AppText>
      </View>
    </Touchable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      borderRadius: RADIUS.card,
      borderWidth: 2,
      borderColor: palette.line,
      backgroundColor: palette.card,
    },
    selected: { borderColor: palette.primary },
    body: { flex: 1 },
  });
