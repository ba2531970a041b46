import type { Finish } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import type { IconName } from '@/components/icon';
import { IconCircle } from '@/components/icon-circle';
import type { Tone } from '@/theme';

const FINISH_ICONS: Record<Finish, { icon: IconName; tone: Tone }> = {
  champion: { icon: 'trophy', tone: 'warning' },
  final: { icon: 'medal', tone: 'info' },
  semifinal: { icon: 'medal', tone: 'primary' },
  quarterfinal: { icon: 'bracket', tone: 'blue' },
  participation: { icon: 'shuttle', tone: 'neutral' },
};

export function FinishIcon({ finish, size }: { finish: Finish; size?: number }): ReactElement {
  return <IconCircle {...FINISH_ICONS[finish]} size={size} />;
}
