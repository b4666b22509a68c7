import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text, type TextProps } from './Text';

type IconTextProps = Omit<TextProps, 'style'> & { icon: IconName };

export function IconText({ icon, color = 'textSecondary', ...props }: IconTextProps) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="bodySmall" color={color} style={styles.text} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, flexShrink: 1 },
  text: { flexShrink: 1 },
});
