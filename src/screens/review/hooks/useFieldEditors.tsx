import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getChildRowProps } from '../../../components/common/childRow';
import { KindTile } from '../../../components/common/KindIcon';
import { useCore } from '../../../hooks/useCore';
import { useDialogs } from '../../../hooks/useDialogs';
import { useOpenEditor } from '../../../hooks/useOpenEditor';
import { useOverlay } from '../../../hooks/useOverlay';
import { getDateChanges } from '../../../planner/review/edits';
import { ITEM_KINDS } from '../../../types/items';
import type { DraftFields, ReviewDraft } from '../../../types/review';
import {
  type DetailSection,
  DraftDetailsSheet,
} from '../components/DraftDetailsSheet';

/** Resolves to the chosen values, or to `undefined` if its dialog is dismissed. */
type FieldEditor = (
  draft: ReviewDraft,
) => Promise<Partial<DraftFields> | undefined>;

export type FieldEditorName =
  | 'kind'
  | 'child'
  | 'dueDate'
  | 'dueTime'
  | 'amount'
  | 'recurrences'
  | 'details';

export type FieldEditors = Record<FieldEditorName, FieldEditor>;

const SEVERAL_CHILDREN = 'severalChildren';
const NEW_CHILD = 'newChild';

export function useFieldEditors(): FieldEditors {
  const { t } = useTranslation();
  const { store } = useCore();
  const { chooseOne, chooseMany, pickDate, pickTime } = useDialogs();
  const showOverlay = useOverlay();
  const openEditor = useOpenEditor();

  return useMemo(() => {
    const createSheetEditor =
      (...sections: DetailSection[]): FieldEditor =>
      draft =>
        showOverlay(close => (
          <DraftDetailsSheet
            draft={draft}
            sections={sections}
            onClose={close}
          />
        ));

    async function chooseChildren({ childIds }: ReviewDraft) {
      const title = t('review.children.title');
      const options = store.getState().children.map(child => ({
        value: child.id,
        ...getChildRowProps(child),
      }));
      const severalOption = {
        value: SEVERAL_CHILDREN,
        title: t('review.children.several'),
        icon: 'people-outline',
      } as const;
      const choice =
        childIds.length > 1
          ? SEVERAL_CHILDREN
          : await chooseOne({
              title,
              options: [
                ...options,
                ...(options.length > 1 ? [severalOption] : []),
                {
                  value: NEW_CHILD,
                  title: t('family.child.add'),
                  icon: 'add-circle-outline',
                  colour: 'primary',
                },
              ],
            });
      switch (choice) {
        case undefined:
          return undefined;
        case NEW_CHILD:
          openEditor('ChildEditor', {});
          return undefined;
        case SEVERAL_CHILDREN:
          return chooseMany({
            title,
            options,
            initialValues: childIds,
            confirmLabel: t('common.done'),
          });
        default:
          return [choice];
      }
    }

    return {
      async kind(draft) {
        const kind = await chooseOne({
          title: t('item.fields.kind'),
          selectedValue: draft.kind,
          options: ITEM_KINDS.map(value => ({
            value,
            title: t(`common.kinds.${value}`),
            leading: <KindTile kind={value} />,
          })),
        });
        return kind && { kind };
      },
      async child(draft) {
        const childIds = await chooseChildren(draft);
        return childIds && { childIds };
      },
      async dueDate(draft) {
        const initialDate = draft.dueDate ?? store.getState().today;
        const dueDate = await pickDate(t('item.fields.dueDate'), initialDate);
        return dueDate ? getDateChanges(draft, dueDate) : undefined;
      },
      async dueTime(draft) {
        const dueTime =
          draft.dueTime &&
          (await pickTime(t('item.fields.dueTime'), draft.dueTime));
        return dueTime ? { dueTime } : undefined;
      },
      amount: createSheetEditor('amount'),
      recurrences: createSheetEditor('schedule'),
      details: createSheetEditor('schedule', 'amount', 'notes'),
    };
  }, [
    chooseMany,
    chooseOne,
    openEditor,
    pickDate,
    pickTime,
    showOverlay,
    store,
    t,
  ]);
}
