import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { Column } from '@/components/layout';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { spacing } from '@/theme';
import { BrandHero } from './brand-hero';
import { GoogleButton, type PendingGoogleLink } from './google-button';

interface MethodsStepProps {
  onChoose: (method: 'email' | 'passcode') => void;
  onLinkRequired: (link: PendingGoogleLink) => void;
}

export function MethodsStep({ onChoose, onLinkRequired }: MethodsStepProps): ReactElement {
  return (
    <Screen title="Sign in" parentHref="/" width="form">
      <BrandHero message="Join games, book courts and enter tournaments near you." />
      <Column style={styles.methods}>
        <Button icon="email" title="Continue with email" onPress={() => onChoose('email')} />
        <Button
          variant="outline"
          icon="key"
          title="Use username and passcode"
          onPress={() => onChoose('passcode')}
        />
        <GoogleButton onLinkRequired={onLinkRequired} />
      </Column>
      <Column gap="none" align="center">
        <Text color="textSecondary" align="center">
          New here? Any of these creates your account. You choose who sees your profile.
        </Text>
        <Button
          variant="text"
          isCompact
          title="Privacy notice"
          onPress={() => router.push('/settings/privacy-notice')}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ methods: { marginVertical: spacing.md } });
