import { Toast, useToast } from 'heroui-native/toast';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

const TOAST_STYLES = {
  success: { icon: CircleCheck, color: 'success', durationMs: 2500 },
  info: { icon: Info, color: 'accent', durationMs: 5000 },
  error: { icon: CircleAlert, color: 'danger', durationMs: 7000 },
} as const;

type ShowToast = (kind: keyof typeof TOAST_STYLES, message: string) => void;

/** The returned function replaces the visible toast, and announces it to screen readers. */
export function useShowToast(): ShowToast {
  const { show, hide } = useToast().toast;
  return useCallback(
    (kind, message) => {
      const { icon, color, durationMs } = TOAST_STYLES[kind];
      hide('all');
      show({
        duration: durationMs,
        component: (props) => (
          <Toast {...props} className="flex-row items-center gap-3 border border-border">
            <Icon icon={icon} color={color} size={22} />
            <Text className="flex-1 font-medium">{message}</Text>
          </Toast>
        ),
      });
      AccessibilityInfo.announceForAccessibility(message);
    },
    [show, hide],
  );
}
