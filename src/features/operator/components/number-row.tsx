import type { ReactElement } from 'react';
import { type FieldPathByValue, useController } from 'react-hook-form';
import { View } from 'react-native';

import { ErrorText, Input, Text } from '@/components/ui';
import { getFieldErrorText } from '@/lib/use-schema-form';
import { FONTS, SPACING } from '@/theme/tokens';
import type { SeasonFormValues } from '@domain/season/form-schemas';

import type { SeasonControl } from '../season-control';

type Props = {
  control: SeasonControl;
  name: FieldPathByValue<SeasonFormValues, string>;
  label: string;
  unit: string;
};

/** A short integer field as one row of a RowGroup. */
export function NumberRow({ control, name, label, unit }: Props): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <View className="flex-row items-center gap-3 py-2 pl-4 pr-2">
      <View className="flex-1">
        <Text variant="bodyStrong">{label}</Text>
        <ErrorText text={getFieldErrorText(fieldState.error)} />
      </View>
      <View className="w-[104px]">
        <Input
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          hasError={fieldState.invalid}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          minHeight={SPACING.touch}
          style={{ paddingVertical: 0, textAlign: 'right', fontFamily: FONTS.numeral, fontSize: 22 }}
          trailing={
            <Text variant="caption" color="tertiary">
              {unit}
            </Text>
          }
        />
      </View>
    </View>
  );
}
