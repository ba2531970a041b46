import type { ReactElement } from 'react';
import { Card } from '@/components/card';
import { IconCircle } from '@/components/icon-circle';
import { Row } from '@/components/layout';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { PRIVACY_NOTICE } from './privacy-notice';

export function PrivacyNoticeScreen(): ReactElement {
  return (
    <Screen title="Privacy notice" parentHref="/settings">
      {PRIVACY_NOTICE.map(({ icon, title, paragraphs }) => (
        <Card key={title}>
          <Row gap="md">
            <IconCircle icon={icon} />
            <Text variant="cardTitle" role="heading">
              {title}
            </Text>
          </Row>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} color="neutral">
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
