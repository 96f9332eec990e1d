import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';
import { AnswerGrid, AnswerList } from './AnswerGroup';
import { toAnswerOptions } from './answerOption';
import { IconButton } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { findUnansweredIndex } from '@/domain/scales/questionnaireProgress';
import { QUESTIONNAIRES } from '@/domain/scales/questionnaires';
import type { QuestionnaireType } from '@/domain/scales/scaleType';
import { SCALES } from '@/domain/scales/scales';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Hue } from '@/hooks/useColor';

interface QuestionnaireItemProps {
  scaleType: QuestionnaireType;
  hue: Hue;
  items: (number | null)[];
  itemIndex: number;
  onAnswer: (answer: number) => void;
  /** Receives null when the user moves past the last item of a complete questionnaire. */
  onItemIndexChange: (itemIndex: number | null) => void;
}

export function QuestionnaireItem(props: QuestionnaireItemProps): ReactNode {
  const { scaleType, hue, items, itemIndex, onAnswer, onItemIndexChange } = props;
  const { statements, answerLabels } = QUESTIONNAIRES[scaleType];
  const statement = statements[itemIndex] ?? '';
  const options = toAnswerOptions(answerLabels, 1);
  const answeredCount = items.filter((item) => item !== null).length;
  const nextIndex = itemIndex + 1 < items.length ? itemIndex + 1 : findUnansweredIndex(items, 0);
  const answerProps = {
    label: statement,
    hue,
    value: items[itemIndex] ?? null,
    onChange: onAnswer,
  };

  useAnnouncement(statement);

  return (
    <View className="gap-3">
      {/* The minimum height keeps the answers still as the statements change. */}
      <View className="min-h-20 px-1 xs:min-h-32">
        <Text variant="caption">{SCALES[scaleType].question}</Text>
        <Animated.View key={itemIndex} entering={FadeInRight.duration(180)}>
          <Text variant="title" role="heading" className="text-lg leading-snug xs:text-2xl">
            {statement}
          </Text>
        </Animated.View>
      </View>
      {scaleType === 'swl' ? (
        // Disagreement, the midpoint and agreement each take a row, so all seven fit a small phone.
        <AnswerGrid
          {...answerProps}
          rows={[options.slice(0, 3), options.slice(3, 4), options.slice(4)]}
        />
      ) : (
        <AnswerList {...answerProps} options={options} />
      )}
      <View className="flex-row items-center gap-3">
        <IconButton
          icon={ChevronLeft}
          label="Previous statement"
          isDisabled={itemIndex === 0}
          onPress={() => onItemIndexChange(itemIndex - 1)}
        />
        <View className="flex-1 gap-1.5">
          <Text variant="footnote" className="text-center tabular-nums">
            {`${itemIndex + 1} of ${items.length} · ${answeredCount} answered`}
          </Text>
          <ProgressBar
            label="Statements answered"
            completedCount={answeredCount}
            totalCount={items.length}
            hue={hue}
          />
        </View>
        <IconButton
          icon={ChevronRight}
          label="Next statement"
          isDisabled={nextIndex === itemIndex}
          onPress={() => onItemIndexChange(nextIndex)}
        />
      </View>
    </View>
  );
}
