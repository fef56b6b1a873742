import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Text, Touchable } from '@/components/ui';
import { useFormatters } from '@/i18n/use-formatters';
import { joinDetails } from '@/lib/join-details';
import type { AuthoredText } from '@domain/board/types';

type Props = {
  text: AuthoredText;
  /** Shown after the name, for example the author's role. */
  roleLabel?: string;
};

/** Who wrote a post or comment, and when. Opens the author's page unless the account is deleted. */
export function AuthorLink({
  text: { id, authorId, author, createdAt, editedAt },
  roleLabel,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatTimeAgo, formatUserName } = useFormatters();
  const navigation = useNavigation();
  const name = formatUserName(author);
  const caption = joinDetails(formatTimeAgo(createdAt), editedAt !== null && t('board.edited'));

  return (
    <Touchable
      label={`${name}, ${joinDetails(roleLabel, caption)}`}
      disabled={authorId === null}
      onPress={() => authorId && navigation.navigate('Player', { userId: authorId })}
      className="min-h-touch shrink flex-row items-center gap-3"
    >
      <Avatar user={author} colorId={authorId ?? id} size={36} />
      <View className="shrink">
        <View className="flex-row items-center gap-1.5">
          <Text variant="label" numberOfLines={1} className="shrink">
            {name}
          </Text>
          {roleLabel !== undefined && (
            <Text variant="microStrong" color="accent">
              {roleLabel}
            </Text>
          )}
        </View>
        <Text variant="caption" color="tertiary">
          {caption}
        </Text>
      </View>
    </Touchable>
  );
}
