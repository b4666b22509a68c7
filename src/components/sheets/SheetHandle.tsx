import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../theme';

export function SheetHandle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.textInverseSecondary,
  },
});
