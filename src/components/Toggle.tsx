import { Switch } from 'heroui-native/switch';
import type { ReactNode } from 'react';
import { useColor } from '@/hooks/useColor';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** HeroUI's switch is 24 pt high, so the hit slop makes up the rest of a 44 pt target. */
export function Toggle({ label, isOn, onChange }: ToggleProps): ReactNode {
  return (
    <Switch
      aria-label={label}
      // HeroUI sets a value text, which ARIA does not allow on a switch.
      aria-valuetext=""
      isSelected={isOn}
      onSelectedChange={onChange}
      hitSlop={10}
      animation={{ backgroundColor: { value: [useColor('control-border'), useColor('accent')] } }}
    />
  );
}
