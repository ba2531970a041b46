import { useState, type ReactElement, type ReactNode } from 'react';
import { useIsSignedIn } from '@/api/session-store';
import { Screen } from './screen';
import { SegmentedControl } from './segmented-control';
import { SignInGate } from './sign-in-gate';

export type Period = 'upcoming' | 'past';

const PERIODS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

interface PeriodListScreenProps {
  title: string;
  signInMessage: string;
  /** Renders the list of one period, which scrolls by itself. */
  children: (period: Period) => ReactNode;
}

/** The frame of a list under Me that has upcoming and past items. */
export function PeriodListScreen({
  title,
  signInMessage,
  children,
}: PeriodListScreenProps): ReactElement {
  const [period, setPeriod] = useState<Period>('upcoming');
  const isSignedIn = useIsSignedIn();
  return (
    <Screen
      title={title}
      parentHref="/me"
      isScrollable={false}
      toolbar={
        isSignedIn && <SegmentedControl options={PERIODS} value={period} onChange={setPeriod} />
      }
    >
      <SignInGate message={signInMessage}>{children(period)}</SignInGate>
    </Screen>
  );
}
