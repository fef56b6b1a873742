import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type ContentColor, Icon, type IconName, Text, Touchable } from '@/components/ui';
import { useFormatters } from '@/i18n/use-formatters';
import type { AttendanceGroups } from '@domain/attendance/attendance';
import type { Membership } from '@domain/team/types';

type GroupName = keyof AttendanceGroups;

const ICONS: Record<GroupName, { name: IconName; color: ContentColor }> = {
  going: { name: 'checkmark-circle', color: 'success' },
  maybe: { name: 'help-circle', color: 'accent' },
  not_going: { name: 'close-circle', color: 'danger' },
  unanswered: { name: 'ellipsis-horizontal-circle', color: 'tertiary' },
};

type Props = { groupName: GroupName; members: Membership[] };

export function AnswerGroup({ groupName, members }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatUserName } = useFormatters();
  const navigation = useNavigation();
  return (
    <View className="px-4 pb-2 pt-3">
      <View className="flex-row items-center gap-1.5">
        <Icon {...ICONS[groupName]} size={17} />
        <Text
          role="heading"
          variant="label"
        >{`${t(`attendance.answers.${groupName}`)} ${members.length}`}</Text>
      </View>
      <View className="flex-row flex-wrap gap-x-1.5">
        {members.map(({ userId, user, jersey }) => (
          <Touchable
            key={userId}
            label={formatUserName(user)}
            onPress={() => navigation.navigate('Player', { userId })}
            className="min-h-touch max-w-full justify-center"
          >
            <View className="min-h-9 flex-row items-center gap-1.5 rounded-full bg-fillSubtle px-3">
              {jersey !== null && (
                <Text variant="numeral" color="tertiary">
                  {jersey}
                </Text>
              )}
              <Text variant="detail" numberOfLines={1} className="shrink">
                {formatUserName(user)}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
