import { Toast, type ToastComponentProps } from 'heroui-native/toast';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { Icon } from './Icon';
import { Text } from './Text';

// HeroUI's default slide passes over the header and the tab bar, where it intercepts presses.
const ENTERING = FadeIn.duration(150);
const EXITING = FadeOut.duration(150);

/** Floats above the tab bar and Export's action bar, and lets touches through. */
export function SuccessToast({ message }: { message: string }): ReactNode {
  // On a narrow phone, any enlarged text can wrap Export's two buttons into two rows.
  const bottom = useWindowDimensions().fontScale > 1 ? 224 : 144;
  return (
    <Animated.View
      testID="success-toast"
      entering={ENTERING}
      exiting={EXITING}
      style={{ position: 'absolute', bottom, alignSelf: 'center', pointerEvents: 'none' }}
    >
      <View
        role="status"
        className="flex-row items-center gap-2 rounded-3xl bg-foreground px-4 py-3"
      >
        <Icon icon={CircleCheck} color="background" size={20} />
        <Text maxFontSizeMultiplier={1.5} className="shrink font-medium text-background">
          {message}
        </Text>
      </View>
    </Animated.View>
  );
}

const ALERT_STYLES = {
  info: { icon: Info, color: 'accent' },
  error: { icon: CircleAlert, color: 'danger' },
} as const;

interface AlertToastProps extends ToastComponentProps {
  kind: keyof typeof ALERT_STYLES;
  message: string;
}

/** Sits below the header's buttons, where the keyboard cannot cover it. */
export function AlertToast({ kind, message, ...toastProps }: AlertToastProps): ReactNode {
  return (
    <Toast
      {...toastProps}
      placement="top"
      animation={{ entering: { top: ENTERING }, exiting: { top: EXITING } }}
      className="flex-row items-center gap-3 border border-border"
    >
      <Icon {...ALERT_STYLES[kind]} size={22} />
      <Text maxFontSizeMultiplier={1.5} className="flex-1 font-medium">
        {message}
      </Text>
    </Toast>
  );
}
