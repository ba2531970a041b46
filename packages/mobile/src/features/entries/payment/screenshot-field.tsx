import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DashedTile } from '@/components/form/dashed-tile';
import { FieldMessage } from '@/components/form/field';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useThumbnailStyles } from '../screenshot/screenshot-thumbnail';

const PRIVACY_HINT = 'Only the organiser sees it';

interface ScreenshotFieldProps {
  uri: string | null;
  error?: string;
  onPick: () => void;
}

export function ScreenshotField({ uri, error, onPick }: ScreenshotFieldProps): ReactElement {
  const styles = useThumbnailStyles();
  if (uri === null) {
    return (
      <Column gap="xs">
        <DashedTile
          icon="imageAdd"
          title="Add screenshot"
          subtitle={PRIVACY_HINT}
          onPress={onPick}
        />
        <FieldMessage error={error} />
      </Column>
    );
  }
  return (
    <Card>
      <Row gap="md">
        <Image
          source={{ uri }}
          accessibilityLabel="Your payment screenshot"
          contentPosition="top"
          style={styles.thumbnail}
        />
        <Column gap="none" isFlexible>
          <Text variant="bodyStrong">Screenshot added</Text>
          <Text variant="caption" color="textSecondary">
            {PRIVACY_HINT}
          </Text>
        </Column>
        <Button
          variant="text"
          title="Change"
          label="Change screenshot"
          isCompact
          onPress={onPick}
        />
      </Row>
    </Card>
  );
}
