import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LoadingCards } from '../../../components/animations/LoadingCards';
import { AppText } from '../../../components/common/AppText';
import { EmptyState } from '../../../components/common/EmptyState';
import { PRODUCT_TYPES } from '../../../constants/products';
import { STOREFRONT } from '../../../constants/storefront';
import { SPACING } from '../../../constants/theme';
import type { Paywall } from '../hooks/usePaywall';
import { ProductOption } from './ProductOption';

interface PaywallOfferProps {
  paywall: Paywall;
}

export function PaywallOffer({ paywall }: PaywallOfferProps) {
  const { t } = useTranslation();
  const { prices } = paywall;

  if (paywall.hasUnverifiedPurchase) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        message={t('purchases.paywall.unverified')}
      />
    );
  }
  if (prices.status === 'failed') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        message={t('purchases.paywall.pricesFailed')}
      />
    );
  }
  if (prices.status === 'loading') {
    return <LoadingCards />;
  }
  return (
    <>
      <AppText variant="bodyStrong" style={styles.text}>
        {t('purchases.paywall.benefit')}
      </AppText>
      <View
        role="radiogroup"
        aria-label={t('purchases.paywall.plans')}
        style={styles.options}
      >
        {PRODUCT_TYPES.map(productType => (
          <ProductOption
            key={productType}
            productType={productType}
            price={prices.value[productType]}
            isSelected={productType === paywall.productType}
            isDisabled={paywall.runningAction !== null}
            onSelect={() => paywall.selectProductType(productType)}
          />
        ))}
      </View>
      <AppText variant="detail" colour="textSecondary" style={styles.text}>
        {t('purchases.paywall.renewal', {
          price: prices.value.weekly,
          store: t(STOREFRONT.nameKey),
        })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACING.xs },
  options: { gap: SPACING.sm },
});
