import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { playSelectionHaptic } from '@/lib/haptics';

import type { SelectionProps } from './option';
import { Text } from './text';
import { Touchable } from './touchable';

/** Underlined tabs for the bottom of a Screen's header. */
export function Tabs<Value extends string>({
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  function selectTab(tabValue: Value): void {
    playSelectionHaptic();
    onChange(tabValue);
  }

  return (
    <ScrollView
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      contentContainerClassName="px-2"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => selectTab(option.value)}
            className="px-3"
          >
            <View
              className={`min-h-touch justify-center border-b-2 ${isSelected ? 'border-accent' : 'border-transparent'}`}
            >
              <Text variant="bodyStrong" color={isSelected ? 'accent' : 'tertiary'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
