import { useTranslation } from 'react-i18next';
import { ArticleScreen } from '../../components/layout/ArticleScreen';
import { STOREFRONT } from '../../constants/storefront';
import {
  ENTITLEMENT_CACHE_DAYS,
  INTRODUCTION_DAYS,
} from '../../planner/access';

const SECTION_KEYS = [
  'licence',
  'introduction',
  'weekly',
  'lifetime',
  'verification',
  'accuracy',
] as const;

export function TermsScreen() {
  const { t } = useTranslation();
  const values = {
    store: t(STOREFRONT.nameKey),
    introductionDays: INTRODUCTION_DAYS,
    cacheDays: ENTITLEMENT_CACHE_DAYS,
  };
  const sections = SECTION_KEYS.map(key => ({
    title: t(`purchases.terms.sections.${key}.title`),
    body: t(`purchases.terms.sections.${key}.body`, values),
  }));
  return (
    <ArticleScreen title={t('purchases.terms.title')} sections={sections} />
  );
}
