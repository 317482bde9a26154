import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/common/Avatar';
import { ListRow } from '../../../components/common/ListRow';
import { ListSection } from '../../../components/common/ListSection';
import { useAppState } from '../../../hooks/useCore';
import { useOpenEditor } from '../../../hooks/useOpenEditor';

export function AdultsSection() {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const adults = useAppState(state => state.adults);

  return (
    <ListSection title={t('family.adults')}>
      {adults.map(({ id, name, isSelf }) => (
        <ListRow
          key={id}
          leading={<Avatar name={name} />}
          title={name}
          value={isSelf ? t('family.you') : undefined}
          hasChevron
          onPress={() => openEditor('AdultEditor', { adultId: id })}
        />
      ))}
      <ListRow
        icon="add-circle-outline"
        colour="primary"
        title={t('family.adult.add')}
        onPress={() => openEditor('AdultEditor', {})}
      />
    </ListSection>
  );
}
