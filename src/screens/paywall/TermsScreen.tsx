import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { STOREFRONT } from '../../constants/storefront';
import {
  ENTITLEMENT_CACHE_DAYS,
  INTRODUCTION_DAYS,
} from '../../planner/access';

const SECTIONS = [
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

  return (
    <Screen header={<ScreenHeader title={t('purchases.terms.title')} />}>
      {SECTIONS.map(section => (
        <Card key={section}>
          <AppText role="heading" variant="subheading">
            {t(`purchases.terms.sections.${section}.title`)}
          </AppText>
          <AppText colour="textSecondary">
            {t(`purchases.terms.sections.${section}.body`, values)}
          </AppText>
        </Card>
      ))}
    </Screen>
  );
}
