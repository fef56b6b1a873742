import type { ReactElement } from 'react';

import { LoginScreen, SignupScreen } from '@/features/auth';

import { passwordResetRoutes } from './routes/account-routes';
import { Stack } from './stack';

export function SignedOutStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Login" component={LoginScreen} />
      <Stack.Screen name="Signup" component={SignupScreen} />
      {passwordResetRoutes}
    </Stack.Navigator>
  );
}
