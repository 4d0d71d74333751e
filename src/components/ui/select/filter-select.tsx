import { type ReactElement, useState } from 'react';

import { type AnchorPoint, getAnchorPoint } from '../sheet/popover-panel';
import { FilterChip } from './filter-chip';
import { OptionSheet, type SelectProps } from './option-sheet';

interface FilterSelectProps<Value> extends SelectProps<Value | undefined> {
  /** Names the option that clears the filter, such as "Any role". */
  anyLabel: string;
}

/** A chip that limits a list to one of `options`. */
export function FilterSelect<Value>({
  anyLabel,
  options,
  ...selectProps
}: FilterSelectProps<Value>): ReactElement {
  const [menu, setMenu] = useState<{ anchor: AnchorPoint | undefined } | null>(null);
  const selectedOption = options.find(({ value }) => value === selectProps.selectedValue);

  return (
    <>
      <FilterChip
        label={selectedOption?.label ?? anyLabel}
        onPress={(event) => setMenu({ anchor: getAnchorPoint(event) })}
        onClear={selectedOption && (() => selectProps.onSelect(undefined))}
      />
      {menu !== null && (
        <OptionSheet
          {...selectProps}
          options={[{ value: undefined, label: anyLabel }, ...options]}
          anchor={menu.anchor}
          onClosed={() => setMenu(null)}
        />
      )}
    </>
  );
}
