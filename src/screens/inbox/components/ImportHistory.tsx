import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingCards } from '../../../components/animations/LoadingCards';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { ListSection } from '../../../components/common/ListSection';
import { LoadError } from '../../../components/common/LoadError';
import { useAsyncValue } from '../../../hooks/useAsyncValue';
import { useAppState, useCore } from '../../../hooks/useCore';
import { LetterRow } from './LetterRow';
import { SharingTips } from './SharingTips';

const PAGE_SIZE = 25;

function useImportHistory() {
  const { imports } = useCore();
  const revision = useAppState(state => state.imports.historyRevision);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const loadHistory = useCallback(async () => {
    const records = await imports.listImports(limit + 1);
    return {
      records: records.slice(0, limit),
      hasMore: records.length > limit,
    };
  }, [imports, limit]);

  return {
    history: useAsyncValue(loadHistory, revision),
    loadNextPage: () => setLimit(limit + PAGE_SIZE),
  };
}

export function ImportHistory() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { history, loadNextPage } = useImportHistory();
  const hasWaitingShares = useAppState(
    state => state.imports.waitingShares.length > 0,
  );

  if (history.status === 'loading') {
    return <LoadingCards />;
  }
  if (history.status === 'failed') {
    return <LoadError onRetry={history.reload} />;
  }
  const { records, hasMore } = history.value;
  if (records.length === 0) {
    return (
      <>
        {!hasWaitingShares && (
          <EmptyState
            icon="file-tray-outline"
            title={t('inbox.emptyTitle')}
            message={t('inbox.emptyMessage')}
          />
        )}
        <ListSection title={t('inbox.tips.title')}>
          <SharingTips />
        </ListSection>
      </>
    );
  }
  return (
    <>
      <ListSection title={t('inbox.history')}>
        {records.map(record => (
          <LetterRow
            key={record.id}
            {...record}
            onPress={() =>
              navigation.navigate('ImportDetail', { importId: record.id })
            }
          />
        ))}
      </ListSection>
      {hasMore && (
        <Button
          label={t('inbox.showEarlier')}
          variant="plain"
          onPress={loadNextPage}
        />
      )}
    </>
  );
}
