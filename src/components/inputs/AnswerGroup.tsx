import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AnswerOption } from './answerOption';
import { useAnswerHandler } from './useAnswerHandler';
import { SelectionMark } from '@/components/SelectionMark';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useHue, type Hue } from '@/hooks/useColor';

interface AnswerGroupProps {
  label: string;
  hue: Hue;
  value: number | null;
  onChange: (value: number) => void;
}

/** Full-width answers, one to a row. */
export function AnswerList(props: AnswerGroupProps & { options: AnswerOption[] }): ReactNode {
  const { color, tint } = useHue(props.hue);
  const selectAnswer = useAnswerHandler(props.onChange);
  return (
    <View role="radiogroup" aria-label={props.label} className="gap-2">
      {props.options.map(({ value, label, description, picture }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            aria-label={description ? `${label}, ${description}` : label}
            onPress={() => selectAnswer(value)}
            className="min-h-13 flex-row items-center gap-3 rounded-2xl border-2 border-surface bg-surface px-3.5 py-2 shadow-surface xs:min-h-16"
            style={isSelected && { borderColor: color, backgroundColor: tint }}
          >
            {picture}
            <View className="flex-1">
              <Text variant="label">{label}</Text>
              {description && <Text variant="caption">{description}</Text>}
            </View>
            <SelectionMark shape="radio" isSelected={isSelected} hue={props.hue} />
          </Touchable>
        );
      })}
    </View>
  );
}

/** Numbered answers as tiles, each with its label below the number. */
export function AnswerGrid(props: AnswerGroupProps & { rows: AnswerOption[][] }): ReactNode {
  const { color } = useHue(props.hue);
  const selectAnswer = useAnswerHandler(props.onChange);
  return (
    <View role="radiogroup" aria-label={props.label} className="gap-2">
      {props.rows.map((options, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-2">
          {options.map(({ value, label }) => {
            const isSelected = value === props.value;
            return (
              <Touchable
                key={value}
                role="radio"
                aria-checked={isSelected}
                aria-label={`${value}, ${label}`}
                onPress={() => selectAnswer(value)}
                className="flex-1 items-center rounded-2xl bg-surface px-1 py-1.5 shadow-surface xs:py-3"
                style={isSelected && { backgroundColor: color }}
              >
                <Text variant="numeral" className={cn(isSelected && 'text-on-scale')}>
                  {value}
                </Text>
                <Text
                  variant="footnote"
                  maxFontSizeMultiplier={1.5}
                  className={cn('text-center', isSelected && 'text-on-scale')}
                >
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      ))}
    </View>
  );
}
