import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { ListRow } from '../list-row';
import type { AnchorPoint } from '../sheet/popover-panel';
import { Sheet } from '../sheet/sheet';
import { useCloseSheet } from '../sheet/sheet.context';

export interface SelectProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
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
  return (
    <ScrollView>
      <View role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            label={option.label}
            isChecked={option.value === selectedValue}
            onPress={() => {
              onSelect(option.value);
              closeSheet();
            }}
          />
        ))}
      </View>
    </ScrollView>
  );
}
