import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { playSelectionHaptic } from '@/lib/haptics';

import type { SelectionProps } from './option';
import { Text } from './text';
import { Touchable } from './touchable';

type Props<Value> = SelectionProps<Value> & { renderLeading?(value: Value): ReactNode };

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  renderLeading,
}: Props<Value>): ReactElement {
  function selectSegment(segmentValue: Value): void {
    playSelectionHaptic();
    onChange(segmentValue);
  }

  return (
    <View role="radiogroup" className="flex-row rounded-control border border-border bg-background">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => selectSegment(option.value)}
            className="min-h-touch flex-auto p-[3px]"
          >
            <View
              className={`grow flex-row items-center justify-center gap-1.5 rounded-[13px] px-2 ${isSelected ? 'bg-surfaceRaised' : ''}`}
            >
              {renderLeading?.(option.value)}
              <Text
                variant="label"
                color={isSelected ? 'primary' : 'tertiary'}
                numberOfLines={1}
                className="shrink"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
