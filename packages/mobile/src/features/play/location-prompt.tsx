import { useState, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconCircle } from '@/components/icon-circle';
import { Column, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { CitySheet } from '@/features/cities/city-sheet';
import { chooseCity, declineLocation, shareLocation } from './play-location';

function SharingPrompt(): ReactElement {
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

function CityPrompt(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Notice
        tone="primary"
        icon="earth"
        text="Showing all of India"
        action={
          <Button
            variant="text"
            isCompact
            title="Pick your city"
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <CitySheet
          onSelect={({ city, state }) => chooseCity({ city, state })}
          onClear={() => chooseCity('all')}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function LocationPrompt({ question }: { question: 'sharing' | 'city' }): ReactElement {
  return question === 'sharing' ? <SharingPrompt /> : <CityPrompt />;
}
