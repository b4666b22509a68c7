import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radius, sizes, spacing } from '../../theme';
import { IconText } from '../base/IconText';
import { Text } from '../base/Text';
import { useAnnouncement } from '../feedback/useAnnouncement';

export type FieldFrameProps = {
  label: string;
  /** The label still names the field for screen readers. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
};

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <IconText icon="alert-circle-outline" color="error" weight="medium">
      {message}
    </IconText>
  );
}

export function FieldFrame({
  label,
  isLabelHidden,
  error,
  hint,
  style,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  return (
    <View style={[styles.frame, style]}>
      {!isLabelHidden && (
        <Text variant="bodySmall" weight="medium" color="textSecondary">
          {label}
        </Text>
      )}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="bodySmall" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function getFieldBoxStyle(isFocused: boolean, error?: string): StyleProp<ViewStyle> {
  return [
    styles.box,
    (isFocused || Boolean(error)) && styles.emphasized,
    Boolean(error) && styles.invalid,
  ];
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
  },
  emphasized: { paddingHorizontal: 13, borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.error },
});
