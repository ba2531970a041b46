import { describe, expect, it } from 'vitest';
import { buildUpiLink, normaliseUpiId, UPI_ID_PATTERN } from './upi';

describe('UPI_ID_PATTERN', () => {
  it.each(['ravi.k-1@okaxis', '9876543210@ybl', '12345678@SBIN0001234.ifsc.npci'])(
    'accepts %s',
    (text) => expect(text).toMatch(UPI_ID_PATTERN),
  );

  it.each(['ravi@gmail.com', '9876543210'])('refuses %s', (text) =>
    expect(text).not.toMatch(UPI_ID_PATTERN),
  );
});

describe('normaliseUpiId', () => {
  it.each([
    ' ravi.k @okaxis\n',
    '\u200eravi.k@okaxis',
    'UPI ID: ravi.k@okaxis',
    'upi://pay?pn=Ravi&pa=ravi.k%40okaxis&cu=INR',
  ])('extracts the ID from %j', (text) => expect(normaliseUpiId(text)).toBe('ravi.k@okaxis'));

  it('keeps an ID that starts like a label', () => {
    expect(normaliseUpiId('upiid@ybl')).toBe('upiid@ybl');
  });
});

describe('buildUpiLink', () => {
  it('keeps the @ literal and percent-encodes the payee name', () => {
    const payment = { upiId: 'ravi.k@okaxis', payeeName: 'Smash & Drop', amountPaise: 30_050 };
    expect(buildUpiLink(payment)).toBe(
      'upi://pay?pa=ravi.k@okaxis&pn=Smash%20%26%20Drop&am=300.50&cu=INR',
    );
  });

  it('replaces a payee name that would make the QR code too dense', () => {
    const payeeName = 'राज्यस्तरीय बॅडमिंटन स्पर्धा';
    expect(buildUpiLink({ upiId: 'ravi.k@okaxis', payeeName, amountPaise: 30_000 })).toContain(
      '&pn=ravi.k&',
    );
  });

  it('writes a whole amount with two decimals', () => {
    const payment = { upiId: 'club@upi', payeeName: 'Club', amountPaise: 30_000 };
    expect(buildUpiLink(payment)).toContain('&am=300.00&');
  });
});
