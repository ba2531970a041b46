import { FINISHES, POINTS_BY_FINISH } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { Icon, type IconName } from '@/components/icon';
import { Column, Divider, Row } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { FinishIcon } from './finish-icon';
import { FINISH_LABELS } from './ranking-labels';

const RULES: { icon: IconName; text: string }[] = [
  {
    icon: 'trophy',
    text: 'You get points for your best round in each Advanced, Open or Elite category, when the tournament finishes. Play at least one match.',
  },
  { icon: 'accounts', text: 'In doubles, both partners get the full points.' },
  {
    icon: 'accountAdd',
    text: 'If someone else entered you and your profile is not public, accept the entry to get its points.',
  },
  { icon: 'history', text: 'Points count for 12 months. Equal points share a rank.' },
  {
    icon: 'location',
    text: 'Points stay with the city and state on your profile when you earned them. India counts them all.',
  },
];

export function PointsGuideSheet({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Sheet title="How points work" onClose={onClose}>
      <Column gap="sm">
        {FINISHES.map((finish) => (
          <Row key={finish} gap="md">
            <FinishIcon finish={finish} size={32} />
            <Column isFlexible>
              <Text variant="bodyLarge">{FINISH_LABELS[finish]}</Text>
            </Column>
            <Text variant="heading" isTabular>
              {POINTS_BY_FINISH[finish]}
            </Text>
          </Row>
        ))}
      </Column>
      <Divider />
      {RULES.map(({ icon, text }) => (
        <Row key={icon} gap="md" align="flex-start">
          <Icon name={icon} size={20} color="primary" />
          <Text color="neutral">{text}</Text>
        </Row>
      ))}
    </Sheet>
  );
}
