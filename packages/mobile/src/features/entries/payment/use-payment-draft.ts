import { useEffect } from 'react';
import type { Entry } from '@/api/schema';
import { pickImage, recoverPickedImage } from '@/platform/pick-image';
import { usePaymentDraftStore } from './payment-draft';

interface PaymentDraft {
  txnRef: string;
  setTxnRef: (text: string) => void;
  screenshotUri: string | null;
  pickScreenshot: () => void;
  discardScreenshot: () => void;
}

const { getState, setState } = usePaymentDraftStore;

async function storePickedScreenshot(
  entryId: string,
  getImageUri: () => Promise<string | null>,
): Promise<void> {
  setState({ pickingEntryId: entryId });
  const uri = await getImageUri().catch(() => null);
  setState({ pickingEntryId: null, ...(uri && { screenshot: { entryId, uri } }) });
}

/** The payment form's input, kept on the device so that it survives the OS ending the app. */
export function usePaymentDraft({ id: entryId, payment }: Entry): PaymentDraft {
  const { reference, screenshot } = usePaymentDraftStore();

  useEffect(() => {
    setState({ openEntryId: entryId });
    if (getState().pickingEntryId === entryId)
      void storePickedScreenshot(entryId, recoverPickedImage);
    return () => {
      // An unmount behind the picker means that Android destroyed the activity.
      if (getState().pickingEntryId !== entryId) setState({ openEntryId: null });
    };
  }, [entryId]);

  return {
    txnRef: reference?.entryId === entryId ? reference.text : (payment?.txnRef ?? ''),
    setTxnRef: (text) => setState({ reference: { entryId, text } }),
    screenshotUri: screenshot?.entryId === entryId ? screenshot.uri : null,
    pickScreenshot: () => void storePickedScreenshot(entryId, pickImage),
    discardScreenshot: () => setState({ screenshot: null }),
  };
}
