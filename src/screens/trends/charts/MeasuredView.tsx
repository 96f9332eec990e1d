import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

interface MeasuredViewProps {
  /** Reserved before the width is known, so that the screen does not shift. */
  height: number;
  children: (width: number) => ReactNode;
}

/** Passes its width to `children`, since gifted-charts needs it as a number. */
export function MeasuredView({ height, children }: MeasuredViewProps): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      testID="chart"
      style={{ minHeight: height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && children(width)}
    </View>
  );
}
