import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorText } from './error-text';
import { Icon } from './icon';
import { Text } from './text';

type FieldLabelProps = { label: string; hint?: string; isOptional?: boolean; className?: string };

/** Binds a field to one value of a useSchemaForm form. */
export type FormFieldProps<Values extends FieldValues, Output> = FieldLabelProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

type Props = FieldLabelProps & { errorText?: string; children: ReactNode };

/** The label above an input, and its hint or error below. */
export function Field({
  label,
  hint,
  isOptional = false,
  errorText,
  className = '',
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View className={`gap-1.5 ${className}`}>
      <View className="flex-row items-center gap-1.5">
        <Text variant="label" color="secondary" className="shrink">
          {label}
        </Text>
        {isOptional && (
          <Text variant="caption" color="tertiary">
            {t('common.optional')}
          </Text>
        )}
      </View>
      {children}
      {errorText !== undefined && (
        <View className="flex-row gap-1">
          <Icon name="alert-circle" size={15} color="danger" />
          <ErrorText text={errorText} className="flex-1" />
        </View>
      )}
      {errorText === undefined && hint !== undefined && (
        <Text variant="caption" color="tertiary">
          {hint}
        </Text>
      )}
    </View>
  );
}
