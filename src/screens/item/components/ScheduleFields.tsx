import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/forms/DateField';
import { FieldColumns } from '../../../components/forms/FieldColumns';
import { TimeField } from '../../../components/forms/TimeField';
import { RecurrenceField } from '../../../components/recurrence/RecurrenceField';
import { translateValidationError } from '../../../i18n/validation';
import { alignRecurrencesToDate } from '../../../planner/recurrenceEditing';
import type { IsoDate } from '../../../types/dates';
import type { Recurrence } from '../../../types/items';
import { addDaysToDate, countDaysBetween } from '../../../utils/dates';
import type { ItemFormApi, ItemFormOptions } from '../hooks/useItemForm';

interface ScheduleFieldsProps extends Pick<ItemFormOptions, 'item' | 'scope'> {
  form: ItemFormApi;
}

/** The date, time, last day and recurrence, which depend on each other. */
export function ScheduleFields({ form, item, scope }: ScheduleFieldsProps) {
  const { t } = useTranslation();
  const {
    control,
    formState: { errors },
  } = form;
  const [kind, childId] = useWatch({ control, name: ['kind', 'childId'] });
  const dueDate = useController({ control, name: 'dueDate' }).field;
  const endDate = useController({ control, name: 'endDate' }).field;
  const dueTime = useController({ control, name: 'dueTime' }).field;
  const recurrences = useController({ control, name: 'recurrences' }).field;
  const hasEndDateField =
    endDate.value !== null ||
    (kind === 'event' && recurrences.value.length === 0);

  function changeDueDate(date: IsoDate) {
    dueDate.onChange(date);
    if (endDate.value !== null) {
      endDate.onChange(
        addDaysToDate(endDate.value, countDaysBetween(dueDate.value, date)),
      );
    }
    // An occurrence's rule moves only if the user later chooses "this and future".
    if (!item?.seriesId || scope === 'future') {
      recurrences.onChange(alignRecurrencesToDate(recurrences.value, date));
    }
  }

  function changeRecurrences(value: Recurrence[]) {
    recurrences.onChange(value);
    if (value.length > 0) {
      endDate.onChange(null);
    }
  }

  return (
    <>
      <FieldColumns>
        <DateField
          label={t('item.fields.dueDate')}
          date={dueDate.value}
          error={translateValidationError(errors.dueDate)}
          onChange={changeDueDate}
        />
        <TimeField time={dueTime.value} onChange={dueTime.onChange} />
      </FieldColumns>
      {hasEndDateField && (
        <DateField
          label={t('item.fields.endDate')}
          date={endDate.value}
          suggestedDate={addDaysToDate(dueDate.value, 1)}
          placeholder={t('item.editor.singleDay')}
          error={translateValidationError(errors.endDate)}
          onChange={endDate.onChange}
          onClear={() => endDate.onChange(null)}
        />
      )}
      <RecurrenceField
        recurrences={recurrences.value}
        dueDate={dueDate.value}
        item={item}
        childId={childId}
        error={translateValidationError(errors.recurrences?.[0]?.endDate)}
        onChange={changeRecurrences}
      />
    </>
  );
}
