import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { StyleSheet, View } from 'react-native';

import { colors, type PaletteName, palettes, radius } from '../../theme';
import type { IconName } from '../base/Icon';
import { Star } from './Star';
import { ZelligePattern } from './ZelligePattern';

export type IllustrationProps = { icon: IconName; palette?: PaletteName; size?: number };

export function Illustration({ icon, palette = 'terracotta', size = 152 }: IllustrationProps) {
  const { background, pattern, foreground } = palettes[palette];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: background }]}>
      <ZelligePattern color={pattern} tileSize={size / 3} />
      <Star size={size * 0.62} fill={colors.surface}>
        <MaterialDesignIcons name={icon} size={size / 4} color={foreground} />
      </Star>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.full,
  },
});
