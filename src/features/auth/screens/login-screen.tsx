import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, OfflineBar, Stripes } from '@/components/ui';
import { SPACING } from '@/theme/tokens';

import { LoginForm } from '../components/login-form';
import { LoginHero } from '../components/login-hero';

// The height from the email field to the end of the submit button, which all stays above the keyboard.
const KEYBOARD_OFFSET = 220;

export function LoginScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-surfaceHeader" style={{ paddingTop: insets.top }}>
      <Stripes />
      <OfflineBar />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <LoginHero />
        <View
          className="-mx-px gap-2.5 rounded-t-hero border-x border-t border-border bg-background px-gutter pt-5"
          style={{ paddingBottom: insets.bottom + SPACING.gutter }}
        >
          <LoginForm />
          <Button
            variant="secondary"
            label={t('account.signup.title')}
            onPress={() => navigation.navigate('Signup')}
          />
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
