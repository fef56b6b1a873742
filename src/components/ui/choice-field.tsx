import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { getFieldErrorText } from '@/lib/use-schema-form';

import { Chip } from './chip';
import { Field, type FormFieldProps } from './field';
import type { Option } from './option';

type Props<Values extends FieldValues, Output> = FormFieldProps<Values, Output> & {
  options: readonly Option<string | number>[];
};

/** One of a few options, as chips. In an optional field, pressing the selected chip sets the value to null. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...labelProps
}: Props<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...labelProps} errorText={getFieldErrorText(fieldState.error)}>
      <View role="radiogroup" aria-label={labelProps.label} className="flex-row flex-wrap gap-x-2">
        {options.map(({ value, label }) => {
          const isSelected = value === field.value;
          return (
            <Chip
              key={value}
              label={label}
              isSelected={isSelected}
              onPress={() => field.onChange(isSelected && labelProps.isOptional ? null : value)}
            />
          );
        })}
      </View>
    </Field>
  );
}
