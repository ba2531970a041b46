import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DashedTile } from '@/components/form/dashed-tile';
import { FieldMessage } from '@/components/form/field';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { pickImage } from '@/platform/pick-image';
import { useThumbnailStyles } from '../screenshot/screenshot-thumbnail';

const PRIVACY_HINT = 'Only the organiser sees it';

interface ScreenshotFieldProps {
  /** The URI of the chosen image, or empty. */
  value: string;
  onChange: (uri: string) => void;
  error?: string;
}

export function ScreenshotField({ value, onChange, error }: ScreenshotFieldProps): ReactElement {
  const styles = useThumbnailStyles();

  async function chooseScreenshot(): Promise<void> {
    const uri = await pickImage();
    if (uri) onChange(uri);
  }

  if (value === '') {
    return (
      <Column gap="xs">
        <DashedTile
          icon="imageAdd"
          title="Add screenshot"
          subtitle={PRIVACY_HINT}
          onPress={chooseScreenshot}
        />
        <FieldMessage error={error} />
      </Column>
    );
  }
  return (
    <Card>
      <Row gap="md">
        <Image
          source={{ uri: value }}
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
          onPress={chooseScreenshot}
        />
      </Row>
    </Card>
  );
}
