import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { QuestionnaireItem } from './QuestionnaireItem';
import { QuestionnaireResult } from './QuestionnaireResult';
import { QuestionnaireReview } from './QuestionnaireReview';
import type { InputProps } from './inputProps';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { findUnansweredIndex } from '@/domain/scales/questionnaireProgress';
import { QUESTIONNAIRES } from '@/domain/scales/questionnaires';
import type { QuestionnaireType } from '@/domain/scales/scaleType';
import { parseDraft } from '@/domain/scales/scales';
import { needsSupportMessage } from '@/domain/scales/scoring';

/** Asks one statement at a time, then shows the score above the list of answers. */
export function QuestionnaireInput<T extends QuestionnaireType>(props: InputProps<T>): ReactNode {
  const { draft, onChange, takenAt, hue } = props;
  const { scaleType } = draft;
  // Null shows the result.
  const [itemIndex, setItemIndex] = useState(() => findUnansweredIndex(draft.items, 0));
  const value = parseDraft<T>(draft);

  function answerItem(answeredIndex: number, answer: number): void {
    const items = draft.items.map((item, index) => (index === answeredIndex ? answer : item));
    onChange({ ...draft, items });
    setItemIndex(findUnansweredIndex(items, answeredIndex));
  }

  const supportMessage = needsSupportMessage(scaleType, draft.items) && (
    <Notice
      icon={HeartHandshake}
      title="You don’t have to carry this alone"
      message="Thoughts like these are hard, and help is there. Please talk to someone you trust or to a clinician. If you feel unsafe, call a local crisis line or emergency services now."
    />
  );

  return (
    <View className="gap-3">
      {itemIndex !== null && (
        <>
          <QuestionnaireItem
            scaleType={scaleType}
            hue={hue}
            items={draft.items}
            itemIndex={itemIndex}
            onAnswer={(answer) => answerItem(itemIndex, answer)}
            onItemIndexChange={setItemIndex}
          />
          {supportMessage}
        </>
      )}
      {itemIndex === null && value !== null && (
        <>
          {supportMessage}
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
            onItemPress={setItemIndex}
          />
          <Text variant="footnote" className="px-1 font-normal">
            {QUESTIONNAIRES[scaleType].credit}
          </Text>
        </>
      )}
    </View>
  );
}
