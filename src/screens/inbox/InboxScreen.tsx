import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { BottomSheet } from '../../components/dialogs/BottomSheet';
import { useOverlay } from '../../hooks/useOverlay';
import { ImportHistory } from './components/ImportHistory';
import { SharingTips } from './components/SharingTips';
import { WaitingShares } from './components/WaitingShares';
import { useImportLetter } from './hooks/useImportLetter';

export function InboxScreen() {
  const { t } = useTranslation();
  const showOverlay = useOverlay();
  const { importLetter, isImporting } = useImportLetter();

  const showTips = () =>
    showOverlay(close => (
      <BottomSheet title={t('inbox.tips.title')} onClose={close}>
        <SharingTips />
      </BottomSheet>
    ));

  return (
    <Screen
      isTab
      header={
        <ScreenHeader
          title={t('common.tabs.Inbox')}
          leadingAction="none"
          trailing={
            <IconButton
              icon="help-circle-outline"
              size={26}
              colour="primary"
              label={t('inbox.tips.title')}
              onPress={showTips}
            />
          }
        />
      }
    >
      <Button
        label={t('inbox.import')}
        icon="add"
        isBusy={isImporting}
        onPress={importLetter}
      />
      <WaitingShares />
      <ImportHistory />
    </Screen>
  );
}
