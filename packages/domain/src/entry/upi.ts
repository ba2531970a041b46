/** A handle has no dot, which tells it from an email address; `account@IFSC.ifsc.npci` aside. */
export const UPI_ID_PATTERN = /^[\w.-]{2,100}@[a-z][a-z0-9]{1,40}(\.ifsc\.npci)?$/i;
export const UPI_ID_HINT = 'Enter a UPI ID such as name@bank, not an email address.';

/** The UPI ID in pasted `text`, without a leading label, a payment link or invisible characters. */
export function normaliseUpiId(text: string): string {
  const compactText = text.replace(/[\s\p{Cf}]/gu, '');
  const linkedId = /^upi:\/\/pay\?(?:.*&)?pa=([^&]+)/i.exec(compactText)?.[1];
  return linkedId?.replace('%40', '@') ?? compactText.replace(/^(?:my)?upi(?:id)?:-?/i, '');
}

export interface UpiPayment {
  upiId: string;
  payeeName: string;
  amountPaise: number;
}

/** UPI apps need a literal `@` and `%20` for spaces; `URLSearchParams` gives neither. */
export function buildUpiLink({ upiId, payeeName, amountPaise }: UpiPayment): string {
  const address = encodeURIComponent(upiId).replace('%40', '@');
  const amount = (amountPaise / 100).toFixed(2);
  return `upi://pay?pa=${address}&pn=${encodeURIComponent(payeeName)}&am=${amount}&cu=INR`;
}
