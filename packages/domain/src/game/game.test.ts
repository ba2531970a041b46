import { describe, expect, it } from 'vitest';
import { addMinutes, createIndiaInstant } from '../common';
import { findGameStartProblem, getGameStatus, getNextWeeklyStart } from './game-rules';
import { describeGameChanges, formatGameTime, formatPlacesLeft } from './game-text';
import { getGameReminderTime } from './reminders';

const now = createIndiaInstant('2027-01-10', 10 * 60);
const startsAt = createIndiaInstant('2027-01-10', 19 * 60);

describe('getGameStatus', () => {
  const game = { isCancelled: false, startsAt, slots: 4, playerCount: 3 };

  it('is open while a slot is free', () => {
    expect(getGameStatus(game, now)).toBe('open');
  });

  it('is full when every slot is taken', () => {
    expect(getGameStatus({ ...game, playerCount: 4 }, now)).toBe('full');
  });

  it('is done from the start time', () => {
    expect(getGameStatus(game, startsAt)).toBe('done');
  });

  it('stays cancelled after the start time', () => {
    expect(getGameStatus({ ...game, isCancelled: true }, startsAt)).toBe('cancelled');
  });
});

describe('getNextWeeklyStart', () => {
  it.each([
    ['keeps a start that is weeks ahead', '2026-12-20', '2027-01-10'],
    ['adds a week at the instant of the start', '2027-01-10', '2027-01-17'],
    ['skips the weeks that have passed', '2027-02-02', '2027-02-07'],
  ])('%s', (_title, today, expectedDate) => {
    expect(getNextWeeklyStart(startsAt, createIndiaInstant(today, 19 * 60))).toEqual(
      createIndiaInstant(expectedDate, 19 * 60),
    );
  });
});

describe('findGameStartProblem', () => {
  it('refuses the current instant', () => {
    expect(findGameStartProblem(now, now)).toMatch(/has passed/);
  });

  it('accepts the last minute of the 90th day in India', () => {
    expect(findGameStartProblem(createIndiaInstant('2027-04-10', 1439), now)).toBeNull();
  });

  it('refuses the 91st day', () => {
    expect(findGameStartProblem(createIndiaInstant('2027-04-11'), now)).toMatch(/90 days/);
  });
});

describe('game text', () => {
  it('names the day relative to now', () => {
    expect(formatGameTime({ startsAt, durationMin: 90 }, now)).toBe('Today, 7:00 – 8:30 pm');
  });

  it.each([
    [1, '3 places left'],
    [3, '1 place left'],
    [4, 'Full'],
  ])('describes %i of 4 players as "%s"', (playerCount, expected) => {
    expect(formatPlacesLeft({ slots: 4, playerCount })).toBe(expected);
  });
});

describe('describeGameChanges', () => {
  const terms = {
    startsAt,
    durationMin: 60,
    venue: { id: 'lakeview', name: 'Lakeview' },
    level: 'Open',
    costPerPlayerPaise: 12_000,
    notes: '',
  } as const;

  it('is empty for equal terms', () => {
    expect(describeGameChanges(terms, { ...terms, startsAt: new Date(startsAt) })).toEqual([]);
  });

  it('states each new value', () => {
    expect(
      describeGameChanges(terms, { ...terms, durationMin: 90, costPerPlayerPaise: 0 }),
    ).toEqual(['New time: Sun 10 Jan, 7:00 – 8:30 pm.', 'New cost per player: Free.']);
  });
});

describe('getGameReminderTime', () => {
  it('is an hour before the start', () => {
    expect(getGameReminderTime(startsAt, now)).toEqual(addMinutes(startsAt, -60));
  });

  it('is null within the last hour', () => {
    expect(getGameReminderTime(startsAt, addMinutes(startsAt, -59))).toBeNull();
  });
});
