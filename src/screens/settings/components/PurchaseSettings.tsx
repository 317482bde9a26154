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
import { isPurchasedStatus, type AccessStatus } from '../../../planner/access';

/** A subscription that grants no access can still be retrying its payment. */
const MANAGEABLE_STATUSES: AccessStatus[] = [
  'weekly',
  'purchaseEnded',
  'unverified',
];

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
      <ListRow icon="ribbon-outline" title={title} subtitle={detail} />
      {!isPurchasedStatus(status) && (
        <ListRow
          icon="lock-open-outline"
          title={t(
            status === 'unverified' ? 'purchases.check' : 'purchases.unlock',
          )}
          hasChevron
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      {MANAGEABLE_STATUSES.includes(status) && (
        <ListRow
          role="link"
          icon="card-outline"
          title={t('purchases.settings.manage')}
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
      icon="refresh-outline"
      title={t('purchases.restore')}
      trailing={
        isRestoring && (
          <ActivityIndicator
            accessibilityLabel={t('common.loading')}
            color={palette.primary}
          />
        )
      }
      onPress={isRestoring ? undefined : restorePurchases}
    />
  );
}
