import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface LoadErrorProps {
  title?: string;
  message?: string;
  onRetry(): void;
}

export function LoadError({ title, message, onRetry }: LoadErrorProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={title ?? t('common.loadFailed')}
      message={message}
    >
      <Button label={t('common.tryAgain')} onPress={onRetry} />
    </EmptyState>
  );
}
