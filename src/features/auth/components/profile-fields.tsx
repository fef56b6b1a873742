import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceField, Icon, Text, TextField } from '@/components/ui';
import { HANDS, POSITIONS } from '@domain/account/types';

import { ProfilePreview } from './profile-preview';
import type { ProfileForm } from '../profile-form';

const MEASUREMENTS = [
  { name: 'heightCm', unit: 'cm' },
  { name: 'weightKg', unit: 'kg' },
] as const;

type Props = { userId: string; control: ProfileForm['control'] };

function MeasurementFields({ control }: Pick<Props, 'control'>): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <View className="flex-row gap-3">
        {MEASUREMENTS.map(({ name, unit }) => (
          <TextField
            key={name}
            isOptional
            control={control}
            name={name}
            label={t(`account.profile.${name}`)}
            inputMode="numeric"
            trailing={<Text color="tertiary">{unit}</Text>}
            className="flex-1"
          />
        ))}
      </View>
      <View className="flex-row items-center gap-1.5">
        <Icon name="lock-closed" size={12} color="tertiary" />
        <Text variant="caption" color="tertiary" className="flex-1">
          {t('account.profile.measurementsHint')}
        </Text>
      </View>
    </View>
  );
}

export function ProfileFields({ userId, control }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-4">
      <ProfilePreview userId={userId} control={control} />
      <View className="flex-row gap-3">
        <TextField
          control={control}
          name="displayName"
          label={t('account.name')}
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="done"
          className="flex-1"
        />
        <TextField
          isOptional
          control={control}
          name="jersey"
          label={t('account.profile.jersey')}
          inputMode="numeric"
          leading={<Text color="tertiary">#</Text>}
          className="w-36"
        />
      </View>
      <ChoiceField
        isOptional
        control={control}
        name="position"
        label={t('account.profile.position')}
        options={POSITIONS.map((value) => ({ value, label: t(`common.positions.${value}`) }))}
      />
      <ChoiceField
        isOptional
        control={control}
        name="hand"
        label={t('account.profile.hand')}
        options={HANDS.map((value) => ({ value, label: t(`common.hands.${value}`) }))}
      />
      <MeasurementFields control={control} />
    </View>
  );
}
