import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ControlledTextField } from '../../components/forms/ControlledTextField';
import { DateField } from '../../components/forms/DateField';
import { useAppState, useCore, useToday } from '../../hooks/useCore';
import { translateValidationError } from '../../i18n/validation';
import { holidayInputSchema } from '../../planner/validation';
import type { IsoDate } from '../../types/dates';
import type { HolidayInput } from '../../types/family';
import type { ScreenProps } from '../../types/navigation';
import { EditorScreen } from './components/EditorScreen';
import { useConfirmedDeletion } from './hooks/useConfirmedDeletion';

const DATE_FIELDS = ['startDate', 'endDate'] as const;

export function HolidayEditorScreen({ route }: ScreenProps<'HolidayEditor'>) {
  const { t } = useTranslation();
  const { family } = useCore();
  const today = useToday();
  const createDeletion = useConfirmedDeletion();
  const { schoolId, holidayId } = route.params;
  const holiday = useAppState(state =>
    state.holidays.find(({ id }) => id === holidayId),
  );
  const form = useForm<HolidayInput>({
    resolver: zodResolver(holidayInputSchema),
    defaultValues: holiday ?? {
      schoolId,
      name: '',
      startDate: today,
      endDate: today,
    },
  });

  async function changeDate(
    field: (typeof DATE_FIELDS)[number],
    date: IsoDate,
  ) {
    form.setValue(field, date, { shouldDirty: true });
    if (field === 'startDate' && date > form.getValues('endDate')) {
      form.setValue('endDate', date);
    }
    await form.trigger('endDate');
  }

  return (
    <EditorScreen
      title={t(holidayId ? 'family.holiday.edit' : 'family.holiday.add')}
      form={form}
      onSave={input =>
        holidayId
          ? family.updateHoliday(holidayId, input)
          : family.addHoliday(input)
      }
      deletion={
        holiday &&
        createDeletion(holiday.name, t('family.holiday.deleteMessage'), () =>
          family.deleteHoliday(holiday.id),
        )
      }
    >
      <ControlledTextField
        control={form.control}
        name="name"
        label={t('family.name')}
        placeholder={t('family.holiday.namePlaceholder')}
      />
      {DATE_FIELDS.map(field => (
        <DateField
          key={field}
          label={t(`family.holiday.${field}`)}
          date={form.watch(field)}
          error={translateValidationError(form.formState.errors[field])}
          onChange={date => changeDate(field, date)}
        />
      ))}
    </EditorScreen>
  );
}
