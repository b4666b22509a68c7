import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Column, FieldError, Text } from '../../components';
import { colors, radius, spacing } from '../../theme';
import { CODE_LENGTH, parseCode } from './parseCode';

const SHAKE_OFFSETS_DP = [8, -8, 8, 0];
const SHAKE_STEP_MS = 50;
const BOX_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

type Props = { code: string; error?: string; onChange: (code: string) => void };

/** The boxes only draw the code. One invisible input over them takes typing, paste and autofill. */
export function CodeField({ code, error, onChange }: Props) {
  const { t } = useTranslation('signIn');
  const [isFocused, setIsFocused] = useState(false);
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (error !== undefined) {
      const steps = SHAKE_OFFSETS_DP.map(value => withTiming(value, { duration: SHAKE_STEP_MS }));
      offset.set(withSequence(...steps));
    }
  }, [error, offset]);

  return (
    <Column gap="md">
      <Animated.View style={shakeStyle}>
        <View aria-hidden style={styles.boxes}>
          {BOX_INDEXES.map(index => (
            <View
              key={index}
              style={[
                styles.box,
                index < code.length && styles.filled,
                isFocused && index === code.length && styles.current,
                error !== undefined && styles.invalid,
              ]}
            >
              <Text variant="headline" weight="semiBold">
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('code.label')}
          accessibilityHint={error}
          value={code}
          onChangeText={text => onChange(parseCode(text, code))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          selection={{ start: code.length, end: code.length }}
          keyboardType="number-pad"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={styles.input}
        />
      </Animated.View>
      {error !== undefined && <FieldError message={error} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', direction: 'ltr', gap: spacing.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 56,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.input,
  },
  filled: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  current: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderWidth: 2, borderColor: colors.error, backgroundColor: colors.surface },
  // iOS sends no touch, and so offers no paste, to a view with an opacity of 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
});
