import { useTranslation } from 'react-i18next';
import { useAppState, useCore } from '../../hooks/useCore';
import { personNameSchema } from '../../planner/validation';
import type { ScreenProps } from '../../types/navigation';
import { NameEditorScreen } from './components/NameEditorScreen';
import { useConfirmedDeletion } from './hooks/useConfirmedDeletion';

export function AdultEditorScreen({ route }: ScreenProps<'AdultEditor'>) {
  const { t } = useTranslation();
  const { family } = useCore();
  const createDeletion = useConfirmedDeletion();
  const { adultId } = route.params;
  const adult = useAppState(state =>
    state.adults.find(({ id }) => id === adultId),
  );
  const deletion =
    adult && !adult.isSelf
      ? createDeletion(adult.name, t('family.adult.deleteMessage'), () =>
          family.deleteAdult(adult.id),
        )
      : undefined;

  return (
    <NameEditorScreen
      title={t(adultId ? 'family.adult.edit' : 'family.adult.add')}
      initialName={adult?.name ?? ''}
      nameSchema={personNameSchema}
      hint={adult?.isSelf ? undefined : t('family.adultsHint')}
      onSave={name =>
        adultId ? family.renameAdult(adultId, name) : family.addAdult(name)
      }
      deletion={deletion}
    />
  );
}
