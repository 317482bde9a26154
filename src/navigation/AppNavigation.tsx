import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { OverlayProvider } from '../components/layout/OverlayProvider';
import { ToastProvider } from '../components/layout/ToastProvider';
import { usePalette } from '../hooks/useTheme';
import { StackNavigator } from './StackNavigator';

export function AppNavigation() {
  const { isDark, background, card } = usePalette();
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background, card },
    }),
    [isDark, background, card],
  );

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <ToastProvider>
        <OverlayProvider>
          <StackNavigator />
        </OverlayProvider>
      </ToastProvider>
    </NavigationContainer>
  );
}
