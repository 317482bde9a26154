import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { ListSection } from '../../components/common/ListSection';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { CalendarSettings } from './components/CalendarSettings';
import { MessageSettings } from './components/MessageSettings';
import { PurchaseSettings } from './components/PurchaseSettings';
import { ReminderSettings } from './components/ReminderSettings';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      isTab
      header={
        <ScreenHeader title={t('common.tabs.Settings')} leadingAction="none" />
      }
    >
      <ReminderSettings />
      <CalendarSettings />
      <MessageSettings />
      <PurchaseSettings />
      <ListSection title={t('settings.about')}>
        <ListRow
          icon="lock-closed-outline"
          title={t('settings.privacy.title')}
          hasChevron
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="document-text-outline"
          title={t('purchases.terms.title')}
          hasChevron
          onPress={() => navigation.navigate('Terms')}
        />
      </ListSection>
    </Screen>
  );
}
