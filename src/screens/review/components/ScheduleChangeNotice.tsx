import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { useLocale, useToday } from '../../../hooks/useCore';
import { formatDate, formatTime } from '../../../i18n/format';
import { isCancellation } from '../../../planner/review/affectedItems';
import type { DraftEdit, ReviewEntry } from '../../../types/review';
import { formatUpdatedTitles } from '../reviewText';

interface ScheduleChangeNoticeProps {
  entry: ReviewEntry;
  onEdit(edit: DraftEdit): void;
}

/** Says which existing items a moved or cancelled event will change. */
export function ScheduleChangeNotice({
  entry,
  onEdit,
}: ScheduleChangeNoticeProps) {
  const { t } = useTranslation();
  const today = useToday();
  const locale = useLocale();
  const { draft, updates, isChecked, isMoveDeclined } = entry;
  const target = updates[0]?.item;
  const titles = formatUpdatedTitles(updates);

  if (isCancellation(draft)) {
    const key = isChecked ? 'removal' : 'removalOffer';
    return (
      <Notice
        icon="close-circle-outline"
        tone={target ? 'danger' : 'warning'}
        message={t(`review.changes.${target ? key : 'cancelled'}`, { titles })}
      />
    );
  }
  if (!target) {
    return null;
  }

  const date =
    target.dueDate === draft.dueDate && target.dueTime
      ? formatTime(target.dueTime, locale)
      : formatDate(target.dueDate, today);
  const key = isChecked ? 'move' : 'moveOffer';
  return (
    <Notice
      icon="swap-horizontal"
      message={t(`review.changes.${isMoveDeclined ? 'keep' : key}`, {
        titles,
        date,
      })}
      action={{
        label: t(
          `review.changes.${isMoveDeclined ? 'acceptMove' : 'declineMove'}`,
        ),
        onPress: () => onEdit({ isMoveDeclined: !isMoveDeclined }),
      }}
    />
  );
}
