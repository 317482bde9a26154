import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/layout/ErrorBoundary';
import { useAsyncValue } from './src/hooks/useAsyncValue';
import { CoreInstanceContext } from './src/hooks/useCore';
import { PaletteContext, useSystemPalette } from './src/hooks/useTheme';
import { i18n } from './src/i18n';
import { AppNavigation } from './src/navigation/AppNavigation';
import { StartupErrorScreen } from './src/screens/startup/StartupErrorScreen';
import type { Core } from './src/store/core';

interface AppProps {
  /** Resolves to the one core. Called again when the user retries a failure. */
  getCore(): Promise<Core>;
}

export function App({ getCore }: AppProps) {
  const palette = useSystemPalette();
  const core = useAsyncValue(getCore);

  return (
    <GestureHandlerRootView
      style={[styles.root, { backgroundColor: palette.background }]}
    >
      <StatusBar barStyle={palette.isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <PaletteContext value={palette}>
            {core.status === 'failed' && (
              <StartupErrorScreen error={core.error} onRetry={core.reload} />
            )}
            {core.status === 'loaded' && (
              <CoreInstanceContext value={core.value}>
                <ErrorBoundary>
                  <AppNavigation />
                </ErrorBoundary>
              </CoreInstanceContext>
            )}
          </PaletteContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
