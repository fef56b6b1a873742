import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateTimeField } from '@/components/ui';
import type { SlotFormValues } from '@domain/schedule/form-schemas';

import { RinkField } from './rink-field';

export const SLOT_FIELD_NAMES = { date: 'date', time: 'time', rink: 'rink' } as const;

type Props<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  names: Record<keyof SlotFormValues, FieldPath<Values>>;
  seasonId: string;
};

/** The fields of slotFormSchema. */
export function SlotFields<Values extends FieldValues, Output>({
  control,
  names,
  seasonId,
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row gap-2">
        <DateTimeField
          control={control}
          name={names.date}
          mode="date"
          label={t('schedule.columns.date')}
          className="flex-1"
        />
        <DateTimeField
          control={control}
          name={names.time}
          mode="time"
          label={t('schedule.columns.time')}
          className="w-[116px]"
        />
      </View>
      <RinkField control={control} name={names.rink} seasonId={seasonId} />
    </>
  );
}
