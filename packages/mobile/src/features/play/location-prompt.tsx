import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconCircle } from '@/components/icon-circle';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { declineLocation, shareLocation } from './play-location';

export function LocationPrompt(): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <IconCircle icon="locate" />
        <Column gap="none" isFlexible>
          <Text variant="cardTitle">Play close to you</Text>
          <Text color="textSecondary">
            Share your location to see the nearest games and courts first.
          </Text>
        </Column>
      </Row>
      <Row>
        <Button variant="tonal" title="Not now" isCompact isFlexible onPress={declineLocation} />
        <Button title="Share" label="Share location" isCompact isFlexible onPress={shareLocation} />
      </Row>
    </Card>
  );
}
