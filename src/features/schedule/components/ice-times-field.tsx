import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field, IconButton, ListRow, RowGroup, Text } from '@/components/ui';
import { joinDetails } from '@/lib/join-details';
import { getFieldErrorText } from '@/lib/use-schema-form';
import type { IceTime, ScheduleSettings } from '@domain/schedule/form-schemas';

import { IceTimeSheet } from './ice-time-sheet';
import { DEFAULT_ICE_TIME } from '../default-slot';

type RowProps = { iceTime: IceTime; onEdit(): void; onRemove(): void };

function IceTimeRow({ iceTime: { weekday, time, rink }, onEdit, onRemove }: RowProps): ReactElement {
  const { t } = useTranslation();
  const title = t('schedule.iceTimes.weekly', {
    weekday: t('schedule.weekdays', { returnObjects: true })[weekday],
  });
  const name = joinDetails(title, time, rink);
  return (
    <View className="flex-row items-center pr-1.5">
      <View className="flex-1">
        <ListRow
          title={title}
          subtitle={rink}
          accessibilityLabel={name}
          leading={
            <Text variant="numeralMedium" color="accent">
              {time}
            </Text>
          }
          hasChevron={false}
          onPress={onEdit}
        />
      </View>
      <IconButton
        icon="close"
        variant="plain"
        color="tertiary"
        label={t('schedule.iceTimes.remove', { name })}
        onPress={onRemove}
      />
    </View>
  );
}

type Props = { control: Control<ScheduleSettings>; seasonId: string };

export function IceTimesField({ control, seasonId }: Props): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'iceTimes' });
  const iceTimes = field.value;
  // The index after the last entry adds one.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function saveIceTime(index: number, iceTime: IceTime): void {
    field.onChange([...iceTimes.slice(0, index), iceTime, ...iceTimes.slice(index + 1)]);
    setEditedIndex(null);
  }

  return (
    <Field
      label={t('schedule.iceTimes.label')}
      hint={t('schedule.iceTimes.hint')}
      errorText={getFieldErrorText(fieldState.error)}
    >
      <RowGroup>
        {iceTimes.map((iceTime, index) => (
          <IceTimeRow
            key={index}
            iceTime={iceTime}
            onEdit={() => setEditedIndex(index)}
            onRemove={() => field.onChange(iceTimes.filter((other) => other !== iceTime))}
          />
        ))}
        <ListRow
          icon="add-circle-outline"
          title={t('schedule.iceTimes.add')}
          hasChevron={false}
          onPress={() => setEditedIndex(iceTimes.length)}
        />
      </RowGroup>
      {editedIndex !== null && (
        <IceTimeSheet
          seasonId={seasonId}
          initialIceTime={iceTimes[editedIndex] ?? iceTimes.at(-1) ?? DEFAULT_ICE_TIME}
          onSave={(iceTime) => saveIceTime(editedIndex, iceTime)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Field>
  );
}
