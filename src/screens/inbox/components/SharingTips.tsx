import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';

const TIPS = [
  { name: 'attachment', icon: 'attach' },
  { name: 'email', icon: 'mail-outline' },
  { name: 'portal', icon: 'globe-outline' },
] as const;

export function SharingTips() {
  const { t } = useTranslation();
  return TIPS.map(({ name, icon }) => (
    <ListRow
      key={name}
      icon={icon}
      title={t(`inbox.tips.${name}`)}
      subtitle={t(`inbox.tips.${name}Hint`)}
    />
  ));
}
