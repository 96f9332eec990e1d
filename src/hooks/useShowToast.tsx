import { Toast, useToast } from 'heroui-native/toast';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

/** Only a success sits at the bottom, as the others can occur while the keyboard is open. */
const TOAST_STYLES = {
  success: { icon: CircleCheck, color: 'success', placement: 'bottom', durationMs: 2500 },
  info: { icon: Info, color: 'accent', placement: 'top', durationMs: 5000 },
  error: { icon: CircleAlert, color: 'danger', placement: 'top', durationMs: 7000 },
} as const;

type ShowToast = (kind: keyof typeof TOAST_STYLES, message: string) => void;

/** The returned function replaces the visible toast, and announces it to screen readers. */
export function useShowToast(): ShowToast {
  const { show, hide } = useToast().toast;
  return useCallback(
    (kind, message) => {
      const { icon, color, placement, durationMs } = TOAST_STYLES[kind];
      hide('all');
      show({
        duration: durationMs,
        component: (props) => (
          <Toast
            {...props}
            placement={placement}
            className="flex-row items-center gap-3 border border-border"
          >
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
