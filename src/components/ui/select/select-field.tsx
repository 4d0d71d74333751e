import { type ReactElement, useState } from 'react';

import { FieldButton } from '../field-button';
import { type AnchorPoint, getAnchorPoint } from '../sheet/popover-panel';
import { OptionSheet, type SelectProps } from './option-sheet';

/** A form field whose value is one of `options`. */
export function SelectField<Value>(selectProps: SelectProps<Value>): ReactElement {
  const { label, options, selectedValue } = selectProps;
  const [menu, setMenu] = useState<{ anchor: AnchorPoint | undefined } | null>(null);
  const selectedLabel = options.find(({ value }) => value === selectedValue)?.label ?? '';

  return (
    <>
      <FieldButton
        label={label}
        value={selectedLabel}
        onPress={(event) => setMenu({ anchor: getAnchorPoint(event) })}
      />
      {menu !== null && <OptionSheet {...selectProps} anchor={menu.anchor} onClosed={() => setMenu(null)} />}
    </>
  );
}
