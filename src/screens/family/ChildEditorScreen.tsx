import { useTranslation } from 'react-i18next';
import { useAppState, useCore } from '../../hooks/useCore';
import type { ScreenProps } from '../../types/navigation';
import { ChildFields } from './components/ChildFields';
import { EditorScreen } from './components/EditorScreen';
import { useChildDeletion } from './hooks/useChildDeletion';
import { useChildForm } from './hooks/useChildForm';

export function ChildEditorScreen({ route }: ScreenProps<'ChildEditor'>) {
  const { t } = useTranslation();
  const { family } = useCore();
  const { childId } = route.params;
  const child = useAppState(state =>
    state.children.find(({ id }) => id === childId),
  );
  const form = useChildForm(child);
  const deletion = useChildDeletion(child);

  return (
    <EditorScreen
      title={t(childId ? 'family.child.edit' : 'family.child.add')}
      form={form}
      onSave={input =>
        childId ? family.updateChild(childId, input) : family.addChild(input)
      }
      deletion={deletion}
    >
      <ChildFields control={form.control} />
    </EditorScreen>
  );
}
