/** A handle has no dot, which tells it from an email address; `account@IFSC.ifsc.npci` aside. */
export const UPI_ID_PATTERN = /^[\w.-]{2,100}@[a-z][a-z0-9]{1,40}(\.ifsc\.npci)?$/i;
export const UPI_ID_HINT = 'Enter a UPI ID such as name@bank, not an email address.';
export const MISSING_UPI_ID_MESSAGE = 'Add the UPI ID that receives the entry fees.';

export function needsUpiId(categories: readonly { feePaise: number }[]): boolean {
  return categories.some((category) => category.feePaise > 0);
}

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

/** A longer name makes the QR code too dense to scan. One Indian-script letter encodes to nine. */
const MAX_ENCODED_PAYEE_LENGTH = 60;

/** Falls back to the part of `upiId` before the `@`. UPI apps show the bank's name for it anyway. */
function encodePayeeName({ upiId, payeeName }: UpiPayment): string {
  const encodedName = encodeURIComponent(payeeName);
  return encodedName.length <= MAX_ENCODED_PAYEE_LENGTH
    ? encodedName
    : encodeURIComponent(upiId.replace(/@.*/, ''));
}

/** UPI apps need a literal `@` and `%20` for spaces; `URLSearchParams` gives neither. */
export function buildUpiLink(payment: UpiPayment): string {
  const { upiId, amountPaise } = payment;
  const address = encodeURIComponent(upiId).replace('%40', '@');
  const amount = (amountPaise / 100).toFixed(2);
  return `upi://pay?pa=${address}&pn=${encodePayeeName(payment)}&am=${amount}&cu=INR`;
}
