import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SwitchProps } from './switch.types';

/** react-native-web's switch is 20 px high and ignores `thumbColor` while it is on. */
export function Switch({ label, value, onChange, isDisabled }: SwitchProps): ReactElement {
  return (
    <button
      type="button"
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onClick={() => onChange(!value)}
      className="flex h-11 w-12 shrink-0 items-center rounded-md hover:opacity-90 active:opacity-70 disabled:opacity-40"
    >
      <View className={clsx('w-12 rounded-full p-0.5', value ? 'bg-primary' : 'bg-outline')}>
        <View
          className={clsx(
            'h-6 w-6 rounded-full bg-on-primary motion-safe:transition-all',
            value ? 'ms-5' : 'ms-0',
          )}
        />
      </View>
    </button>
  );
}
