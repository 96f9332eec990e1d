import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AnswerList } from './AnswerGroup';
import { toAnswerOptions } from './answerOption';
import type { InputProps } from './inputProps';
import { PAIN4_LABELS } from '@/domain/scales/ratings';
import { useColor, type Hue } from '@/hooks/useColor';

function LevelBars({ level, hue }: { level: number; hue: Hue }): ReactNode {
  const color = useColor(hue);
  return (
    <View className="my-1.5 mr-1 flex-row items-end gap-1">
      {[1, 2, 3].map((barLevel) => (
        <View
          key={barLevel}
          className="w-2 rounded-full"
          style={{
            height: 6 + 8 * barLevel,
            backgroundColor: color,
            opacity: barLevel <= level ? 1 : 0.2,
          }}
        />
      ))}
    </View>
  );
}

export function Pain4Input({ draft, onChange, hue }: InputProps<'pain4'>): ReactNode {
  return (
    <AnswerList
      label="Pain"
      hue={hue}
      options={toAnswerOptions(PAIN4_LABELS, 0).map((option) => ({
        ...option,
        picture: <LevelBars level={option.value} hue={hue} />,
      }))}
      value={draft.value}
      onChange={(value) => onChange({ ...draft, value })}
    />
  );
}
