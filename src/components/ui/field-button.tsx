import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { type GestureResponderEvent, Keyboard, Pressable, View } from 'react-native';

import { AppText } from './app-text';
import { Icon } from './icon';

interface FieldButtonProps {
  label: string;
  value: string;
  hasError?: boolean;
  onPress: (event: GestureResponderEvent) => void;
}

/** A form field that shows its value and opens a picker. */
export function FieldButton({ label, value, hasError = false, onPress }: FieldButtonProps): ReactElement {
  return (
    <View className="gap-1.5">
      <AppText variant="secondary" weight="semibold">
        {label}
      </AppText>
      <Pressable
        role="button"
        aria-label={`${label}: ${value}`}
        onPress={(event) => {
          Keyboard.dismiss();
          onPress(event);
        }}
        className={clsx(
          'min-h-[52px] flex-row items-center gap-2.5 rounded-md border px-3.5 py-2 hover:bg-accent/5 active:bg-accent/10',
          hasError ? 'border-danger' : 'border-outline',
        )}
      >
        <AppText className="min-w-0 shrink grow">{value}</AppText>
        <Icon name="chevron-down" size={18} />
      </Pressable>
    </View>
  );
}
