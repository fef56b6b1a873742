import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Card, Text, Touchable } from '@/components/ui';
import { useFormatters } from '@/i18n/use-formatters';
import type { Membership } from '@domain/team/types';

export function StaffCard({ staff }: { staff: Membership[] }): ReactElement {
  const { t } = useTranslation();
  const { formatUserName } = useFormatters();
  const navigation = useNavigation();
  return (
    <Card className="flex-row flex-wrap justify-center gap-y-4 px-2 py-4">
      {staff.map(({ teamId, userId, user, role }) => (
        <Touchable
          key={userId}
          label={`${t(`common.roles.${role}`)}, ${formatUserName(user)}`}
          onPress={() => navigation.navigate('Player', { userId })}
          className={`items-center px-1 ${staff.length > 4 ? 'w-1/3' : 'flex-1'}`}
        >
          <Avatar user={user} colorId={teamId} size={48} />
          <Text variant="label" numberOfLines={1} className="max-w-full pt-1.5">
            {formatUserName(user)}
          </Text>
          <Text
            variant="caption"
            color={role === 'head_coach' ? 'accent' : 'tertiary'}
            className="text-center"
          >
            {t(`common.roles.${role}`)}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}
