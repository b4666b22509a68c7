import { Children } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { detectDirection, detectScript, isolateText, useDirection } from '../../i18n';
import {
  type ColorName,
  colors,
  type FontWeight,
  getTextStyle,
  type TextVariant,
} from '../../theme';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'start' | 'center' | 'end';
};

export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align = 'start',
  style,
  children,
  ...props
}: TextProps) {
  const direction = useDirection();
  const content = Children.toArray(children)
    .filter(child => typeof child === 'string')
    .join('');
  const script = detectScript(content) ?? (direction === 'rtl' ? 'arabic' : 'latin');
  // A name in the other script keeps its word order but aligns with the rest of the screen.
  const isOppositeDirection = (detectDirection(content) ?? direction) !== direction;

  return (
    <NativeText
      style={[
        getTextStyle(variant, script, weight),
        { color: colors[color], textAlign: align, writingDirection: direction },
        style,
      ]}
      {...props}
    >
      {isOppositeDirection && typeof children === 'string' ? isolateText(children) : children}
    </NativeText>
  );
}
