import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useLocale, useToday } from '../../../hooks/useCore';
import {
  createItemFormSchema,
  diffItemInputs,
  type ItemInput,
  toFormValues,
} from '../../../planner/itemForm';
import type { DraftFields, ReviewDraft } from '../../../types/review';
import { getDefaultCurrency } from '../../../utils/locale';
import type { ItemFormApi } from '../../item/hooks/useItemForm';

/** Satisfies the schema for a required field that this form does not show. */
const UNUSED_VALUE = '-';

/** The item form, for a draft. `onSubmit` receives only the changed fields. */
export function useDraftForm(
  draft: ReviewDraft,
  onSubmit: (fields?: Partial<DraftFields>) => void,
) {
  const today = useToday();
  const currency = getDefaultCurrency(useLocale());
  const [initial] = useState<ItemInput>({
    ...draft,
    title: UNUSED_VALUE,
    childId: draft.childIds[0] ?? UNUSED_VALUE,
    dueDate: draft.dueDate ?? today,
    assigneeId: null,
  });
  const form: ItemFormApi = useForm({
    resolver: zodResolver(createItemFormSchema(initial, currency)),
    defaultValues: toFormValues(initial),
  });

  const submitForm = form.handleSubmit(input => {
    const { changes, ...recurrenceChange } =
      diffItemInputs(initial, input) ?? {};
    onSubmit(changes && { ...changes, ...recurrenceChange });
  });
  return { form, submitForm: () => submitForm() };
}
