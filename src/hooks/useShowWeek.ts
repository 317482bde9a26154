import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { IsoDate } from '../types/dates';
import { useCore } from './useCore';
import { useRunCommand } from './useRunCommand';

/** Returns a function that opens the Week tab at `date`, for all children. */
export function useShowWeek() {
  const { t } = useTranslation();
  const { week } = useCore();
  const navigation = useNavigation();
  const { runCommand } = useRunCommand();

  return useCallback(
    async (date: IsoDate) => {
      await runCommand(async () => {
        await week.setChildFilter(null);
        await week.showWeek(date);
      }, t('common.loadFailed'));
      navigation.navigate('Tabs', { screen: 'Week' }, { pop: true });
    },
    [navigation, runCommand, t, week],
  );
}
