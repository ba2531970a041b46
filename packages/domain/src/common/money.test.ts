import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatRupees, parseRupees } from './money';

describe('formatRupees', () => {
  it.each([
    [0, '₹0'],
    [30_050, '₹300.50'],
    [120_000, '₹1,200'],
    [10_000_000, '₹1,00,000'],
    [1_234_567_800, '₹1,23,45,678'],
  ])('formats %i paise as %s', (amountPaise, expected) => {
    expect(formatRupees(amountPaise)).toBe(expected);
  });
});

describe('parseRupees', () => {
  it.each([
    ['300', 30_000],
    ['₹ 1,200', 120_000],
    ['300.5', 30_050],
    ['Rs. 500/-', 50_000],
    ['100,000', 10_000_000],
  ])('parses %s as %i paise', (text, expected) => {
    expect(parseRupees(text)).toBe(expected);
  });

  it.each(['', 'free', '-5', '1.234', '300,50', '1e3'])('rejects "%s"', (text) => {
    expect(parseRupees(text)).toBeNull();
  });

  it('inverts formatRupees', () => {
    fc.assert(
      fc.property(fc.nat(), (amountPaise) => {
        expect(parseRupees(formatRupees(amountPaise))).toBe(amountPaise);
      }),
    );
  });
});
