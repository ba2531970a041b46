import { describe, expect, it } from 'vitest';
import { createIndiaInstant } from './india-time';
import {
  formatDateRange,
  formatDuration,
  formatRelativeDate,
  formatTime,
  formatTimeAgo,
  formatTimeRange,
} from './time-format';

const NOW = new Date('2027-01-15T23:30Z');

describe('time formats', () => {
  it('shows an instant in India time', () => {
    expect(formatTime(NOW)).toBe('5:00 am');
  });

  it.each([
    ['2027-01-15', 'Yesterday'],
    ['2027-01-16', 'Today'],
    ['2027-01-17', 'Tomorrow'],
    ['2027-01-19', 'Tue 19 Jan'],
  ])('names %s as %s', (date, expected) => {
    expect(formatRelativeDate(date, NOW)).toBe(expected);
  });

  it.each([
    ['2027-01-16', '2027-01-16', '16 Jan'],
    ['2027-01-16', '2027-01-17', '16–17 Jan'],
    ['2027-01-31', '2027-02-01', '31 Jan – 1 Feb'],
  ])('formats %s to %s as %s', (startDate, endDate, expected) => {
    expect(formatDateRange(startDate, endDate)).toBe(expected);
  });

  it.each([
    [19 * 60, 20 * 60 + 30, '7:00 – 8:30 pm'],
    [23 * 60, 24 * 60, '11:00 pm – 12:00 am'],
  ])('formats minutes %i to %i as %s', (startMinute, endMinute, expected) => {
    const start = createIndiaInstant('2027-01-16', startMinute);
    expect(formatTimeRange(start, createIndiaInstant('2027-01-16', endMinute))).toBe(expected);
  });

  it.each([
    [45, '45 min'],
    [60, '1 hr'],
    [90, '1 hr 30 min'],
  ])('formats %i minutes as %s', (totalMinutes, expected) => {
    expect(formatDuration(totalMinutes)).toBe(expected);
  });

  it('counts elapsed minutes within the hour', () => {
    expect(formatTimeAgo(new Date('2027-01-15T23:18Z'), NOW)).toBe('12 min ago');
  });
});
