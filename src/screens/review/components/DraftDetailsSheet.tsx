import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { BottomSheet } from '../../../components/dialogs/BottomSheet';
import { ControlledTextField } from '../../../components/forms/ControlledTextField';
import { SPACING } from '../../../constants/theme';
import type { DraftFields, ReviewDraft } from '../../../types/review';
import { ScheduleFields } from '../../item/components/ScheduleFields';
import { useDraftForm } from '../hooks/useDraftForm';

export type DetailSection = 'schedule' | 'amount' | 'notes';

interface DraftDetailsSheetProps {
  draft: ReviewDraft;
  sections: DetailSection[];
  onClose(fields?: Partial<DraftFields>): void;
}

/** Dismissing the sheet submits it, so that typed text is never lost. */
export function DraftDetailsSheet({
  draft,
  sections,
  onClose,
}: DraftDetailsSheetProps) {
  const { t } = useTranslation();
  const { form, submitForm } = useDraftForm(draft, onClose);

  return (
    <BottomSheet
      title={draft.title || t('review.draft.details')}
      onClose={submitForm}
      footer={<Button label={t('common.done')} onPress={submitForm} />}
    >
      <View style={styles.fields}>
        {sections.includes('schedule') && draft.dueDate !== null && (
          <ScheduleFields form={form} item={null} />
        )}
        {sections.includes('amount') && (
          <ControlledTextField
            control={form.control}
            name="amount"
            label={t('item.fields.amount')}
            isOptional
            inputMode="decimal"
            autoFocus={sections.length === 1}
            selectTextOnFocus
            onSubmitEditing={submitForm}
          />
        )}
        {sections.includes('notes') && (
          <ControlledTextField
            control={form.control}
            name="notes"
            label={t('item.fields.notes')}
            isOptional
            multiline
          />
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
