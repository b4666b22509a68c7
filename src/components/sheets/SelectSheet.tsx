import { useState } from 'react';
import { View } from 'react-native';

import { RadioRow } from '../controls/ChoiceRow';
import { DividedList } from '../layout/Stack';
import { BottomSheet, type SheetProps } from './BottomSheet';

/** With the sheet's title, this leaves the preceding options visible above the selected one. */
const SCROLL_MARGIN = 96;

export type SelectOption<Value> = { value: Value; label: string; detail?: string };

type SelectSheetProps<Value> = SheetProps & {
  title: string;
  options: readonly SelectOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

/** Closes when an option is chosen. */
export function SelectSheet<Value extends string | number>({
  options,
  value,
  onChange,
  ...sheetProps
}: SelectSheetProps<Value>) {
  const [selectedRowOffset, setSelectedRowOffset] = useState(0);
  return (
    <BottomSheet {...sheetProps} initialScrollOffset={selectedRowOffset - SCROLL_MARGIN}>
      <DividedList>
        {options.map(option => (
          <View
            key={option.value}
            onLayout={
              option.value === value
                ? ({ nativeEvent }) => setSelectedRowOffset(nativeEvent.layout.y)
                : undefined
            }
          >
            <RadioRow
              label={option.label}
              detail={option.detail}
              isChecked={option.value === value}
              onPress={() => {
                sheetProps.onClose();
                onChange(option.value);
              }}
            />
          </View>
        ))}
      </DividedList>
    </BottomSheet>
  );
}
