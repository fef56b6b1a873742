import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, Icon, IdentityGradient, Text, Touchable } from '@/components/ui';
import { useSession } from '@/features/auth';

export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId, user, profile } = useSession();
  return (
    <Touchable label={t('account.profile.edit')} onPress={() => navigation.navigate('EditProfile')}>
      <Card className="flex-row items-center gap-3.5 p-4">
        <IdentityGradient leftId={userId} />
        <Avatar user={profile} colorId={userId} size={60} />
        <View className="flex-1 gap-0.5">
          <Text variant="header" numberOfLines={1}>
            {profile.displayName}
          </Text>
          <Text variant="detail" color="secondary" numberOfLines={1}>
            {user.email}
          </Text>
          <Text variant="label" color="accent">
            {t('account.profile.edit')}
          </Text>
        </View>
        <Icon name="chevron-forward" size={16} color="tertiary" />
      </Card>
    </Touchable>
  );
}
