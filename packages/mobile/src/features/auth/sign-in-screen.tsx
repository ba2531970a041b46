import type { ReactElement } from 'react';
import { Screen } from '@/components/screen';

export function SignInScreen(): ReactElement {
  return <Screen title="Sign in">{null}</Screen>;
}
