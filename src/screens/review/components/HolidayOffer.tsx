import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/common/Card';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { useAppState } from '../../../hooks/useCore';
import { formatList } from '../../../i18n/format';
import type { DraftEdit, ReviewEntry } from '../../../types/review';

interface HolidayOfferProps {
  entry: ReviewEntry;
  onEdit(edit: DraftEdit): void;
}

export function HolidayOffer({ entry, onEdit }: HolidayOfferProps) {
  const { t } = useTranslation();
  const schoolNames = useAppState(state => state.schools)
    .filter(({ id }) => entry.holidays.some(({ schoolId }) => schoolId === id))
    .map(school => school.name);

  return (
    <ListCard>
      <SwitchRow
        title={t('review.changes.holiday')}
        subtitle={t('review.changes.holidayHint', {
          schools: formatList(schoolNames),
        })}
        isOn={entry.isHolidayAccepted}
        onChange={isHolidayAccepted => onEdit({ isHolidayAccepted })}
      />
    </ListCard>
  );
}
