import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Notice } from '@/components/Notice';
import { useScrollToTop } from '@/hooks/useScrollToTop';

/** A Notice for the top of an input, which brings itself into view when it appears. */
export function SafetyNotice(props: ComponentProps<typeof Notice>): ReactNode {
  const scrollToTop = useScrollToTop();
  useEffect(() => {
    Keyboard.dismiss();
    scrollToTop();
  }, [scrollToTop]);
  return <Notice {...props} />;
}
