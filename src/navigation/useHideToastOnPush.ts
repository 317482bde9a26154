import { useNavigationState } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useToast } from '../hooks/useToast';

/** Hides the toast when a new screen opens. Going back leaves it visible. */
export function useHideToastOnPush(): void {
  const showToast = useToast();
  const routes = useNavigationState(state => state.routes);
  const previousRoutes = useRef(routes);

  useEffect(() => {
    const topKey = routes.at(-1)?.key;
    if (previousRoutes.current.every(route => route.key !== topKey)) {
      showToast(null);
    }
    previousRoutes.current = routes;
  }, [routes, showToast]);
}
