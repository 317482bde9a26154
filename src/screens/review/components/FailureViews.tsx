import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { useRunCommand } from '../../../hooks/useRunCommand';
import type { ShareFailure } from '../../../store/imports/readShare';
import { describeFailure } from '../reviewText';
import { useDiscardShare } from '../hooks/useDiscardShare';

interface FailureViewProps {
  message: string;
  children: ReactNode;
}

function FailureView({ message, children }: FailureViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requireWriteAccess } = useRunCommand();

  function openItemEditor() {
    if (requireWriteAccess()) {
      navigation.dispatch(StackActions.replace('ItemEditor', {}));
    }
  }

  return (
    <Screen header={<ScreenHeader title={t('inbox.import')} />}>
      <EmptyState
        icon="document-outline"
        title={t('review.unreadable.title')}
        message={message}
      >
        <Button label={t('review.addManually')} onPress={openItemEditor} />
        {children}
      </EmptyState>
    </Screen>
  );
}

interface UnreadableViewProps {
  reason: ShareFailure;
}

/** Shown for a share that cannot be read and has been deleted. */
export function UnreadableView({ reason }: UnreadableViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FailureView message={describeFailure(reason)}>
      <Button
        label={t('common.close')}
        variant="neutral"
        onPress={navigation.goBack}
      />
    </FailureView>
  );
}

interface ReadErrorViewProps {
  shareId: string;
  onRetry(): void;
}

/** Shown after an unexpected error, which leaves the share waiting. */
export function ReadErrorView({ shareId, onRetry }: ReadErrorViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const discardShare = useDiscardShare(shareId);

  async function discardAndClose() {
    if ((await discardShare()) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <FailureView message={t('review.reading.failedMessage')}>
      <Button label={t('common.tryAgain')} variant="tinted" onPress={onRetry} />
      <Button
        label={t('review.discard')}
        variant="plainDanger"
        onPress={discardAndClose}
      />
    </FailureView>
  );
}
