import { useEffect } from 'react';
import type { Entry } from '@/api/schema';
import { pickImage, recoverPickedImage } from '@/platform/pick-image';
import { readLocalFile } from '@/platform/read-local-file';
import { usePaymentDraftStore } from './payment-draft';

interface PaymentDraft {
  txnRef: string;
  setTxnRef: (text: string) => void;
  screenshotUri: string | null;
  pickScreenshot: () => void;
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

/** The OS can delete a stored draft's file, and a browser drops it on reload. */
async function discardMissingScreenshot(uri: string): Promise<void> {
  const file = await readLocalFile(uri).catch(() => null);
  if (!file?.size && getState().screenshot?.uri === uri) setState({ screenshot: null });
}

/** The payment form's input, kept on the device so that it survives the OS ending the app. */
export function usePaymentDraft({ id: entryId, payment }: Entry): PaymentDraft {
  const { reference, screenshot } = usePaymentDraftStore();
  const screenshotUri = screenshot?.entryId === entryId ? screenshot.uri : null;

  useEffect(() => {
    if (screenshotUri) void discardMissingScreenshot(screenshotUri);
  }, [screenshotUri]);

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
    screenshotUri,
    pickScreenshot: () => void storePickedScreenshot(entryId, pickImage),
  };
}
