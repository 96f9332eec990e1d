import { useEffect, useReducer } from 'react';

const TICK_MS = 250;

/** Renders the component again four times a second, for state that has no subscription. */
export function useTick(): void {
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(renderAgain, TICK_MS);
    return () => clearInterval(timer);
  }, []);
}
