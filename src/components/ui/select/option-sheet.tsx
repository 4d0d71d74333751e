import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { ListRow } from '../list-row';
import type { AnchorPoint } from '../sheet/popover-panel';
import { Sheet } from '../sheet/sheet';
import { useCloseSheet } from '../sheet/sheet.context';
import { SheetList } from '../sheet/sheet-list';

/** Up to this count the sheet takes the exact height of its rows, which a virtualised list only estimates. */
const MAX_UNVIRTUALISED_OPTION_COUNT = 12;

interface SelectOption<Value> {
  value: Value;
  label: string;
}

export interface SelectProps<Value> {
  label: string;
  options: SelectOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

interface OptionSheetProps<Value> extends SelectProps<Value> {
  anchor: AnchorPoint | undefined;
  onClosed: () => void;
}

export function OptionSheet<Value>({
  anchor,
  onClosed,
  ...selectProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={selectProps.label} anchor={anchor} onClosed={onClosed}>
      <OptionList {...selectProps} />
    </Sheet>
  );
}

function OptionList<Value>({ label, options, selectedValue, onSelect }: SelectProps<Value>): ReactElement {
  const closeSheet = useCloseSheet();

  function renderOption(option: SelectOption<Value>): ReactElement {
    return (
      <ListRow
        key={String(option.value)}
        label={option.label}
        isChecked={option.value === selectedValue}
        onPress={() => {
          onSelect(option.value);
          closeSheet();
        }}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label={label} className="shrink">
      {options.length > MAX_UNVIRTUALISED_OPTION_COUNT ? (
        <SheetList items={options} getKey={({ value }) => String(value)} renderItem={renderOption} />
      ) : (
        <ScrollView>{options.map(renderOption)}</ScrollView>
      )}
    </View>
  );
}
