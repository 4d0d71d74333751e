import type { ReactElement } from 'react';
import { Switch as NativeSwitch } from 'react-native';

import { useTheme } from '@/theme/theme.provider';

import type { SwitchProps } from './switch.types';

export function Switch({ label, value, onChange, isDisabled }: SwitchProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeSwitch
      accessible
      aria-label={label}
      aria-checked={value}
      value={value}
      onValueChange={onChange}
      disabled={isDisabled}
      trackColor={{ false: colors.outline, true: colors.primary }}
      thumbColor={colors['on-primary']}
    />
  );
}
