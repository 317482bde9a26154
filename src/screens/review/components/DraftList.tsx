import {
  type Ref,
  useCallback,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { SPACING } from '../../../constants/theme';
import { editDraft } from '../../../planner/review/edits';
import type { Draft } from '../../../types/drafts';
import type { DraftEdit, ReviewEntry } from '../../../types/review';
import { useFieldEditors } from '../hooks/useFieldEditors';
import type { ReviewState } from '../hooks/useReview';
import { CollapsedHeader } from './CollapsedHeader';
import { DraftCard } from './DraftCard';
import { DraftListFooter } from './DraftListFooter';
import { DraftListHeader } from './DraftListHeader';

type Row = ReviewEntry | 'doubtful' | 'collapsed' | 'manual';

export interface DraftListHandle {
  scrollToDraft(draftId: string): void;
}

interface DraftListProps {
  ref: Ref<DraftListHandle>;
  state: ReviewState;
}

const getRowKey = (row: Row) => (typeof row === 'string' ? row : row.draft.id);

function listRows(groups: ReviewState['groups'], isExpanded: boolean): Row[] {
  const listSection = (group: Exclude<Row, ReviewEntry>, isVisible = true) =>
    groups[group].length > 0
      ? [group, ...(isVisible ? groups[group] : [])]
      : [];
  return [
    ...groups.found,
    ...listSection('doubtful'),
    ...listSection('collapsed', isExpanded),
    ...listSection('manual'),
  ];
}

export function DraftList({ ref, state }: DraftListProps) {
  const { t } = useTranslation();
  const { groups, updateEdits } = state;
  const editors = useFieldEditors();
  const listRef = useRef<FlatList<Row>>(null);
  const [expansionOverride, setExpansionOverride] = useState<boolean>();
  const isExpanded = expansionOverride ?? groups.found.length === 0;
  const rows = listRows(groups, isExpanded);

  const handleEdit = useCallback(
    (guess: Draft, edit: DraftEdit) =>
      updateEdits(edits => editDraft(edits, guess, edit)),
    [updateEdits],
  );

  useImperativeHandle(ref, () => ({
    scrollToDraft(draftId) {
      const index = rows.findIndex(row => getRowKey(row) === draftId);
      listRef.current?.scrollToIndex({ index, viewOffset: SPACING.sm });
    },
  }));

  function renderRow(row: Row) {
    switch (row) {
      case 'doubtful':
      case 'manual':
        return <SectionHeader title={t(`review.groups.${row}`)} />;
      case 'collapsed':
        return (
          <CollapsedHeader
            count={groups.collapsed.length}
            isExpanded={isExpanded}
            onToggle={() => setExpansionOverride(!isExpanded)}
          />
        );
      default:
        return <DraftCard entry={row} editors={editors} onEdit={handleEdit} />;
    }
  }

  return (
    <FlatList
      ref={listRef}
      data={rows}
      keyExtractor={getRowKey}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={<DraftListHeader state={state} />}
      ListFooterComponent={<DraftListFooter state={state} />}
      initialNumToRender={5}
      maxToRenderPerBatch={4}
      // On Android, clipping detaches a focused title and closes the keyboard.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        listRef.current?.scrollToOffset({ offset: index * averageItemLength })
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xl,
  },
});
