export const MAX_AMOUNT_PAISE = 1_000_000_000;

const PAISE_PER_RUPEE = 100;
const AMOUNT_PATTERN =
  /^(?:₹|rs\.?|inr)?\s*(\d+|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d{0,2}))?\s*(?:\/-)?$/i;

/** Formats paise with Indian digit grouping: `₹1,00,000`, `₹300.50`. */
export function formatRupees(amountPaise: number): string {
  const [rupees = '', paise] = formatAmountInput(Math.abs(amountPaise)).split('.');
  const groupedRupees = rupees.replace(/\B(?=(\d{2})*\d{3}$)/g, ',');
  return `${amountPaise < 0 ? '−' : ''}₹${groupedRupees}${paise ? `.${paise}` : ''}`;
}

/** Formats paise as the text of an amount field: `300`, `300.50`. */
export function formatAmountInput(amountPaise: number): string {
  return (amountPaise / PAISE_PER_RUPEE).toFixed(amountPaise % PAISE_PER_RUPEE === 0 ? 0 : 2);
}

/** Parses a typed amount such as `₹ 1,200` or `300.5` to paise; null if `text` is not an amount. */
export function parseRupees(text: string): number | null {
  const [, rupees, paise = ''] = AMOUNT_PATTERN.exec(text.trim()) ?? [];
  if (rupees === undefined) return null;
  const amountPaise =
    Number(rupees.replaceAll(',', '')) * PAISE_PER_RUPEE + Number(paise.padEnd(2, '0'));
  return Number.isSafeInteger(amountPaise) ? amountPaise : null;
}
