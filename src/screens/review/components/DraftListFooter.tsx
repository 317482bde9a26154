import { useTranslation } from 'react-i18next';
import { LoadingCards } from '../../../components/animations/LoadingCards';
import { Button } from '../../../components/common/Button';
import { ListCard } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { ListRow } from '../../../components/common/ListRow';
import { LoadError } from '../../../components/common/LoadError';
import { useAppState } from '../../../hooks/useCore';
import { addManualDraft } from '../../../planner/review/edits';
import { getCommonChildIds } from '../../../planner/review/groups';
import type { ReviewState } from '../hooks/useReview';
import { FamilyRow, SentDateRow } from './ContextRows';

interface DraftListFooterProps {
  state: ReviewState;
}

export function DraftListFooter({ state }: DraftListFooterProps) {
  const { t } = useTranslation();
  const children = useAppState(appState => appState.children);
  const { comparison, entries, result, sentDateOverride } = state;

  function addDraft() {
    const childIds =
      children.length === 1
        ? children.map(child => child.id)
        : getCommonChildIds(entries);
    state.updateEdits(edits => addManualDraft(edits, childIds));
  }

  if (comparison.status === 'loading') {
    return <LoadingCards />;
  }
  if (comparison.status === 'failed') {
    return <LoadError onRetry={comparison.reload} />;
  }
  if (entries.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('review.nothingFound')}
        message={t('review.nothingFoundHint')}
      >
        <Button label={t('review.addManually')} onPress={addDraft} />
      </EmptyState>
    );
  }
  return (
    <ListCard>
      <ListRow
        title={t('review.addManually')}
        icon="add-circle-outline"
        colour="primary"
        onPress={addDraft}
      />
      <FamilyRow />
      {(result.sentDate === null || sentDateOverride !== null) && (
        <SentDateRow
          sentDate={sentDateOverride}
          onChange={state.setSentDateOverride}
        />
      )}
    </ListCard>
  );
}
