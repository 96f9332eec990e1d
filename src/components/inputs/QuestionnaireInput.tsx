import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { QuestionnaireItem } from './QuestionnaireItem';
import { QuestionnaireResult } from './QuestionnaireResult';
import { QuestionnaireReview } from './QuestionnaireReview';
import { SafetyNotice } from './SafetyNotice';
import type { InputProps } from './inputProps';
import { Text } from '@/components/Text';
import { findUnansweredIndex } from '@/domain/scales/questionnaireProgress';
import { QUESTIONNAIRES } from '@/domain/scales/questionnaires';
import type { QuestionnaireType } from '@/domain/scales/scaleType';
import { parseDraft } from '@/domain/scales/scales';
import { needsSupportMessage } from '@/domain/scales/scoring';
import { useScrollToTop } from '@/hooks/useScrollToTop';

/** Asks one statement at a time, then shows the score above the list of answers. */
export function QuestionnaireInput<T extends QuestionnaireType>(props: InputProps<T>): ReactNode {
  const { draft, onChange, takenAt, hue } = props;
  const { scaleType } = draft;
  const scrollToTop = useScrollToTop();
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  // Null shows the result.
  const itemIndex = chosenIndex ?? findUnansweredIndex(draft.items, 0);
  const value = parseDraft<T>(draft);

  function showItem(index: number | null): void {
    setChosenIndex(index);
    scrollToTop();
  }

  function answerItem(answeredIndex: number, answer: number): void {
    const items = draft.items.map((item, index) => (index === answeredIndex ? answer : item));
    onChange({ ...draft, items });
    showItem(findUnansweredIndex(items, answeredIndex));
  }

  return (
    <View className="gap-3">
      {needsSupportMessage(scaleType, draft.items) && (
        <SafetyNotice
          icon={HeartHandshake}
          title="You don’t have to carry this alone"
          message="Thoughts like these are hard, and help is there. Please talk to someone you trust or to a clinician. If you feel unsafe, call a local crisis line or emergency services now."
        />
      )}
      {itemIndex !== null && (
        <QuestionnaireItem
          scaleType={scaleType}
          hue={hue}
          items={draft.items}
          itemIndex={itemIndex}
          onAnswer={(answer) => answerItem(itemIndex, answer)}
          onItemIndexChange={showItem}
        />
      )}
      {itemIndex === null && value !== null && (
        <>
          <QuestionnaireResult
            scaleType={scaleType}
            items={value.items}
            takenAt={takenAt}
            hue={hue}
          />
          <QuestionnaireReview
            scaleType={scaleType}
            items={value.items}
            hue={hue}
            onItemPress={showItem}
          />
          <Text variant="footnote" className="px-1 font-normal">
            {QUESTIONNAIRES[scaleType].credit}
          </Text>
        </>
      )}
    </View>
  );
}
