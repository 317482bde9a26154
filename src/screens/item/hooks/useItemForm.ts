import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCore, useLocale } from '../../../hooks/useCore';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useRunCommand } from '../../../hooks/useRunCommand';
import { useToast } from '../../../hooks/useToast';
import { formatDate } from '../../../i18n/format';
import {
  createBlankInput,
  createItemFormSchema,
  diffItemInputs,
  type ItemFormValues,
  type ItemInput,
  toFormValues,
  toItemInput,
} from '../../../planner/itemForm';
import type { SeriesScope } from '../../../store/commandTypes';
import type { AppState } from '../../../store/state';
import type { Item, ItemFields } from '../../../types/items';
import { changeFrequency } from '../../../planner/recurrenceEditing';
import { getDefaultCurrency } from '../../../utils/locale';
import { useChooseScope } from './useChooseScope';

export type ItemFormApi = UseFormReturn<ItemFormValues, unknown, ItemInput>;

export interface ItemFormOptions {
  /** `null` for a new item. */
  item: Item | null;
  initialFields?: Partial<ItemFields>;
  /** "future" edits the series without asking, and makes a new item weekly. */
  scope?: SeriesScope;
}

function getInitialInput(
  { item, initialFields, scope }: ItemFormOptions,
  { children, today }: AppState,
): ItemInput {
  if (item) {
    return { ...toItemInput(item), ...initialFields };
  }
  const onlyChildId = children.length === 1 ? children[0]?.id : undefined;
  const input = {
    ...createBlankInput(onlyChildId ?? '', today),
    ...initialFields,
  };
  return scope === 'future'
    ? { ...input, recurrences: changeFrequency([], 'weekly', input.dueDate) }
    : input;
}

export function useItemForm(options: ItemFormOptions) {
  const { t } = useTranslation();
  const { items, store } = useCore();
  const navigation = useNavigation();
  const showToast = useToast();
  const chooseScope = useChooseScope();
  const { runUndoableCommand } = useRunCommand();
  const [initial] = useState(() => getInitialInput(options, store.getState()));
  const form: ItemFormApi = useForm({
    resolver: zodResolver(
      createItemFormSchema(initial, getDefaultCurrency(useLocale())),
    ),
    defaultValues: toFormValues(initial),
  });
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);
  // Stays set after a save, because the screen accepts taps while it closes.
  const isSaveLocked = useRef(false);

  /** Resolves to the saved item's id, or `undefined` if nothing was saved. */
  async function createItem({ recurrences, ...fields }: ItemInput) {
    const { title, dueDate } = fields;
    const result = await runUndoableCommand(
      () => items.createItem(fields, recurrences),
      recurrences.length > 0
        ? t('item.toasts.addedSeries', { title })
        : t('item.toasts.added', {
            title,
            date: formatDate(dueDate, store.getState().today),
          }),
    );
    return result.ok ? result.value.items[0]?.id : undefined;
  }

  async function updateItem(item: Item, input: ItemInput) {
    const update = diffItemInputs(initial, input);
    if (!update) {
      return item.id;
    }
    const scope = update.recurrences
      ? 'future'
      : options.scope ?? (await chooseScope(item, 'change'));
    const result =
      scope &&
      (await runUndoableCommand(
        () => items.updateItem(item.id, { ...update, scope }),
        t('item.toasts.saved'),
      ));
    return result?.ok ? result.value.itemId : undefined;
  }

  /** An edit can change the item's id, which its detail screen must follow. */
  function closeEditor(itemId: string) {
    disableDiscardGuard();
    const isAboveDetail =
      navigation.getState()?.routes.at(-2)?.name === 'ItemDetail';
    navigation.dispatch(
      isAboveDetail && options.item
        ? StackActions.popTo('ItemDetail', { itemId })
        : StackActions.pop(),
    );
  }

  async function saveItem(input: ItemInput) {
    if (isSaveLocked.current) {
      return;
    }
    isSaveLocked.current = true;
    const itemId = await (options.item
      ? updateItem(options.item, input)
      : createItem(input));
    if (itemId === undefined) {
      isSaveLocked.current = false;
    } else {
      closeEditor(itemId);
    }
  }

  const submitForm = form.handleSubmit(saveItem, () =>
    showToast({ message: t('item.editor.invalid') }),
  );
  return { form, submitForm };
}
