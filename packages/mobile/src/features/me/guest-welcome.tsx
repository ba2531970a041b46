import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { IconCircle } from '@/components/icon-circle';
import { ListGroup, ListRow } from '@/components/list-row';
import { BrandHero } from '@/features/auth/brand-hero';

const BENEFITS = [
  {
    icon: 'shuttle',
    title: 'Join games and book courts',
    subtitle: 'Find players at your level nearby',
  },
  {
    icon: 'trophy',
    title: 'Enter tournaments',
    subtitle: 'Pay by UPI and get called to your court',
  },
  { icon: 'podium', title: 'Earn a ranking', subtitle: 'In your city, your state and India' },
] as const;

export function GuestWelcome(): ReactElement {
  return (
    <>
      <BrandHero message="Where badminton regulars meet." />
      <Button title="Sign in" onPress={() => router.push('/sign-in?afterSetup=play')} />
      <ListGroup>
        {BENEFITS.map(({ icon, ...row }) => (
          <ListRow key={icon} leading={<IconCircle icon={icon} />} {...row} />
        ))}
      </ListGroup>
    </>
  );
}
