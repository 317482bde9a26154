import { useTranslation } from 'react-i18next';
import { getChildRowProps } from '../../../components/common/childRow';
import { ListRow } from '../../../components/common/ListRow';
import { ListSection } from '../../../components/common/ListSection';
import { useAppState } from '../../../hooks/useCore';
import { useOpenEditor } from '../../../hooks/useOpenEditor';
import { joinDetails } from '../../../i18n/format';

export function ChildrenSection() {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const children = useAppState(state => state.children);
  const schools = useAppState(state => state.schools);

  return (
    <ListSection title={t('family.children')}>
      {children.map(child => (
        <ListRow
          key={child.id}
          {...getChildRowProps(child)}
          subtitle={joinDetails([
            schools.find(({ id }) => id === child.schoolId)?.name,
            child.yearGroup,
            child.className,
          ])}
          hasChevron
          onPress={() => openEditor('ChildEditor', { childId: child.id })}
        />
      ))}
      <ListRow
        icon="add-circle-outline"
        colour="primary"
        title={t('family.child.add')}
        subtitle={children.length === 0 ? t('family.noChildren') : undefined}
        onPress={() => openEditor('ChildEditor', {})}
      />
    </ListSection>
  );
}
