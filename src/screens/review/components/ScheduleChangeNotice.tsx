import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { useLocale, useToday } from '../../../hooks/useCore';
import {
  formatDate,
  formatMoney,
  formatRecurrence,
  formatTime,
  joinDetails,
} from '../../../i18n/format';
import { isCancellation } from '../../../planner/review/affectedItems';
import { addsDetails } from '../../../planner/review/revisions';
import type { DraftEdit, ReviewEntry } from '../../../types/review';
import { formatUpdatedTitles } from '../reviewText';

interface ScheduleChangeNoticeProps {
  entry: ReviewEntry;
  onEdit(edit: DraftEdit): void;
}

/** Says which existing items a draft will move, replace or remove. */
export function ScheduleChangeNotice({
  entry,
  onEdit,
}: ScheduleChangeNoticeProps) {
  const { t } = useTranslation();
  const today = useToday();
  const locale = useLocale();
  const { draft, updates, isChecked, isUpdateDeclined } = entry;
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

  const isRepeat = draft.recurrences.length > 0;
  const isMove = !isRepeat && target.dueDate !== draft.dueDate;
  const { recurrence, dueTime, amount } = target;
  const date = formatDate(target.dueDate, today);
  const details = joinDetails([
    isRepeat && recurrence ? formatRecurrence(recurrence, today) : date,
    dueTime && formatTime(dueTime, locale),
    amount && formatMoney(amount, locale),
  ]);
  const revisionType = addsDetails(draft, target) ? 'extend' : 'replace';
  const type = isMove ? 'move' : revisionType;
  const state = isChecked ? 'accepted' : 'offered';
  return (
    <Notice
      icon="swap-horizontal"
      message={t(
        `review.changes.${type}.${isUpdateDeclined ? 'declined' : state}`,
        {
          titles,
          previous: isMove ? date : details,
        },
      )}
      action={{
        label: isUpdateDeclined
          ? t(`review.changes.${type}.accept`)
          : t('review.changes.decline'),
        onPress: () => onEdit({ isUpdateDeclined: !isUpdateDeclined }),
      }}
    />
  );
}
