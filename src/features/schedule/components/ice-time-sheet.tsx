import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, DateTimeField, FormSheet, SelectField } from '@/components/ui';
import { useSchemaForm } from '@/lib/use-schema-form';
import { type IceTime, iceTimeSchema } from '@domain/schedule/form-schemas';

import { RinkField } from './rink-field';

type Props = { seasonId: string; initialIceTime: IceTime; onSave(iceTime: IceTime): void; onClose(): void };

export function IceTimeSheet({ seasonId, initialIceTime, onSave, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useSchemaForm(iceTimeSchema, initialIceTime);
  const weekdayOptions = t('schedule.weekdays', { returnObjects: true }).map((label, value) => ({
    value,
    label,
  }));

  return (
    <FormSheet
      title={t('schedule.iceTimes.sheetTitle')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <View className="flex-row gap-2">
        <SelectField
          control={control}
          name="weekday"
          label={t('schedule.iceTimes.weekday')}
          options={weekdayOptions}
          className="flex-1"
        />
        <DateTimeField
          control={control}
          name="time"
          mode="time"
          label={t('schedule.columns.time')}
          className="flex-1"
        />
      </View>
      <RinkField control={control} name="rink" seasonId={seasonId} />
      <Button label={t('common.save')} onPress={handleSubmit(onSave)} />
    </FormSheet>
  );
}
