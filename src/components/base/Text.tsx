import { Children } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { detectDirection, detectScript, isolateText, useDirection } from '../../i18n';
import {
  type ColorName,
  colors,
  type FontWeight,
  getMaxFontScale,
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
  const contentDirection = detectDirection(content) ?? direction;
  const isOppositeDirection = contentDirection !== direction;
  // A single line is truncated at the end of its own direction, which must not be the name's start.
  const writingDirection = props.numberOfLines === 1 ? contentDirection : direction;

  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        getTextStyle(variant, script, weight),
        { color: colors[color], textAlign: align, writingDirection },
        style,
      ]}
      {...props}
    >
      {isOppositeDirection && typeof children === 'string' ? isolateText(children) : children}
    </NativeText>
  );
}
