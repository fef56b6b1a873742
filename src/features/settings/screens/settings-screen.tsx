import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, RowGroup, Screen, ScrollContent, Section, Text, Wordmark } from '@/components/ui';

import { AccountCard } from '../components/account-card';
import { LanguageRow } from '../components/language-row';
import { SignOutRow } from '../components/sign-out-row';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <AccountCard />
        <Section title={t('settings.sections.preferences')}>
          <RowGroup>
            <LanguageRow />
            <ListRow
              icon="notifications-outline"
              title={t('settings.alerts')}
              onPress={() => navigate('AlertSettings')}
            />
            <ListRow
              icon="ban-outline"
              title={t('settings.blockedUsers')}
              onPress={() => navigate('BlockedUsers')}
            />
          </RowGroup>
        </Section>
        <Section title={t('settings.sections.support')}>
          <RowGroup>
            <ListRow
              icon="chatbubble-ellipses-outline"
              title={t('settings.inquiries')}
              onPress={() => navigate('Inquiries')}
            />
            <ListRow
              icon="document-text-outline"
              title={t('legal.terms.title')}
              onPress={() => navigate('Legal', { document: 'terms' })}
            />
            <ListRow
              icon="shield-checkmark-outline"
              title={t('legal.privacy.title')}
              onPress={() => navigate('Legal', { document: 'privacy' })}
            />
          </RowGroup>
        </Section>
        <Section title={t('settings.sections.account')}>
          <RowGroup>
            <ListRow
              icon="key-outline"
              title={t('account.changePassword.title')}
              onPress={() => navigate('ChangePassword')}
            />
            <SignOutRow />
            <ListRow
              isDestructive
              icon="trash-outline"
              title={t('settings.deletion.title')}
              onPress={() => navigate('DeleteAccount')}
            />
          </RowGroup>
        </Section>
        <View className="items-center">
          <Wordmark fontSize={22} />
          <Text variant="caption" color="tertiary">
            {t('settings.version', { version: Constants.expoConfig?.version })}
          </Text>
        </View>
      </ScrollContent>
    </Screen>
  );
}
