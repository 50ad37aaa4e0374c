import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from './components/ui/crash-boundary';
import { Toast } from './components/ui/toast';
import { FONT_ASSETS } from './constants/fonts';
import { RuntimeContext } from './hooks/use-runtime';
import { RootNavigator } from './navigation/root-navigator';
import { createRuntime, restoreRuntime, startRuntime } from './runtime';

/**
 * Builds the app from the adapters of one entry point.
 * @param {import('./runtime').Adapters} adapters
 */
export const createApp = (adapters) => {
  const runtime = createRuntime(adapters);
  SplashScreen.preventAutoHideAsync();

  const App = () => {
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    const [isRestored, setIsRestored] = useState(false);
    const isReady = isRestored && (areFontsLoaded || Boolean(fontError));

    useEffect(() => {
      restoreRuntime(runtime).then(() => setIsRestored(true));
    }, []);
    useEffect(() => (isRestored ? startRuntime(runtime) : undefined), [isRestored]);

    if (!isReady) return null;
    return (
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={runtime.queryClient}>
          <GestureHandlerRootView style={styles.root} onLayout={SplashScreen.hide}>
            <SafeAreaProvider>
              <CrashBoundary onError={adapters.crashReporter.report}>
                <RootNavigator />
                <Toast />
              </CrashBoundary>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </RuntimeContext>
    );
  };
  return { App, runtime };
};

const styles = StyleSheet.create({
  root: { flex: 1 },
});
