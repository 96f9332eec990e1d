import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Speaks each new `text` through the screen reader, after whatever it is saying. iOS has no live
 * regions, so `aria-live` cannot do this. With `skipsFirst`, only changes are spoken.
 */
export function useAnnouncement(text: string | null, { skipsFirst = false } = {}): void {
  const previousTextRef = useRef(skipsFirst ? text : null);
  useEffect(() => {
    if (text !== null && text !== previousTextRef.current) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
    previousTextRef.current = text;
  }, [text]);
}
