import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar, Button, ListRow } from '@/components/ui';
import { useUserSummary } from '@/features/auth';
import { useFormatters } from '@/i18n/use-formatters';

type Props = { userId: string; subtitle?: string; actionLabel: string; isLoading: boolean; onAction(): void };

/** A user, opening their page, beside one button. */
export function UserActionRow({ userId, subtitle, actionLabel, isLoading, onAction }: Props): ReactElement {
  const navigation = useNavigation();
  const user = useUserSummary(userId);
  const name = useFormatters().formatUserName(user);

  return (
    <View className="flex-row items-center py-1 pr-4">
      <View className="flex-1">
        <ListRow
          title={name}
          subtitle={subtitle}
          leading={<Avatar user={user} colorId={userId} />}
          hasChevron={false}
          onPress={() => navigation.navigate('Player', { userId })}
        />
      </View>
      <Button
        variant="secondary"
        size="compact"
        label={actionLabel}
        accessibilityLabel={`${actionLabel}, ${name}`}
        isLoading={isLoading}
        onPress={onAction}
      />
    </View>
  );
}
