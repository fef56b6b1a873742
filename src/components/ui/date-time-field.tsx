import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { useFormatters } from '@/i18n/use-formatters';
import { useDisclosure } from '@/lib/use-disclosure';
import { getFieldErrorText } from '@/lib/use-schema-form';
import { useServices } from '@/services/services';
import { parseSeoulTime } from '@domain/time/seoul-time';

import { Field, type FormFieldProps } from './field';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type Props<Values extends FieldValues, Output> = FormFieldProps<Values, Output> & { mode: 'date' | 'time' };

/** A Seoul date (`YYYY-MM-DD`) or clock time (`HH:mm`), chosen in the platform's picker. */
export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  mode,
  ...labelProps
}: Props<Values, Output>): ReactElement {
  const { DateTimePicker } = useServices();
  const { formatTime } = useFormatters();
  const { field, fieldState } = useController({ control, name });
  const picker = useDisclosure();
  const valueText: string =
    mode === 'date' ? formatTime(parseSeoulTime(field.value), 'dayWithYear') : field.value;

  function handleConfirm(value: string): void {
    picker.close();
    field.onChange(value);
  }

  return (
    <Field {...labelProps} errorText={getFieldErrorText(fieldState.error)}>
      <Touchable
        label={`${labelProps.label}, ${valueText}`}
        onPress={picker.open}
        className={`min-h-control flex-row items-center gap-2 rounded-control border bg-fillSubtle px-4 ${fieldState.invalid ? 'border-danger' : 'border-border'}`}
      >
        <Text numberOfLines={1} adjustsFontSizeToFit className="flex-1">
          {valueText}
        </Text>
        <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} size={18} color="tertiary" />
      </Touchable>
      {picker.isOpen && (
        <DateTimePicker
          title={labelProps.label}
          mode={mode}
          value={field.value}
          onConfirm={handleConfirm}
          onCancel={picker.close}
        />
      )}
    </Field>
  );
}
