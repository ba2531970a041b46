import { router } from 'expo-router';
import { runIfSignedIn } from '@/api/sign-in-guard';

export function openWizard(): void {
  runIfSignedIn(() => router.push('/tournaments/new'));
}
