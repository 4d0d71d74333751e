import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../app-text';
import { FieldButton } from '../field-button';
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
      <FieldButton
        label={label}
        value={selectedLabel}
        onPress={(event) => setMenu({ anchor: getAnchorPoint(event) })}
      />
      {hint !== undefined && (
        <AppText variant="secondary" color="foreground-muted">
          {hint}
        </AppText>
      )}
      {menu !== null && <OptionSheet {...selectProps} anchor={menu.anchor} onClosed={() => setMenu(null)} />}
    </View>
  );
}
