import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, sizes, spacing, type Tone } from '../../theme';
import { Icon, type IconName } from '../base/Icon';
import { IconCircle } from '../base/IconCircle';
import { joinLabels } from '../base/joinLabels';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { useHasLargeText } from '../screen/useHasLargeText';
import { Column, Row } from './Stack';

type ListRowProps = {
  title: string;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon circle, as a thumbnail does. */
  start?: ReactNode;
  /** Text before the chevron. */
  value?: string;
  /** Rendered outside the pressable area, so it can be a control of its own. */
  end?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  /** Removes the vertical padding, inside a container that has its own. */
  isDense?: boolean;
};

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  tone,
  start,
  value,
  end,
  onPress,
  hasChevron = Boolean(onPress) && !end,
  isDense,
}: ListRowProps) {
  // With custom elements in the row, the platform builds the name from the visible text.
  const accessibilityLabel =
    !start && (typeof subtitle === 'string' || subtitle === undefined)
      ? joinLabels(title, subtitle, value)
      : undefined;
  const hasLargeText = useHasLargeText();
  const contentStyle = [styles.content, !isDense && styles.padded];
  const content = (
    <>
      {icon ? !hasLargeText && <IconCircle icon={icon} tone={tone} /> : start}
      <Column isFlexible>
        <Text variant="label" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="bodySmall" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text weight="medium" align="end" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {hasChevron && <Icon name="chevron-right" size={22} color="textSecondary" />}
    </>
  );

  return (
    <Row gap="md">
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          onPress={() => onPress()}
          style={[contentStyle, styles.target]}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {end}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  padded: { paddingVertical: spacing.md },
  target: { minHeight: sizes.touchTarget },
  value: { maxWidth: '60%' },
});
