import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/common/Notice';
import { SPACING } from '../../../constants/theme';
import { setChildrenForAll } from '../../../planner/review/edits';
import type { ReviewState } from '../hooks/useReview';
import { describeNotice } from '../reviewText';
import { ChildrenForAll } from './ChildrenForAll';
import { useAppState } from '../../../hooks/useCore';

interface DraftListHeaderProps {
  state: ReviewState;
}

export function DraftListHeader({ state }: DraftListHeaderProps) {
  const { result, review, entries, setEdits } = state;
  const childCount = useAppState(({ children }) => children.length);
  const hasChildChoice = entries.some(
    ({ draft }) => childCount > 1 || draft.childIds.length < childCount,
  );

  return (
    <View style={styles.header}>
      {result.notices.map((notice, index) => (
        <Notice key={index} message={describeNotice(notice)} />
      ))}
      {hasChildChoice && (
        <ChildrenForAll
          selectedIds={review.edits.childIdsForAll ?? []}
          onChange={childIds =>
            setEdits(edits => setChildrenForAll(edits, childIds))
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.sm } });
