import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useSessionStore } from '@/api/session-store';

interface PaymentDraftState {
  /** The entry whose payment screen is open. It stays set if the OS ends the app. */
  openEntryId: string | null;
  /** The reference that was typed last, until its entry is submitted. */
  reference: { entryId: string; text: string } | null;
  /** The screenshot that was picked last, until its entry is submitted. */
  screenshot: { entryId: string; uri: string } | null;
  /** The entry for which the photo picker is open. It stays set if the OS ends the app. */
  pickingEntryId: string | null;
}

/** A phone with little memory often ends this app while the UPI app is in front. */
export const usePaymentDraftStore = create<PaymentDraftState>()(
  persist(
    (): PaymentDraftState => ({
      openEntryId: null,
      reference: null,
      screenshot: null,
      pickingEntryId: null,
    }),
    {
      name: 'payment-draft',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
);

// A draft must not outlive sign-out or account deletion. An expired token keeps `cachedUserId`.
useSessionStore.subscribe(({ cachedUserId }, previous) => {
  if (previous.cachedUserId && cachedUserId !== previous.cachedUserId) {
    usePaymentDraftStore.setState(usePaymentDraftStore.getInitialState());
  }
});
