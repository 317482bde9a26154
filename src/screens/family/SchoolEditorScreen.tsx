import { useTranslation } from 'react-i18next';
import { useCore } from '../../hooks/useCore';
import { schoolNameSchema } from '../../planner/validation';
import type { ScreenProps } from '../../types/navigation';
import { NameEditorScreen } from './components/NameEditorScreen';
import { useSchoolName } from './hooks/useSchoolName';

export function SchoolEditorScreen({ route }: ScreenProps<'SchoolEditor'>) {
  const { t } = useTranslation();
  const { family } = useCore();
  const { schoolId } = route.params;
  return (
    <NameEditorScreen
      title={t('family.school.rename')}
      initialName={useSchoolName(schoolId)}
      nameSchema={schoolNameSchema}
      onSave={name => family.renameSchool(schoolId, name)}
    />
  );
}
