import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { ToastHost } from '@/components/ui';
import { type Session, SessionContext } from '@/features/auth/session';
import { createQueryClient } from '@/lib/query-client';
import { type Services, ServicesContext } from '@/services/services';

import { buildProfile, buildUser } from './builders';
import { createTestServices } from './test-services';

export const SESSION_USER_ID = 'session-user';

const Stack = createNativeStackNavigator();

type Options = { session?: Partial<Session>; services?: Partial<Services> };

/**
 * Renders `element` in English as the only screen of a signed-in app. `onNavigate` receives the
 * `{ name, params }` of each attempt to open another screen.
 */
export async function renderScreen(element: ReactElement, options: Options = {}) {
  const services = createTestServices(options.services);
  const queryClient = createQueryClient();
  const onNavigate = jest.fn();
  const session: Session = {
    userId: SESSION_USER_ID,
    user: buildUser({ id: SESSION_USER_ID }),
    profile: buildProfile({ id: SESSION_USER_ID }),
    isOperator: false,
    ...options.session,
  };

  await renderAsync(
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <SessionContext value={session}>
          <NavigationContainer onUnhandledAction={(action) => onNavigate(action.payload)}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="ScreenUnderTest">{() => element}</Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
          <ToastHost />
        </SessionContext>
      </QueryClientProvider>
    </ServicesContext>,
  );
  return { services, queryClient, onNavigate };
}
