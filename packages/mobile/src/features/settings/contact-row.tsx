import type { ReactElement } from 'react';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { openUrl } from '@/platform/open-url';

export function ContactRow({ email }: { email: string }): ReactElement {
  return (
    <ListRow
      icon="email"
      title="Contact us"
      subtitle={email}
      trailing={<Icon name="openExternal" size={20} color="textSecondary" />}
      onPress={() => openUrl(`mailto:${email}`, `No mail app opened. Write to ${email}.`)}
    />
  );
}
