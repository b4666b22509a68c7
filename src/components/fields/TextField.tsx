import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { isolateLeftToRight } from '../../i18n';
import { colors } from '../../theme';
import { Text } from '../base/Text';
import { FieldFrame, type FieldFrameProps, getFieldBoxStyle } from './FieldFrame';
import { Input, type InputProps } from './Input';

const LEFT_TO_RIGHT = { direction: 'ltr' } as const;

export type TextFieldProps = InputProps &
  FieldFrameProps & {
    /** A calling code. The field then stays left to right in every language. */
    prefix?: string;
    /** A unit. */
    suffix?: string;
  };

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  style,
  prefix,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const hasPrefix = prefix !== undefined;

  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} error={error} hint={hint} style={style}>
      <View style={[getFieldBoxStyle(isFocused, error), hasPrefix && LEFT_TO_RIGHT]}>
        {hasPrefix && (
          <>
            <Text variant="subtitle" weight="medium">
              {isolateLeftToRight(prefix)}
            </Text>
            <View style={styles.separator} />
          </>
        )}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          isLeftToRight={hasPrefix || inputProps.keyboardType === 'phone-pad'}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix ? (
          <Text variant="subtitle" weight="regular" color="textSecondary">
            {suffix}
          </Text>
        ) : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  separator: { width: 1, height: 24, backgroundColor: colors.divider },
});
