import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ExpandableCard } from '@/components/ExpandableCard';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { QUESTIONNAIRES } from '@/domain/scales/questionnaires';
import type { QuestionnaireType } from '@/domain/scales/scaleType';
import { useColor, type Hue } from '@/hooks/useColor';

interface QuestionnaireReviewProps {
  scaleType: QuestionnaireType;
  items: number[];
  hue: Hue;
  onItemPress: (itemIndex: number) => void;
}

export function QuestionnaireReview(props: QuestionnaireReviewProps): ReactNode {
  const { scaleType, items, hue, onItemPress } = props;
  const { statements, answerLabels } = QUESTIONNAIRES[scaleType];
  const color = useColor(hue);
  return (
    <ExpandableCard
      icon={ListChecks}
      hue={hue}
      title="Your answers"
      caption="Review or change them"
    >
      <View>
        {items.map((answer, index) => (
          <Touchable
            key={index}
            onPress={() => onItemPress(index)}
            className="flex-row items-center gap-2 border-t border-separator py-2.5"
          >
            <View className="flex-1">
              <Text className="text-sm">{statements[index]}</Text>
              <Text variant="label" className="text-sm" style={{ color }}>
                {answerLabels[answer - 1]}
              </Text>
            </View>
            <Icon icon={ChevronRight} color="muted" size={18} />
          </Touchable>
        ))}
      </View>
    </ExpandableCard>
  );
}
