import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ROUND_PHOTO_SIZE, RoundPhotoPicker } from '@/components/photo';
import { Avatar, Badge, Card, IdentityGradient, Stripes, Text } from '@/components/ui';
import { profileFieldsSchema } from '@domain/account/schemas';

import type { ProfileForm } from '../profile-form';

const JERSEY_STYLE = { fontSize: 132, lineHeight: 140 };

type Props = { userId: string; control: ProfileForm['control'] };

/** The player card as the form's values would show it, with the photo picker. */
export function ProfilePreview({ userId, control }: Props): ReactElement {
  const { t } = useTranslation();
  const { field: photoField } = useController({ control, name: 'photo' });
  const [nameText, jerseyText, position, hand] = useWatch({
    control,
    name: ['displayName', 'jersey', 'position', 'hand'],
  });
  const displayName = nameText.trim() || null;

  return (
    <Card className="flex-row items-center gap-4 p-4">
      <IdentityGradient leftId={userId} />
      <Stripes />
      <View aria-hidden className="absolute -bottom-5 right-3 opacity-10">
        <Text variant="numeralHero" style={JERSEY_STYLE}>
          {profileFieldsSchema.shape.jersey.safeParse(jerseyText).data}
        </Text>
      </View>
      <RoundPhotoPicker
        label={t('account.profile.photo')}
        photo={photoField.value}
        onChange={photoField.onChange}
        placeholder={
          <Avatar user={{ displayName, photoKey: null }} colorId={userId} size={ROUND_PHOTO_SIZE} />
        }
      />
      <View aria-hidden className="flex-1 gap-2">
        <Text variant="title" color={displayName ? 'primary' : 'tertiary'} numberOfLines={2}>
          {displayName ?? t('account.name')}
        </Text>
        <View className="flex-row flex-wrap gap-1.5">
          <Badge label={t(position ? `common.positions.${position}` : 'common.roles.player')} />
          {hand && <Badge label={t(`player.hands.${hand}`)} />}
        </View>
      </View>
    </Card>
  );
}
