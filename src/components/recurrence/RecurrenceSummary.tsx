import { useToday } from '../../hooks/useCore';
import { formatRecurrence } from '../../i18n/format';
import { getSelectedWeekdays } from '../../planner/recurrenceEditing';
import type { IsoDate } from '../../types/dates';
import type { Recurrence } from '../../types/items';
import { Notice } from '../common/Notice';

interface RecurrenceSummaryProps {
  recurrences: Recurrence[];
  dueDate: IsoDate;
  childId: string | null;
}

export function RecurrenceSummary({ recurrences }: RecurrenceSummaryProps) {
  const today = useToday();
  const [recurrence] = recurrences;
  if (!recurrence) {
    return null;
  }
  return (
    <Notice
      tone="primary"
      icon="repeat"
      message={formatRecurrence(
        recurrence,
        today,
        getSelectedWeekdays(recurrences),
      )}
    />
  );
}
