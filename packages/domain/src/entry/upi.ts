export const UPI_ID_PATTERN = /^[\w.-]{2,100}@[a-z][a-z0-9.]{1,40}$/i;
export const UPI_ID_HINT = 'Enter a UPI ID such as name@bank.';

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
