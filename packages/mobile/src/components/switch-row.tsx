import type { ReactElement } from 'react';
import { Switch, type SwitchProps } from './form/switch';
import type { IconName } from './icon';
import { ListGroup, ListRow } from './list-row';

/** A setting that applies at once, as a card that matches the rows around it. */
export function SwitchRow({
  icon,
  hint,
  ...props
}: SwitchProps & { icon: IconName; hint: string }): ReactElement {
  return (
    <ListGroup>
      <ListRow icon={icon} title={props.label} subtitle={hint} trailing={<Switch {...props} />} />
    </ListGroup>
  );
}
