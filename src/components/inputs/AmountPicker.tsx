import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnswerHandler } from './AnswerGroup';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import type { NumberRange } from '@/domain/scales/range';
import type { Hue } from '@/hooks/useColor';

interface AmountPickerProps {
  quantityName: string;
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
        <Text
          variant="display"
          aria-live="polite"
          className={cn('text-center', props.amountClassName, value === null && 'text-muted')}
        >
          {value === null ? '–' : formatAmount(value)}
        </Text>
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
