import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export const ScrollToTopContext = createContext<(() => void) | null>(null);

/** Returns a stable function that scrolls the enclosing StackLayout to its top. */
export function useScrollToTop(): () => void {
  return useRequiredContext(ScrollToTopContext, 'ScrollToTopContext');
}
