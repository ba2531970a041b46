import { addMinutes } from '../common';

export const GAME_REMINDER_LEAD_MINUTES = 60;

/** When to remind a player of a game, or null if that moment has passed. */
export function getGameReminderTime(startsAt: Date, now: Date): Date | null {
  const reminderTime = addMinutes(startsAt, -GAME_REMINDER_LEAD_MINUTES);
  return reminderTime > now ? reminderTime : null;
}
