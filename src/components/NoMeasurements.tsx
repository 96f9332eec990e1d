import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps, ReactNode } from 'react';
import { EmptyState } from './EmptyState';

/** The empty state of a tab whose content comes from measurements. */
export function NoMeasurements(
  props: Omit<ComponentProps<typeof EmptyState>, 'action'>,
): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      {...props}
      action={{
        label: 'Measure now',
        icon: Plus,
        onPress: () => navigation.navigate('MeasureNow'),
      }}
    />
  );
}
