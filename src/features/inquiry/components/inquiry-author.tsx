import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Avatar, Text, Touchable } from '@/components/ui';
import { useUserSummary } from '@/features/auth';
import { useFormatters } from '@/i18n/use-formatters';

type Props = { userId: string };

export function InquiryAuthor({ userId }: Props): ReactElement {
  const navigation = useNavigation();
  const { formatUserName } = useFormatters();
  const author = useUserSummary(userId);
  return (
    <Touchable
      label={formatUserName(author)}
      onPress={() => navigation.navigate('Player', { userId })}
      className="min-h-touch shrink flex-row items-center gap-2.5"
    >
      <Avatar user={author} colorId={userId} size={32} />
      <Text variant="label" numberOfLines={1} className="shrink">
        {formatUserName(author)}
      </Text>
    </Touchable>
  );
}
