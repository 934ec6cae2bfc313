import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { FONTS } from '@/lib/theme/fonts';
import { useColors, useScheme } from '@/lib/theme/use-theme';
import { HomeContext, SessionContext } from '@/stores/hooks';
import type { Session } from '@/stores/session';

import { ErrorScreen } from './error-screen';
import type { ExtraScreens } from './linking';
import { RootNavigator } from './root-navigator';

export function App({ session, extraScreens }: { session: Session; extraScreens: ExtraScreens }): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const isReady = fontsLoaded || fontError !== null;
  const home = useStore(session.homes.state, ({ owner, demo }) => demo ?? owner);
  const scheme = useScheme();
  const { page } = useColors();
  useEffect(() => void setBackgroundColorAsync(page), [page]);
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1, overflow: 'hidden' }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={session.queryClient}>
            <SessionContext value={session}>
              <HomeContext value={home}>
                <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
                <ErrorBoundary FallbackComponent={ErrorScreen}>
                  <RootNavigator extraScreens={extraScreens} />
                </ErrorBoundary>
              </HomeContext>
            </SessionContext>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
