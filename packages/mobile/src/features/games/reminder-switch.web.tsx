/** The web has no reminders to switch on. */
export function ReminderSwitch(): null {
  return null;
}
