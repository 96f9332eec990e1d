import { useToast } from 'heroui-native/toast';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AlertToast, SuccessToast } from '@/components/Toasts';

const DURATIONS_MS = { success: 2500, info: 5000, error: 7000 };

type ShowToast = (kind: keyof typeof DURATIONS_MS, message: string) => void;

/** The returned function replaces the visible toast, and announces it to screen readers. */
export function useShowToast(): ShowToast {
  const { show, hide } = useToast().toast;
  return useCallback(
    (kind, message) => {
      hide('all');
      show({
        duration: DURATIONS_MS[kind],
        component: (props) =>
          kind === 'success' ? (
            <SuccessToast message={message} />
          ) : (
            <AlertToast {...props} kind={kind} message={message} />
          ),
      });
      AccessibilityInfo.announceForAccessibility(message);
    },
    [show, hide],
  );
}
