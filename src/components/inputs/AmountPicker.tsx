import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnswerHandler } from './useAnswerHandler';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import type { NumberRange } from '@/domain/scales/range';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Hue } from '@/hooks/useColor';

interface AmountPickerProps {
  quantityName: string;
  placeholder: string;
  hue: Hue;
  range: NumberRange;
  /** Common amounts, offered as chips. */
  presets: number[];
  /** The amount that the first step starts from. */
  stepOrigin: number;
  formatAmount: (amount: number) => string;
  amountClassName?: string;
  value: number | null;
  onChange: (value: number) => void;
}

/** A stepper that starts with no value. */
export function AmountPicker(props: AmountPickerProps): ReactNode {
  const { quantityName, hue, presets, stepOrigin, formatAmount, value } = props;
  const { min, max, step = 1 } = props.range;
  const selectAmount = useAnswerHandler(props.onChange);
  const amountText = value === null ? null : formatAmount(value);
  useAnnouncement(amountText, { skipsFirst: true });
  return (
    <Card className="px-3">
      <Stepper
        quantityName={quantityName}
        isAtMin={value === min}
        isAtMax={value === max}
        onStep={(direction) =>
          selectAmount(Math.max(min, (value ?? stepOrigin) + direction * step))
        }
      >
        <View className="min-h-14 justify-center">
          {amountText === null ? (
            <Text className="text-center text-muted">{props.placeholder}</Text>
          ) : (
            <Text variant="display" className={cn('text-center', props.amountClassName)}>
              {amountText}
            </Text>
          )}
        </View>
      </Stepper>
      <View role="radiogroup" aria-label={quantityName} className="flex-row flex-wrap gap-1.5">
        {presets.map((amount) => (
          <Chip
            key={amount}
            role="radio"
            label={formatAmount(amount)}
            hue={hue}
            isSelected={amount === value}
            onPress={() => selectAmount(amount)}
            className="grow px-1"
          />
        ))}
      </View>
    </Card>
  );
}
