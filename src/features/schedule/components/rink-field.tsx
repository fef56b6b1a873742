import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipBar, type FormFieldProps, TextField } from '@/components/ui';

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
  const rinkOptions = useRecentRinks(seasonId).map((rink) => ({ value: rink, label: rink }));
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
      {rinkOptions.length > 0 && (
        <View className="-mx-gutter">
          <ChipBar options={rinkOptions} value={field.value} onChange={field.onChange} />
        </View>
      )}
    </View>
  );
}
