import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../../components/common/ListRow';
import { ListSection } from '../../../components/common/ListSection';
import { STOREFRONT } from '../../../constants/storefront';
import { useAccessSummary } from '../../../hooks/useAccessSummary';
import { useCore } from '../../../hooks/useCore';
import { useRunCommand } from '../../../hooks/useRunCommand';
import { usePalette } from '../../../hooks/useTheme';
import { useToast } from '../../../hooks/useToast';
import { isPurchasedStatus } from '../../../planner/access';

export function PurchaseSettings() {
  const { t } = useTranslation();
  const { links } = useCore().services;
  const navigation = useNavigation();
  const { runCommand } = useRunCommand();
  const { status, title, detail } = useAccessSummary();

  const openSubscriptions = () =>
    runCommand(
      () => links.openUrl(STOREFRONT.subscriptionsUrl),
      t('purchases.outcomes.storeUnavailable'),
    );

  return (
    <ListSection title={t('purchases.settings.title')}>
      <ListRow title={title} subtitle={detail} />
      {!isPurchasedStatus(status) && (
        <ListRow
          title={t(
            status === 'unverified' ? 'purchases.check' : 'purchases.unlock',
          )}
          colour="primary"
          hasChevron
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      {status === 'weekly' && (
        <ListRow
          role="link"
          title={t('purchases.settings.manage')}
          colour="primary"
          hasChevron
          onPress={openSubscriptions}
        />
      )}
      <RestoreRow />
    </ListSection>
  );
}

function RestoreRow() {
  const { t } = useTranslation();
  const { purchases } = useCore();
  const palette = usePalette();
  const showToast = useToast();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchases() {
    setIsRestoring(true);
    const outcome = await purchases.restorePurchases();
    setIsRestoring(false);
    showToast({ message: t(`purchases.outcomes.${outcome}`) });
  }

  return (
    <ListRow
      title={t('purchases.restore')}
      colour="primary"
      trailing={
        isRestoring && (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={palette.primary}
          />
        )
      }
      onPress={isRestoring ? undefined : restorePurchases}
    />
  );
}
