import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './Button';

interface StepperProps {
  /** Completes the buttons' labels, as in "Increase hours slept". */
  quantityName: string;
  onStep: (direction: 1 | -1) => void;
  isAtMin?: boolean;
  isAtMax?: boolean;
  /** The value, shown between the buttons. */
  children: ReactNode;
}

export function Stepper(props: StepperProps): ReactNode {
  const { quantityName, onStep, isAtMin, isAtMax, children } = props;
  return (
    <View className="flex-row items-center justify-between gap-2">
      <IconButton
        icon={Minus}
        label={`Decrease ${quantityName}`}
        isDisabled={isAtMin}
        onPress={() => onStep(-1)}
      />
      <View className="shrink">{children}</View>
      <IconButton
        icon={Plus}
        label={`Increase ${quantityName}`}
        isDisabled={isAtMax}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
