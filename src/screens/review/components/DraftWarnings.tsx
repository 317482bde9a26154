import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { useAppState, useToday } from '../../../hooks/useCore';
import { formatDate } from '../../../i18n/format';
import { getDateChanges } from '../../../planner/review/edits';
import type { IsoDate } from '../../../types/dates';
import type { DraftEdit, ReviewEntry } from '../../../types/review';
import { describeWarning, formatInvalidFields } from '../reviewText';

interface DraftWarningsProps {
  entry: ReviewEntry;
  onEdit(edit: DraftEdit): void;
}

export function DraftWarnings({ entry, onEdit }: DraftWarningsProps) {
  const { t } = useTranslation();
  const today = useToday();
  const children = useAppState(state => state.children);
  const { draft, warnings, invalidFields, isChecked } = entry;

  const createDateAction = (date: IsoDate) => ({
    label: t('review.warnings.useDate', { date: formatDate(date, today) }),
    onPress: () => onEdit({ fields: getDateChanges(draft, date) }),
  });

  return (
    <>
      {warnings.map((warning, index) => {
        const isInformational =
          warning.type === 'duplicate' || warning.type === 'otherAudience';
        return (
          <Notice
            key={index}
            message={describeWarning(warning, children)}
            tone={isInformational ? 'primary' : 'warning'}
            icon={isInformational ? 'information-circle-outline' : undefined}
            action={
              'alternativeDate' in warning
                ? createDateAction(warning.alternativeDate)
                : undefined
            }
          />
        );
      })}
      {isChecked && invalidFields.length > 0 && (
        <Notice
          message={t('review.invalid.message', {
            fields: formatInvalidFields(invalidFields),
          })}
        />
      )}
    </>
  );
}
