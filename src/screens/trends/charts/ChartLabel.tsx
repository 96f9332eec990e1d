import type { ComponentProps, ReactNode } from 'react';
import { MAX_LABEL_SCALE } from './plotLayout';
import { Text } from '@/components/Text';

export function ChartLabel(props: ComponentProps<typeof Text>): ReactNode {
  return (
    <Text variant="footnote" numberOfLines={1} maxFontSizeMultiplier={MAX_LABEL_SCALE} {...props} />
  );
}
