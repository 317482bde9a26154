import { useTranslation } from 'react-i18next';
import { ArticleScreen } from '../../components/layout/ArticleScreen';

const SECTION_KEYS = [
  'letters',
  'account',
  'purchases',
  'backups',
  'sharing',
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const sections = SECTION_KEYS.map(key => ({
    title: t(`settings.privacy.${key}.title`),
    body: t(`settings.privacy.${key}.body`),
  }));
  return (
    <ArticleScreen title={t('settings.privacy.title')} sections={sections} />
  );
}
