import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppState } from '../../hooks/useCore';
import { useHasOverlay } from '../../hooks/useOverlay';
import type { StackParamList } from '../../types/navigation';

/** The routes that hold no unsaved input, so a review may open above them. */
const INTERRUPTIBLE_ROUTES: string[] = [
  'Tabs',
  'ItemDetail',
  'ImportDetail',
  'SeriesList',
  'School',
  'Privacy',
  'Terms',
] satisfies (keyof StackParamList)[];

/** Opens each new share for review, once no editor or sheet is open. */
export function IncomingShareListener() {
  const navigation = useNavigation();
  const shareId = useAppState(state => state.imports.unopenedShareId);
  const hasOverlay = useHasOverlay();
  const isInterruptible = useNavigationState(({ routes }) =>
    routes.every(route => INTERRUPTIBLE_ROUTES.includes(route.name)),
  );

  useEffect(() => {
    if (shareId !== null && isInterruptible && !hasOverlay) {
      navigation.navigate('Review', { shareId });
    }
  }, [hasOverlay, isInterruptible, navigation, shareId]);

  return null;
}
