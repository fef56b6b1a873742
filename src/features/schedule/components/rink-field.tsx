import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, type FormFieldProps, TextField } from '@/components/ui';

import { useRecentRinks } from '../hooks';

type Props<Values extends FieldValues, Output> = Pick<FormFieldProps<Values, Output>, 'control' | 'name'> & {
  seasonId: string;
};

/** A rink's name, typed or chosen from those that the season has used. */
export function RinkField<Values extends FieldValues, Output>({
  control,
  name,
  seasonId,
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const recentRinks = useRecentRinks(seasonId);
  return (
    <View className="gap-1">
      <TextField
        control={control}
        name={name}
        label={t('schedule.columns.rink')}
        placeholder={t('schedule.rinkPlaceholder')}
        autoCorrect={false}
        returnKeyType="done"
      />
      <View className="flex-row flex-wrap gap-x-2">
        {recentRinks.map((rink) => (
          <View key={rink} className="max-w-full">
            <Chip label={rink} isSelected={rink === field.value} onPress={() => field.onChange(rink)} />
          </View>
        ))}
      </View>
    </View>
  );
}
