import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { maxFontScales } from '../../theme';
import { Icon } from '../base/Icon';
import { joinLabels } from '../base/joinLabels';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { type SelectOption, SelectSheet } from '../sheets/SelectSheet';
import { FieldFrame, type FieldFrameProps, getFieldBoxStyle } from './FieldFrame';

type PickerFieldProps = FieldFrameProps & {
  valueText?: string;
  placeholder?: string;
  onPress: () => void;
};

/** A field that shows a value and leaves the choice to a sheet or screen of the caller. */
export function PickerField({ valueText, placeholder, onPress, ...frameProps }: PickerFieldProps) {
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={joinLabels(frameProps.label, valueText ?? placeholder)}
        onPress={() => onPress()}
        style={getFieldBoxStyle(false, frameProps.error)}
      >
        <Text
          variant="subtitle"
          weight="regular"
          color={valueText ? 'textPrimary' : 'textSecondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.button}
          style={styles.value}
        >
          {valueText ?? placeholder}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
    </FieldFrame>
  );
}

type SelectFieldProps<Value> = Omit<PickerFieldProps, 'valueText' | 'onPress'> & {
  options: readonly SelectOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
