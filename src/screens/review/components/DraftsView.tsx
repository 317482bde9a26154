import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Screen } from '../../../components/layout/Screen';
import { SPACING } from '../../../constants/theme';
import { useToast } from '../../../hooks/useToast';
import { summarizeEntries } from '../../../planner/review/savePlan';
import type { ShareReading } from '../../../store/imports/readShare';
import { useReview } from '../hooks/useReview';
import { useReviewCompletion } from '../hooks/useReviewCompletion';
import { formatInvalidFields } from '../reviewText';
import { DraftList, type DraftListHandle } from './DraftList';
import { LetterView } from './LetterView';
import { ReviewHeader, type ReviewTab } from './ReviewHeader';

/** A list that was hidden cannot scroll until it has been laid out again. */
const LAYOUT_DELAY_MS = 100;

interface DraftsViewProps {
  reading: ShareReading;
}

export function DraftsView({ reading }: DraftsViewProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const state = useReview(reading);
  const { saveReview, discardReview } = useReviewCompletion(reading, state);
  const [tab, setTab] = useState<ReviewTab>('found');
  const listRef = useRef<DraftListHandle>(null);
  const { itemCount, hasChanges, invalidEntries } = summarizeEntries(
    state.entries,
  );

  const selectTab = useCallback((nextTab: ReviewTab) => {
    Keyboard.dismiss();
    setTab(nextTab);
  }, []);

  async function handleSavePress() {
    const [firstInvalid] = invalidEntries;
    if (!firstInvalid) {
      await saveReview();
      return;
    }
    const fields = formatInvalidFields(
      invalidEntries.flatMap(entry => entry.invalidFields),
    );
    showToast({
      message: t('review.invalid.toast', {
        count: invalidEntries.length,
        fields,
      }),
    });
    selectTab('found');
    setTimeout(
      () => listRef.current?.scrollToDraft(firstInvalid.draft.id),
      LAYOUT_DELAY_MS,
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ReviewHeader
          share={reading.share}
          draftCount={state.result.drafts.length}
          selectedTab={tab}
          onSelectTab={selectTab}
        />
      }
      footer={
        <View style={styles.buttons}>
          <Button
            label={t('review.discard')}
            variant="neutral"
            isDisabled={state.isSaving}
            onPress={discardReview}
          />
          <Button
            label={
              itemCount === 0 && hasChanges
                ? t('review.saveChanges')
                : t('review.save', { count: itemCount })
            }
            isDisabled={!hasChanges}
            isBusy={state.isSaving}
            onPress={handleSavePress}
            style={styles.fill}
          />
        </View>
      }
    >
      {/* The list stays mounted, and so keeps its scroll offset. */}
      <View style={tab === 'found' ? styles.fill : styles.hidden}>
        <DraftList ref={listRef} state={state} />
      </View>
      {tab === 'letter' && <LetterView letter={reading.letter} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.md },
  fill: { flex: 1 },
  hidden: { display: 'none' },
});
