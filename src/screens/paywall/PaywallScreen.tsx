import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { AccessCard } from './components/AccessCard';
import { LegalLinks } from './components/LegalLinks';
import { PaywallFooter } from './components/PaywallFooter';
import { PaywallOffer } from './components/PaywallOffer';
import { usePaywall } from './hooks/usePaywall';

export function PaywallScreen() {
  const { t } = useTranslation();
  const paywall = usePaywall();

  return (
    <Screen
      header={
        <ScreenHeader title={t('purchases.unlock')} leadingAction="close" />
      }
      footer={<PaywallFooter paywall={paywall} />}
    >
      <AccessCard />
      <PaywallOffer paywall={paywall} />
      <Button
        variant="plain"
        label={t('purchases.restore')}
        isBusy={paywall.runningAction === 'restore'}
        isDisabled={paywall.runningAction !== null}
        onPress={paywall.restorePurchases}
      />
      <LegalLinks />
    </Screen>
  );
}
