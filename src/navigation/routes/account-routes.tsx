import {
  ChangePasswordScreen,
  EditProfileScreen,
  ForgotPasswordScreen,
  renderOperatorLayout,
  ResetPasswordScreen,
} from '@/features/auth';
import { type LegalDocument, LegalScreen } from '@/features/legal';
import { DeleteAccountScreen, OperatorsScreen, SettingsScreen } from '@/features/settings';

import { Stack } from '../stack';

export type AccountRouteParams = {
  Login: undefined;
  Signup: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { actionCode: string };
  Settings: undefined;
  EditProfile: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Legal: { document: LegalDocument };
  Operators: undefined;
};

/** In both stacks, because a reset link can arrive while any account is signed in. */
export const passwordResetRoutes = (
  <>
    <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </>
);

export const accountRoutes = (
  <>
    {passwordResetRoutes}
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="Legal" component={LegalScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="Operators" component={OperatorsScreen} layout={renderOperatorLayout} />
  </>
);
