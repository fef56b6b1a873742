import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Avatar, SkeletonBlock, Text, Touchable } from '@/components/ui';
import { useProfile } from '@/features/auth';
import { useFormatters } from '@/i18n/use-formatters';
import { DELETED_USER_SUMMARY } from '@domain/account/user-summary';

type Props = { userId: string };

export function InquiryAuthor({ userId }: Props): ReactElement {
  const navigation = useNavigation();
  const { formatUserName } = useFormatters();
  const { data: profile } = useProfile(userId);
  if (profile === undefined) return <SkeletonBlock className="my-3 h-5 w-28 rounded-full" />;

  const author = profile ?? DELETED_USER_SUMMARY;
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
