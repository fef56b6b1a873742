import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getFieldErrorText } from '@/lib/use-schema-form';

import { Field, type FormFieldProps } from './field';
import { IconButton } from './icon-button';
import { Input, type InputProps } from './input';

// maxLength would break Hangul composition at the limit, so the schema checks length on submit.
type Props<Values extends FieldValues, Output> = FormFieldProps<Values, Output> &
  Omit<InputProps, 'value' | 'onChangeText' | 'maxLength' | 'ref'>;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  className,
  ...inputProps
}: Props<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      label={label}
      hint={hint}
      isOptional={isOptional}
      className={className}
      errorText={getFieldErrorText(fieldState.error)}
    >
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={fieldState.invalid}
        {...inputProps}
      />
    </Field>
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const visibilityToggle = (
    <View className="-mr-3">
      <IconButton
        variant="plain"
        color="tertiary"
        icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
        label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
        onPress={() => setIsVisible(!isVisible)}
      />
    </View>
  );
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={visibilityToggle}
      {...props}
    />
  );
}
