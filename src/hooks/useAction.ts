import { useRef, useState } from 'react';
import { useShowToast } from './useShowToast';
import { ValidationError } from '@/domain/validationError';

interface Action<Arguments extends unknown[]> {
  run: (...args: Arguments) => void;
  isRunning: boolean;
}

/**
 * Wraps the async work behind a control. A call made while `task` is running is ignored, and a
 * rejection shows a toast: the message of a ValidationError, or else `failureMessage`.
 * With `isOnce`, calls after a success are ignored too: a screen takes presses while it slides out.
 */
export function useAction<Arguments extends unknown[]>(
  task: (...args: Arguments) => Promise<unknown>,
  failureMessage: string,
  { isOnce = false } = {},
): Action<Arguments> {
  const showToast = useShowToast();
  const [isRunning, setIsRunning] = useState(false);
  // State is not updated until the next render, which is too late for a double press.
  const isRunningRef = useRef(false);

  async function runTask(...args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task(...args);
      if (isOnce) return;
    } catch (error) {
      showToast('error', error instanceof ValidationError ? error.message : failureMessage);
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { run: (...args) => void runTask(...args), isRunning };
}
