import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProductType } from '../../../constants/products';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAsyncValue } from '../../../hooks/useAsyncValue';
import { useAppState, useCore } from '../../../hooks/useCore';
import { useToast } from '../../../hooks/useToast';
import { isPurchasedStatus } from '../../../planner/access';
import type { PurchaseOutcome } from '../../../store/purchases';

type PaywallAction = 'purchase' | 'restore' | 'refresh';
type PaywallNotice = Exclude<PurchaseOutcome, 'verified' | 'cancelled'>;

export type Paywall = ReturnType<typeof usePaywall>;

export function usePaywall() {
  const { t } = useTranslation();
  const { purchases } = useCore();
  const { status, hasUnverifiedPurchase } = useAppState(
    state => state.purchases,
  );
  const prices = useAsyncValue(purchases.loadPrices);
  const [productType, selectProductType] = useState<ProductType>('weekly');
  const [runningAction, setRunningAction] = useState<PaywallAction | null>(
    null,
  );
  const [notice, setNotice] = useState<PaywallNotice | null>(null);
  useAnnouncement(notice && t(`purchases.outcomes.${notice}`));
  useCloseWhenPurchased(isPurchasedStatus(status));

  async function runAction(
    action: PaywallAction,
    command: () => Promise<PurchaseOutcome>,
  ) {
    setRunningAction(action);
    setNotice(null);
    const outcome = await command();
    setRunningAction(null);
    if (outcome !== 'verified' && outcome !== 'cancelled') {
      setNotice(outcome);
    }
  }

  return {
    prices,
    productType,
    selectProductType,
    runningAction,
    notice,
    /** The user has already paid, so nothing is offered for sale. */
    hasUnverifiedPurchase,
    purchaseProduct: () =>
      runAction('purchase', () => purchases.purchaseProduct(productType)),
    restorePurchases: () => runAction('restore', purchases.restorePurchases),
    refreshPurchases: () => runAction('refresh', purchases.refreshPurchases),
  };
}

/** Follows the state, because a pending purchase completes with no command. */
function useCloseWhenPurchased(isPurchased: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const showToast = useToast();

  useEffect(() => {
    if (isPurchased && isFocused) {
      navigation.goBack();
      showToast({ message: t('purchases.unlocked') });
    }
  }, [isPurchased, isFocused, navigation, showToast, t]);
}
