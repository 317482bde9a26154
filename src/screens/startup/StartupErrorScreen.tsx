import { useTranslation } from 'react-i18next';
import { LoadError } from '../../components/common/LoadError';
import { Screen } from '../../components/layout/Screen';

interface StartupErrorScreenProps {
  error: unknown;
  onRetry(): void;
}

export function StartupErrorScreen({ onRetry }: StartupErrorScreenProps) {
  const { t } = useTranslation();
  const cause = 'failed';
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
