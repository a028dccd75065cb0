import { TamaguiProvider } from '@tamagui/core';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary, OverlayHost, View } from './components';
import { fontFiles } from './constants/fonts';
import { tamaguiConfig } from './constants/theme';
import { installAdapters } from './lib/adapters';
import './lib/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { loadUploadQueue } from './offline/uploads';
import { watchAppLock } from './store/appLock';
import { watchConnection } from './store/connection';
import { restorePreferences, useThemeName } from './store/preferences';
import { restoreSession } from './store/session';

SplashScreen.preventAutoHideAsync();

/** @param {{ adapters: import('./lib/adapters').Adapters }} props */
export function App({ adapters }) {
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  const [isRestored, setIsRestored] = useState(false);
  const themeName = useThemeName();
  const isReady = isRestored && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    installAdapters(adapters);
    adapters.protectAppSwitcher();
    const unsubscribeFunctions = [watchConnection(), watchAppLock()];
    Promise.all([restorePreferences(), restoreSession(), loadUploadQueue()]).finally(() => setIsRestored(true));
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [adapters]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
            <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
            <View flex={1} backgroundColor="$background">
              <OverlayHost>
                <ErrorBoundary>
                  <RootNavigator />
                </ErrorBoundary>
              </OverlayHost>
            </View>
          </TamaguiProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
