import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';

interface CheckmarkProps {
  isChecked: boolean;
  isDisabled?: boolean;
}

/** The indicator of a row whose role is "checkbox". */
export function Checkmark({ isChecked, isDisabled = false }: CheckmarkProps): ReactElement {
  return (
    <View
      className={clsx(
        'h-6 w-6 items-center justify-center rounded-full border-[1.5px]',
        isChecked ? 'border-primary bg-primary' : 'border-outline',
        isDisabled && 'opacity-40',
      )}
    >
      {isChecked && <Icon name="checkmark" size={16} color="on-primary" />}
    </View>
  );
}
