import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ComponentProps, ComponentType } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { detectDirection, detectScript, useDirection } from '../../i18n';
import { colors, getTextStyle, spacing, type TextVariant } from '../../theme';

export type InputProps = Omit<ComponentProps<typeof TextInput>, 'style'>;

// The sheet declares its input with the ref type of react-native-gesture-handler.
const SheetInput = BottomSheetTextInput as unknown as ComponentType<
  ComponentProps<typeof TextInput>
>;

type OwnProps = { variant?: TextVariant; isLeftToRight?: boolean };

/** Inside a sheet it renders the sheet's input, which moves the sheet above the keyboard. */
export function Input({ variant = 'subtitle', isLeftToRight, ...props }: InputProps & OwnProps) {
  const NativeInput = useBottomSheetInternal(true) ? SheetInput : TextInput;
  const appDirection = useDirection();
  const content = props.value || props.placeholder || '';
  const script = detectScript(content) ?? (appDirection === 'rtl' ? 'arabic' : 'latin');
  const direction = isLeftToRight ? 'ltr' : (detectDirection(content) ?? appDirection);
  // A line height shifts the text of a single-line input on iOS.
  const { fontFamily, fontSize } = getTextStyle(variant, script, 'regular');

  return (
    <NativeInput
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.brand}
      style={[
        styles.input,
        isLeftToRight && styles.leftAligned,
        props.multiline && styles.multiline,
        { fontFamily, fontSize, writingDirection: direction },
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.textPrimary,
    textAlign: 'start',
  },
  leftAligned: { textAlign: 'left' },
  multiline: { minHeight: 88, maxHeight: 160, paddingVertical: spacing.md, verticalAlign: 'top' },
});
