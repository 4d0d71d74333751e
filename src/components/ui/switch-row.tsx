import type { ReactElement } from 'react';

import type { IconName } from './icon';
import { ListRow } from './list-row';
import { Switch } from './switch';
import type { SwitchProps } from './switch.types';

interface SwitchRowProps extends SwitchProps {
  icon?: IconName;
  description: string;
}

export function SwitchRow({ icon, description, ...switchProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      icon={icon}
      label={switchProps.label}
      description={description}
      accessory={<Switch {...switchProps} />}
    />
  );
}
