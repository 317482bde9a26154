import { useTranslation } from 'react-i18next';
import { useAppState } from '../hooks/useCore';
import type { TabParamList } from '../types/navigation';

interface TabBadge {
  count: number;
  label: string;
}

export function useTabBadges(): Partial<Record<keyof TabParamList, TabBadge>> {
  const { t } = useTranslation();
  const overdueCount = useAppState(state => state.overdueItems.length);
  const waitingCount = useAppState(state => state.imports.waitingShares.length);

  const createBadge = (key: 'overdueBadge' | 'waitingBadge', count: number) =>
    count > 0
      ? { count, label: t(`common.tabs.${key}`, { count }) }
      : undefined;

  return {
    Week: createBadge('overdueBadge', overdueCount),
    Inbox: createBadge('waitingBadge', waitingCount),
  };
}
