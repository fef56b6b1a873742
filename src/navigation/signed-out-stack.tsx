import type { ReactElement } from 'react';

import { LoginScreen } from '@/features/auth';

import { Stack } from './stack';

export function SignedOutStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Login" component={LoginScreen} />
    </Stack.Navigator>
  );
}
