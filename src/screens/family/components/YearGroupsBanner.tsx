import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { useAppState, useLocale } from '../../../hooks/useCore';
import {
  getSchoolYearStart,
  shouldConfirmYearGroups,
} from '../../../planner/schoolYear';

/** Shown from the start of a school year until the user confirms. */
export function YearGroupsBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const isVisible = useAppState(
    ({ children, settings, today, purchases }) =>
      !purchases.isReadOnly &&
      shouldConfirmYearGroups(
        children,
        settings.yearGroupsConfirmedOn,
        getSchoolYearStart(today, locale),
      ),
  );
  if (!isVisible) {
    return null;
  }
  return (
    <Notice
      tone="primary"
      icon="school-outline"
      message={t('family.yearGroups.banner')}
      action={{
        label: t('family.yearGroups.check'),
        onPress: () => navigation.navigate('YearGroups'),
      }}
    />
  );
}
