import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ScaleTile } from './components/ScaleTile';
import { Button } from '@/components/Button';
import { SCALE_TYPES } from '@/domain/scales/scaleType';
import { formatCount } from '@/domain/text/count';
import { useServices } from '@/hooks/useServices';
import { StackLayout } from '@/layouts/Stack.layout';
import { toggleItem } from '@/lib/toggleItem';
import type { StackScreenProps } from '@/navigation/routes';

export function MeasureNowScreen({ navigation }: StackScreenProps<'MeasureNow'>): ReactNode {
  const { settings } = useServices();
  const [scaleTypes, setScaleTypes] = useState(settings.getSettings().measureNowScaleTypes);
  const isEmpty = scaleTypes.length === 0;

  function startSession(): void {
    settings.updateSettings({ measureNowScaleTypes: scaleTypes });
    navigation.navigate('Session', { scaleTypes, prompt: null });
  }

  return (
    <StackLayout
      title="Measure now"
      caption={isEmpty ? 'Choose one or more' : `${formatCount(scaleTypes.length, 'scale')} chosen`}
      footer={<Button label="Start" isDisabled={isEmpty} onPress={startSession} className="grow" />}
    >
      <View className="flex-row flex-wrap gap-2.5">
        {SCALE_TYPES.map((scaleType) => (
          <ScaleTile
            key={scaleType}
            scaleType={scaleType}
            isSelected={scaleTypes.includes(scaleType)}
            onPress={() => setScaleTypes(toggleItem(SCALE_TYPES, scaleTypes, scaleType))}
          />
        ))}
      </View>
    </StackLayout>
  );
}
