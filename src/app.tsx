import { useFonts } from 'expo-font';
import { preventAutoHideAsync, hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashScreen, ToastHost } from '@/components/ui';
import { applyStoredLanguage } from '@/i18n/language-preference';
import { trackDeviceState } from '@/lib/network';
import { RootNavigation } from '@/navigation/root-navigation';
import { type Services, ServicesContext } from '@/services/services';
import { FONT_ASSETS } from '@/theme/font-assets';
import '@/theme/global.css';
import { COLORS } from '@/theme/tokens';

void preventAutoHideAsync();
trackDeviceState();

export function App({ services }: { services: Services }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  useEffect(() => {
    void applyStoredLanguage();
  }, []);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: COLORS.background }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StatusBar style="light" />
            <ErrorBoundary FallbackComponent={CrashScreen} onError={hideSplashScreen}>
              {(areFontsLoaded || fontError) && <RootNavigation />}
            </ErrorBoundary>
            <ToastHost />
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
