import { useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

interface InitialScrollProps {
  ref: RefObject<ScrollView | null>;
  onContentSizeChange: () => void;
}

/** Props that make a scroll view jump to `offset` once, when its content is first measured. */
export function useInitialScroll(offset: { x: number } | { y: number }): InitialScrollProps {
  const ref = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  return {
    ref,
    onContentSizeChange() {
      if (hasScrolled.current) return;
      hasScrolled.current = true;
      ref.current?.scrollTo({ ...offset, animated: false });
    },
  };
}
