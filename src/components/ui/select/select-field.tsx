import { type ReactElement, useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';

import { AppText } from '../app-text';
import { Icon } from '../icon';
import { type AnchorPoint, getAnchorPoint } from '../sheet/popover-panel';
import { OptionSheet, type SelectProps } from './option-sheet';

/** A form field whose value is one of `options`. */
export function SelectField<Value>({
  hint,
  ...selectProps
}: SelectProps<Value> & { hint?: string }): ReactElement {
  const { label, options, selectedValue } = selectProps;
  const [menu, setMenu] = useState<{ anchor: AnchorPoint | undefined } | null>(null);
  const selectedLabel = options.find(({ value }) => value === selectedValue)?.label ?? '';

  return (
    <View className="gap-1.5">
      <AppText variant="secondary" weight="semibold">
        {label}
      </AppText>
      <Pressable
        role="button"
        aria-label={`${label}: ${selectedLabel}`}
        onPress={(event) => {
          Keyboard.dismiss();
          setMenu({ anchor: getAnchorPoint(event) });
        }}
        className="min-h-[52px] flex-row items-center gap-2.5 rounded-md border border-outline px-3.5 hover:bg-accent/5 active:bg-accent/10"
      >
        <AppText className="flex-1">{selectedLabel}</AppText>
        <Icon name="chevron-down" size={18} />
      </Pressable>
      {hint !== undefined && (
        <AppText variant="secondary" color="foreground-muted">
          {hint}
        </AppText>
      )}
      {menu !== null && <OptionSheet {...selectProps} anchor={menu.anchor} onClosed={() => setMenu(null)} />}
    </View>
  );
}
