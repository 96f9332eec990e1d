import { useServices } from '@/hooks/useServices';

/** Wraps `onChange` with the haptic tick that confirms an answer. */
export function useAnswerHandler(onChange: (value: number) => void): (value: number) => void {
  const { device } = useServices().adapters;
  return (value) => {
    device.playHapticTick();
    onChange(value);
  };
}
