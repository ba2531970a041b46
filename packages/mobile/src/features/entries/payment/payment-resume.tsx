import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useSessionStore } from '@/api/session-store';
import { usePaymentDraftStore } from './payment-draft';

/** On start, reopens the payment screen that was open when the OS ended the app. A deep link wins. */
export function PaymentResume(): null {
  const isAtHome = useRef(usePathname() === '/');

  useEffect(() => {
    function resumePayment(): void {
      const { openEntryId } = usePaymentDraftStore.getState();
      if (!openEntryId || !isAtHome.current) return;
      usePaymentDraftStore.setState({ openEntryId: null });
      if (useSessionStore.getState().session) router.push(`/entries/${openEntryId}`);
    }
    if (usePaymentDraftStore.persist.hasHydrated()) return resumePayment();
    return usePaymentDraftStore.persist.onFinishHydration(resumePayment);
  }, []);
  return null;
}
