import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/common/Avatar';
import type { ChoiceOption } from '../../../components/dialogs/ChoiceSheet';
import { useCore } from '../../../hooks/useCore';
import { useDialogs } from '../../../hooks/useDialogs';
import { useRunCommand } from '../../../hooks/useRunCommand';
import type { Adult } from '../../../types/family';
import type { Item } from '../../../types/items';
import { useChooseScope } from './useChooseScope';

type AssigneeChoice = Adult | null | 'addAdult';

export function useAssignItem() {
  const { t } = useTranslation();
  const core = useCore();
  const navigation = useNavigation();
  const { chooseOne } = useDialogs();
  const chooseScope = useChooseScope();
  const { runUndoableCommand } = useRunCommand();

  return useCallback(
    async (item: Item) => {
      const { adults } = core.store.getState();
      const options: ChoiceOption<AssigneeChoice>[] = [
        ...adults.map(adult => ({
          value: adult,
          title: adult.name,
          leading: <Avatar name={adult.name} />,
        })),
        { value: null, title: t('item.nobody'), icon: 'remove-circle-outline' },
        {
          value: 'addAdult',
          title: t('family.adult.add'),
          icon: 'add-circle-outline',
          colour: 'primary',
        },
      ];
      const choice = await chooseOne({
        title: t('item.actions.assign'),
        message: item.title,
        options,
        selectedValue: adults.find(({ id }) => id === item.assigneeId) ?? null,
      });
      if (choice === 'addAdult') {
        navigation.navigate('AdultEditor', {});
        return;
      }

      const scope = choice !== undefined && (await chooseScope(item, 'change'));
      if (scope) {
        const changes = { assigneeId: choice?.id ?? null };
        await runUndoableCommand(
          () => core.items.updateItem(item.id, { changes, scope }),
          choice
            ? t('item.toasts.assigned', { name: choice.name })
            : t('item.toasts.unassigned'),
        );
      }
    },
    [t, core, navigation, chooseOne, chooseScope, runUndoableCommand],
  );
}
