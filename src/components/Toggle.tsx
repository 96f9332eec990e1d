import { Switch } from 'heroui-native/switch';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from './Touchable';
import { useColor } from '@/hooks/useColor';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** HeroUI's switch is only 24 pt high, so it is drawn inside a 44 pt control. */
export function Toggle({ label, isOn, onChange }: ToggleProps): ReactNode {
  const trackColors: [string, string] = [useColor('control-border'), useColor('accent')];
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="justify-center"
    >
      <View aria-hidden className="pointer-events-none">
        <Switch
          role="none"
          tabIndex={-1}
          isSelected={isOn}
          animation={{ backgroundColor: { value: trackColors } }}
        />
      </View>
    </Touchable>
  );
}
