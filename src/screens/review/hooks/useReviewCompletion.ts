import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCore, useToday } from '../../../hooks/useCore';
import { useDialogs } from '../../../hooks/useDialogs';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useRunCommand } from '../../../hooks/useRunCommand';
import { useShowWeek } from '../../../hooks/useShowWeek';
import { useToast } from '../../../hooks/useToast';
import { formatDateRange } from '../../../i18n/format';
import { formatImportName } from '../../../i18n/formatShare';
import type { ShareReading } from '../../../store/imports/readShare';
import type { SaveSummary } from '../../../store/imports/saveImport';
import { useDiscardShare } from './useDiscardShare';
import type { ReviewState } from './useReview';

/** Returns the two ways to end a review, and guards every other way out. */
export function useReviewCompletion(
  { share }: ShareReading,
  { getLatestReview, result, entries, isDirty, setIsSaving }: ReviewState,
) {
  const { t } = useTranslation();
  const { imports, services } = useCore();
  const today = useToday();
  const navigation = useNavigation();
  const { runCommand } = useRunCommand();
  const { confirmAction } = useDialogs();
  const showToast = useToast();
  const showWeek = useShowWeek();
  const discardShare = useDiscardShare(share.id);
  const disableGuard = useDiscardGuard(isDirty);

  function announceSave({ createdCount, dueDates }: SaveSummary) {
    const [firstDate] = dueDates;
    if (firstDate === undefined) {
      showToast({ message: t('review.saved.updated') });
      return;
    }
    const dates = formatDateRange(firstDate, dueDates.at(-1) ?? null, today);
    // Overdue items show in every week.
    const weekDate = dueDates.find(date => date >= today) ?? today;
    showToast({
      message:
        createdCount > 0
          ? t('review.saved.added', { count: createdCount, dates })
          : t('review.saved.moved', { dates }),
      action: {
        label: t('review.saved.show'),
        onPress: () => showWeek(weekDate),
      },
    });
  }

  async function saveReview() {
    const draft = entries.find(entry => entry.isChecked)?.draft;
    const details = {
      id: share.id,
      fileName: formatImportName(share, draft?.subject ?? draft?.title),
      mimeType: share.files[0]?.mimeType ?? '',
      receivedAt: share.receivedAt,
      readerMode: result.readerMode,
    };
    setIsSaving(true);
    const saved = await runCommand(() =>
      imports.saveImport(details, getLatestReview()),
    );
    if (!saved.ok) {
      setIsSaving(false);
    } else if (saved.value) {
      disableGuard();
      services.haptics.playSuccess();
      navigation.navigate('Tabs', { screen: 'Week' }, { pop: true });
      announceSave(saved.value);
    }
  }

  async function discardReview() {
    const isConfirmed =
      !isDirty ||
      (await confirmAction({
        title: t('review.discardTitle'),
        message: t('review.discardMessage'),
        confirmLabel: t('review.discard'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    // After a double tap, the second call finds the screen already closed.
    if (isConfirmed && (await discardShare()) && navigation.isFocused()) {
      disableGuard();
      navigation.goBack();
    }
  }

  return { saveReview, discardReview };
}
