import type { ReactElement } from 'react';
import { useClientConfig } from '@/api/client-config';
import { Card } from '@/components/card';
import { IconCircle } from '@/components/icon-circle';
import { Row } from '@/components/layout';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { buildPrivacyNotice } from './privacy-notice';

export function PrivacyNoticeScreen(): ReactElement {
  const sections = buildPrivacyNotice(useClientConfig().data);
  return (
    <Screen title="Privacy notice" parentHref="/settings">
      {sections.map(({ icon, title, paragraphs }) => (
        <Card key={title}>
          <Row gap="md">
            <IconCircle icon={icon} />
            <Text variant="cardTitle" role="heading">
              {title}
            </Text>
          </Row>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} color="neutral" selectable>
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
