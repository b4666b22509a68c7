import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, maxFontScales, radius, spacing } from '../../theme';
import { Text } from '../base/Text';
import { Column, Row } from './Stack';

export function StatsRow({ stats }: { stats: readonly { value: string; label: string }[] }) {
  return (
    <Row gap="xs" style={styles.panel}>
      {stats.map(({ value, label }, index) => (
        <Fragment key={label}>
          {index > 0 && <View style={styles.separator} />}
          <Column accessible isFlexible>
            <Text variant="label" align="center" numberOfLines={1} adjustsFontSizeToFit>
              {value}
            </Text>
            <Text
              variant="caption"
              weight="regular"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={maxFontScales.bar}
            >
              {label}
            </Text>
          </Column>
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
    borderRadius: radius.input,
    backgroundColor: colors.background,
  },
  separator: { width: 1, height: 28, backgroundColor: colors.divider },
});
