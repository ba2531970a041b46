export { PasscodeScreen as default } from '@/features/settings/passcode-screen';
