import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { useAppState } from '../../../hooks/useCore';

export function ReadOnlyBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isReadOnly, status } = useAppState(state => state.purchases);

  if (!isReadOnly) {
    return null;
  }
  return (
    <Notice
      tone="primary"
      icon="lock-closed-outline"
      message={t('purchases.readOnly.banner', {
        status: t(`purchases.status.${status}`),
      })}
      action={{
        label: t(
          status === 'unverified'
            ? 'purchases.readOnly.check'
            : 'purchases.readOnly.unlock',
        ),
        onPress: () => navigation.navigate('Paywall'),
      }}
    />
  );
}
