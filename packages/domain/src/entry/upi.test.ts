import { describe, expect, it } from 'vitest';
import { buildUpiLink } from './upi';

describe('buildUpiLink', () => {
  it('keeps the @ literal and percent-encodes the payee name', () => {
    const payment = { upiId: 'ravi.k@okaxis', payeeName: 'Smash & Drop', amountPaise: 30_050 };
    expect(buildUpiLink(payment)).toBe(
      'upi://pay?pa=ravi.k@okaxis&pn=Smash%20%26%20Drop&am=300.50&cu=INR',
    );
  });

  it('writes a whole amount with two decimals', () => {
    const payment = { upiId: 'club@upi', payeeName: 'Club', amountPaise: 30_000 };
    expect(buildUpiLink(payment)).toContain('&am=300.00&');
  });
});
