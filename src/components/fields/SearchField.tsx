import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../base/Icon';
import { IconButton } from '../controls/IconButton';
import { getFieldBoxStyle } from './FieldFrame';
import { Input, type InputProps } from './Input';

type SearchFieldProps = Omit<InputProps, 'onFocus' | 'onBlur'> & {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  /** 'filled' has no border, for the gradient header. */
  variant?: 'outlined' | 'filled';
};

export function SearchField({ variant = 'outlined', ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const isFilled = variant === 'filled';

  return (
    <View style={isFilled ? [getFieldBoxStyle(false), styles.filled] : getFieldBoxStyle(isFocused)}>
      <Icon name="magnify" size={22} color="textSecondary" />
      <Input
        aria-label={inputProps.placeholder}
        variant={isFilled ? 'body' : 'subtitle'}
        returnKeyType="search"
        autoCorrect={false}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          tone="plain"
          size={24}
          accessibilityLabel={t('actions.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filled: { minHeight: 48, borderWidth: 0 },
});
