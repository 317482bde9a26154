import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { formatDate, formatTime } from '../i18n/format';
import { getIntroductionEnd } from '../planner/access';
import { toIsoDate } from '../utils/dates';
import { useAppState, useLocale, useToday } from './useCore';

/** Returns the access status with the wording that describes it. */
export function useAccessSummary() {
  const { t } = useTranslation();
  const { status, paidUntil } = useAppState(state => state.purchases);
  const firstLaunchAt = useAppState(state => state.settings.firstLaunchAt);
  const today = useToday();
  const locale = useLocale();

  function getDetail(): string {
    switch (status) {
      case 'introduction': {
        const end = getIntroductionEnd(firstLaunchAt);
        return t('purchases.settings.freeUntil', {
          time: formatTime(format(end, 'HH:mm'), locale),
          date: formatDate(toIsoDate(end), today),
        });
      }
      case 'weekly':
        return paidUntil
          ? t('purchases.settings.paidUntil', {
              date: formatDate(toIsoDate(new Date(paidUntil)), today),
            })
          : t('purchases.settings.active');
      case 'lifetime':
        return t('purchases.paywall.lifetime.detail');
      default:
        return t('purchases.readOnly.explanation');
    }
  }

  return {
    status,
    title: t(`purchases.status.${status}`),
    detail: getDetail(),
  };
}
