import { formatDuration, GAME_REMINDER_LEAD_MINUTES } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { SwitchRow } from '@/components/switch-row';
import { requestReminderPermission } from './reminder-notifications';
import { useReminderStore } from './reminder-store';

async function setRemindersEnabled(shouldEnable: boolean): Promise<void> {
  useReminderStore.setState({ isEnabled: shouldEnable && (await requestReminderPermission()) });
}

export function ReminderSwitch(): ReactElement {
  return (
    <SwitchRow
      icon="bell"
      label="Game reminders"
      hint={`On this phone, ${formatDuration(GAME_REMINDER_LEAD_MINUTES)} before each of your games`}
      value={useReminderStore((state) => state.isEnabled)}
      onChange={setRemindersEnabled}
    />
  );
}
