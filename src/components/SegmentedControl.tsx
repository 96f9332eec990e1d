import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  maxFontSizeMultiplier?: number;
}

export function SegmentedControl<Value extends string>(
  props: SegmentedControlProps<Value>,
): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={props.label}
      className="flex-row flex-wrap rounded-2xl bg-default p-0.5"
    >
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            className={cn(
              'grow items-center justify-center rounded-[14px] px-1.5',
              isSelected && 'bg-segment shadow-surface',
            )}
          >
            <Text
              maxFontSizeMultiplier={props.maxFontSizeMultiplier ?? 2}
              className={cn('text-sm', isSelected ? 'font-semibold' : 'font-medium text-muted')}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
