import { useTranslation } from 'react-i18next';
import { useAppState, useCore } from '../../../hooks/useCore';
import { useDialogs } from '../../../hooks/useDialogs';
import type { Child } from '../../../types/family';
import type { Deletion } from '../components/EditorScreen';
import { useConfirmedDeletion } from './useConfirmedDeletion';

/** Asks whether to delete the child's items or reassign them to a sibling. */
export function useChildDeletion(
  child: Child | undefined,
): Deletion | undefined {
  const { t } = useTranslation();
  const { family } = useCore();
  const { chooseOne } = useDialogs();
  const createDeletion = useConfirmedDeletion();
  const children = useAppState(state => state.children);
  if (!child) {
    return undefined;
  }

  const { id, name } = child;
  const siblings = children.filter(sibling => sibling.id !== id);
  if (siblings.length === 0) {
    return createDeletion(name, t('family.child.deleteOnlyChildMessage'), () =>
      family.deleteChild(id, null),
    );
  }
  return {
    name,
    async requestCommand() {
      const reassignToChildId = await chooseOne<string | null>({
        title: t('family.deleteQuestion', { name }),
        message: t('family.child.deleteMessage'),
        options: [
          ...siblings.map(sibling => ({
            value: sibling.id,
            title: t('family.child.reassignItems', { name: sibling.name }),
            icon: 'arrow-redo-outline' as const,
          })),
          {
            value: null,
            title: t('family.child.deleteItems'),
            icon: 'trash-outline',
            colour: 'danger',
          },
        ],
      });
      return reassignToChildId === undefined
        ? undefined
        : () => family.deleteChild(id, reassignToChildId);
    },
  };
}
