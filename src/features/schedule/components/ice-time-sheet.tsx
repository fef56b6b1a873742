import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, DateTimeField, Field, SegmentedControl } from '@/components/ui';
import { useSchemaForm } from '@/lib/use-schema-form';
import { type IceTime, iceTimeSchema } from '@domain/schedule/form-schemas';

import { RinkField } from './rink-field';

type Props = { seasonId: string; initialIceTime: IceTime; onSave(iceTime: IceTime): void; onClose(): void };

export function IceTimeSheet({ seasonId, initialIceTime, onSave, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(iceTimeSchema, initialIceTime);
  const { field } = useController({ control, name: 'weekday' });
  const weekdayOptions = t('schedule.shortWeekdays', { returnObjects: true }).map((label, value) => ({
    value,
    label,
  }));

  return (
    <BottomSheet title={t('schedule.iceTimes.sheetTitle')} onClose={onClose}>
      <Field label={t('schedule.iceTimes.weekday')}>
        <SegmentedControl options={weekdayOptions} value={field.value} onChange={field.onChange} />
      </Field>
      <DateTimeField control={control} name="time" mode="time" label={t('schedule.columns.time')} />
      <RinkField control={control} name="rink" seasonId={seasonId} />
      <Button label={t('common.save')} onPress={handleSubmit(onSave)} />
    </BottomSheet>
  );
}
