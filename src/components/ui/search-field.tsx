import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input } from './input';

type Props = { placeholder: string; value: string; onChange(value: string): void; autoFocus?: boolean };

export function SearchField({ placeholder, value, onChange, autoFocus }: Props): ReactElement {
  const { t } = useTranslation();
  const clearButton = (
    <View className="-mr-3">
      <IconButton
        variant="plain"
        color="tertiary"
        icon="close-circle"
        label={t('common.clearSearch')}
        onPress={() => onChange('')}
      />
    </View>
  );
  return (
    <Input
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      minHeight={SPACING.touch}
      style={{ paddingVertical: 8 }}
      leading={<Icon name="search" size={18} color="tertiary" />}
      trailing={value !== '' && clearButton}
    />
  );
}
