import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { AdultsSection } from './components/AdultsSection';
import { ChildrenSection } from './components/ChildrenSection';
import { SchoolsSection } from './components/SchoolsSection';
import { SeriesSection } from './components/SeriesSection';

export function FamilyScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      isTab
      header={
        <ScreenHeader title={t('common.tabs.Family')} leadingAction="none" />
      }
    >
      <ChildrenSection />
      <AdultsSection />
      <SchoolsSection />
      <SeriesSection />
    </Screen>
  );
}
