import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import type { Paywall } from '../hooks/usePaywall';

interface PaywallFooterProps {
  paywall: Paywall;
}

export function PaywallFooter({ paywall }: PaywallFooterProps) {
  const { t } = useTranslation();
  const { notice } = paywall;
  return (
    <>
      {notice && (
        <Notice
          tone={notice === 'pending' ? 'primary' : 'warning'}
          icon={notice === 'pending' ? 'time-outline' : undefined}
          message={t(`purchases.outcomes.${notice}`)}
        />
      )}
      <PrimaryButton paywall={paywall} />
    </>
  );
}

function PrimaryButton({ paywall }: PaywallFooterProps) {
  const { t } = useTranslation();
  const { prices, productType, runningAction } = paywall;
  const progressProps = {
    isBusy: runningAction === 'purchase' || runningAction === 'refresh',
    isDisabled: runningAction === 'restore',
  };

  if (paywall.hasUnverifiedPurchase) {
    return (
      <Button
        label={t('purchases.check')}
        onPress={paywall.refreshPurchases}
        {...progressProps}
      />
    );
  }
  if (prices.status === 'loaded') {
    return (
      <Button
        label={t(`purchases.paywall.${productType}.action`, {
          price: prices.value[productType],
        })}
        onPress={paywall.purchaseProduct}
        {...progressProps}
      />
    );
  }
  const isLoading = prices.status === 'loading';
  return (
    <Button
      label={t(isLoading ? 'common.loading' : 'common.tryAgain')}
      isDisabled={isLoading}
      onPress={prices.reload}
    />
  );
}
