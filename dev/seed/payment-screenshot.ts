import { formatDateWithYear, formatRupees, formatTime, getIndiaDate } from '@shuttle-adda/domain';
import escapeHtml from 'escape-html';
import sharp from 'sharp';
import { SEED_UPI_ID } from './tournament-setup';

interface Payment {
  payerName: string;
  amountPaise: number;
  paidAt: Date;
  txnRef: string;
}

/** A PNG that looks like the receipt screen of a UPI app. */
export function drawPaymentScreenshot(payment: Payment): Promise<Buffer> {
  const { payerName, amountPaise, paidAt, txnRef } = payment;
  const details = Object.entries({
    To: SEED_UPI_ID,
    From: payerName,
    Date: `${formatDateWithYear(getIndiaDate(paidAt))}, ${formatTime(paidAt)}`,
    'UPI reference': txnRef,
  }).map(
    ([label, value], index) => `
      <text x="64" y="${530 + index * 96}" font-size="20" fill="#64748b">${label}</text>
      <text x="64" y="${564 + index * 96}" font-size="26" fill="#1e293b">${escapeHtml(value)}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="540" height="960" font-family="sans-serif">
    <rect width="540" height="960" fill="#eef2f7"/>
    <rect width="540" height="440" fill="#15803d"/>
    <circle cx="270" cy="150" r="60" fill="#fff"/>
    <path d="M240 150l22 22 40-44" fill="none" stroke="#15803d" stroke-width="12" stroke-linecap="round"/>
    <text x="270" y="310" font-size="76" font-weight="bold" fill="#fff" text-anchor="middle">${formatRupees(amountPaise)}</text>
    <text x="270" y="370" font-size="28" fill="#fff" text-anchor="middle">Payment successful</text>
    <rect x="32" y="472" width="476" height="424" rx="24" fill="#fff"/>
    ${details.join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
