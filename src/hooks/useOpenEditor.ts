import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { StackParamList } from '../types/navigation';
import { useRunCommand } from './useRunCommand';

/** Returns a function that opens a route, or the paywall in read-only mode. */
export function useOpenEditor() {
  const navigation = useNavigation();
  const { requireWriteAccess } = useRunCommand();

  return useCallback(
    <RouteName extends keyof StackParamList>(
      routeName: RouteName,
      params: StackParamList[RouteName],
    ) => {
      if (requireWriteAccess()) {
        navigation.dispatch(CommonActions.navigate(routeName, params));
      }
    },
    [navigation, requireWriteAccess],
  );
}
