import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AlarmFormProps } from '../alarmForm';
import { Card, CardHeader } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { FieldError } from '@/components/FieldError';
import { SCALE_APPEARANCE } from '@/components/scales/scaleAppearance';
import { SCALE_TYPES } from '@/domain/scales/scaleType';
import { SCALES } from '@/domain/scales/scales';
import { toggleItem } from '@/lib/toggleItem';

export function ScalesCard({
  form,
  onChange,
  error,
}: AlarmFormProps & { error: string | null }): ReactNode {
  return (
    <Card>
      <CardHeader icon={ListChecks} title="Ask me about" caption="Choose one or more scales" />
      <FieldError message={error} />
      <View className="flex-row flex-wrap gap-2">
        {SCALE_TYPES.map((scaleType) => {
          const { icon, hue } = SCALE_APPEARANCE[scaleType];
          const isSelected = form.scaleTypes.includes(scaleType);
          return (
            <Chip
              key={scaleType}
              role="checkbox"
              label={SCALES[scaleType].label}
              icon={isSelected ? Check : icon}
              hue={hue}
              isSelected={isSelected}
              onPress={() =>
                onChange({ scaleTypes: toggleItem(SCALE_TYPES, form.scaleTypes, scaleType) })
              }
            />
          );
        })}
      </View>
    </Card>
  );
}
