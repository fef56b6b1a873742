import {
  CommonActions,
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { BottomSheetProvider } from '@/components/ui';
import { COLORS } from '@/theme/tokens';

import type { PendingLink } from './use-pending-link';

const THEME = {
  ...DarkTheme,
  colors: {
    primary: COLORS.accent,
    background: COLORS.background,
    card: COLORS.surfaceHeader,
    text: COLORS.textPrimary,
    border: COLORS.border,
    notification: COLORS.accent,
  },
};

type Props = { pendingLink?: PendingLink; children: ReactNode };

/** Hosts one navigator and its bottom sheets, and opens the pending link if the navigator has its screen. */
export function NavigationRoot({ pendingLink, children }: Props): ReactElement {
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    hideSplashScreen();
  }, []);

  useEffect(() => {
    const route = pendingLink?.route;
    if (!isReady || !route || !navigationRef.getRootState()?.routeNames.includes(route.name)) return;
    navigationRef.dispatch(CommonActions.navigate(route.name, route.params));
    pendingLink.clear();
  }, [isReady, navigationRef, pendingLink]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <BottomSheetProvider>{children}</BottomSheetProvider>
    </NavigationContainer>
  );
}
