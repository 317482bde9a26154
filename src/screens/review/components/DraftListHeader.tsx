import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/common/Notice';
import { SPACING } from '../../../constants/theme';
import { useAppState } from '../../../hooks/useCore';
import { setChildrenForAll } from '../../../planner/review/edits';
import type { ReviewState } from '../hooks/useReview';
import { describeNotice } from '../reviewText';
import { ChildrenForAll } from './ChildrenForAll';

interface DraftListHeaderProps {
  state: ReviewState;
}

export function DraftListHeader({ state }: DraftListHeaderProps) {
  const { result, edits, entries, updateEdits } = state;
  const childCount = useAppState(({ children }) => children.length);
  const hasChildChoice =
    edits.childIdsForAll !== null ||
    entries.some(
      ({ draft }) => childCount > 1 || draft.childIds.length < childCount,
    );
  const setChildren = useCallback(
    (childIds: string[]) =>
      updateEdits(current => setChildrenForAll(current, childIds)),
    [updateEdits],
  );

  return (
    <View style={styles.header}>
      {result.notices.map((notice, index) => (
        <Notice key={index} message={describeNotice(notice)} />
      ))}
      {hasChildChoice && (
        <ChildrenForAll
          selectedIds={edits.childIdsForAll ?? []}
          onChange={setChildren}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingTop: SPACING.xs },
});
