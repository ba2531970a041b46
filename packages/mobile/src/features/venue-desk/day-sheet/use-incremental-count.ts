import { startTransition, useEffect, useState } from 'react';

/**
 * Counts from `initialCount` to `totalCount`, by one in each transition. React renders a transition
 * in short slices, so a long list mounts without blocking touches or scrolling.
 */
export function useIncrementalCount(initialCount: number, totalCount: number): number {
  const [count, setCount] = useState(initialCount);
  useEffect(() => {
    if (count < totalCount) startTransition(() => setCount(count + 1));
  }, [count, totalCount]);
  return count;
}
