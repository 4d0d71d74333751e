import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useTheme } from '@/theme/theme.provider';

interface SwitchRowProps {
  icon: IconName;
  label: string;
  description: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      accessory={
        <Switch
          aria-label={rowProps.label}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.outline, true: colors.primary }}
          thumbColor={colors['on-primary']}
        />
      }
    />
  );
}
