import {
  countDaysBetween,
  estimateTournamentMinutes,
  formatCount,
  formatDuration,
} from '@shuttle-adda/domain';
import { useMemo, type ReactElement } from 'react';
import { Notice } from '@/components/notice';
import type { WizardValues } from './wizard-form';

const ESTIMATE_STEP_MINUTES = 15;
const MAX_DAILY_PLAY_MINUTES = 12 * 60;

/** The expected length of play, as a warning if it does not fit the tournament's days. */
export function DurationNotice({ values }: { values: WizardValues }): ReactElement {
  const { startDate, endDate, courtNames, categories } = values;
  const courtCount = courtNames.length;
  const minuteCount = useMemo(
    () => estimateTournamentMinutes(categories, courtCount),
    [categories, courtCount],
  );
  const roundedMinuteCount = Math.ceil(minuteCount / ESTIMATE_STEP_MINUTES) * ESTIMATE_STEP_MINUTES;
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  const isTooLong = minuteCount > dayCount * MAX_DAILY_PLAY_MINUTES;
  const assumption = `If every category fills, on ${formatCount(courtCount, 'court')}.`;
  const advice = `That is a lot for ${formatCount(dayCount, 'day')}: add courts or a day, or shorten the matches.`;
  return (
    <Notice
      tone={isTooLong ? 'warning' : 'primary'}
      icon="timer"
      title={`About ${formatDuration(roundedMinuteCount)} of play`}
      text={isTooLong ? `${assumption} ${advice}` : assumption}
    />
  );
}
