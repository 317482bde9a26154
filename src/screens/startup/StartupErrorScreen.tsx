import { useTranslation } from 'react-i18next';
import { LoadError } from '../../components/common/LoadError';
import { Screen } from '../../components/layout/Screen';
import { DatabaseOpenError } from '../../store/errors';

interface StartupErrorScreenProps {
  error: unknown;
  onRetry(): void;
}

export function StartupErrorScreen({
  error,
  onRetry,
}: StartupErrorScreenProps) {
  const { t } = useTranslation();
  const isNewerVersion =
    error instanceof DatabaseOpenError && error.reason === 'newerVersion';
  const cause = isNewerVersion ? 'newer' : 'failed';
  return (
    <Screen>
      <LoadError
        title={t(`common.startup.${cause}Title`)}
        message={t(`common.startup.${cause}Message`)}
        onRetry={onRetry}
      />
    </Screen>
  );
}
