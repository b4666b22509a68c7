import { RadioRow } from '../controls/ChoiceRow';
import { DividedList } from '../layout/Stack';
import { BottomSheet, type SheetProps } from './BottomSheet';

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
  return (
    <BottomSheet {...sheetProps}>
      <DividedList>
        {options.map(option => (
          <RadioRow
            key={option.value}
            label={option.label}
            detail={option.detail}
            isChecked={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </DividedList>
    </BottomSheet>
  );
}
