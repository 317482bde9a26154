import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { ControlledTextField } from '../../../components/forms/ControlledTextField';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { useLocale } from '../../../hooks/useCore';
import { formatMoney } from '../../../i18n/format';
import { getDefaultCurrency } from '../../../utils/locale';
import { type ItemFormOptions, useItemForm } from '../hooks/useItemForm';
import { AssigneeField, ChildField, KindField } from './ChoiceFields';
import { ScheduleFields } from './ScheduleFields';

export function ItemForm(options: ItemFormOptions) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { form, submitForm } = useItemForm(options);
  const { control } = form;
  const { item, scope } = options;
  const defaultCurrency = getDefaultCurrency(locale);
  const currency = item?.amount?.currency ?? defaultCurrency;
  const mode = scope === 'future' ? 'series' : item ? 'edit' : 'add';

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`item.editor.${mode}Title`)}
          leadingAction="close"
        />
      }
      footer={
        <Button
          label={t('common.save')}
          isBusy={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <ControlledTextField
        control={control}
        name="title"
        label={t('item.fields.title')}
        placeholder={t('item.editor.titlePlaceholder')}
        autoFocus={item === null}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="childId"
        render={({ field, fieldState }) => (
          <ChildField
            childId={field.value}
            isInvalid={fieldState.invalid}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <KindField
            kind={field.value}
            onChange={kind => {
              field.onChange(kind);
              if (kind !== 'event') {
                form.setValue('endDate', null);
              }
            }}
          />
        )}
      />
      <ScheduleFields form={form} item={item} scope={scope} />
      <ControlledTextField
        control={control}
        name="amount"
        label={
          currency === defaultCurrency
            ? t('item.fields.amount')
            : t('item.editor.amountInCurrency', { currency })
        }
        isOptional
        placeholder={formatMoney({ minorUnits: 0, currency }, locale)}
        inputMode="decimal"
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="assigneeId"
        render={({ field }) => (
          <AssigneeField assigneeId={field.value} onChange={field.onChange} />
        )}
      />
      <ControlledTextField
        control={control}
        name="notes"
        label={t('item.fields.notes')}
        isOptional
        placeholder={t('item.editor.notesPlaceholder')}
        multiline
      />
    </Screen>
  );
}
