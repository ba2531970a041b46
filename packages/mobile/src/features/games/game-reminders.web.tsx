/** A browser cannot schedule a notification without a push service. */
export function GameReminders(): null {
  return null;
}
