import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { playSelectionHaptic } from '@/lib/haptics';

import type { SelectionProps } from './option';
import { Text } from './text';
import { Touchable } from './touchable';

type Props = { label: string; isSelected: boolean; onPress(): void; role?: 'radio' | 'checkbox' };

export function Chip({ label, isSelected, onPress, role = 'radio' }: Props): ReactElement {
  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  const appearance = isSelected ? 'border-accent bg-accentTint' : 'border-transparent bg-fill';
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      className="min-h-touch justify-center"
    >
      <View
        className={`min-h-9 min-w-touch items-center justify-center rounded-full border px-3.5 ${appearance}`}
      >
        <Text variant="label" color={isSelected ? 'accent' : 'secondary'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One line of filters that scrolls sideways. It spans the screen and brings its own gutters. */
export function ChipBar<Value>({ options, value, onChange }: SelectionProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-1.5 px-gutter"
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}
