import { StyleSheet, View } from 'react-native';

import { colors, radius, type Tone, tones } from '../../theme';
import { Icon, type IconName } from './Icon';

const ICON_SIZE_RATIO = 0.55;

type IconCircleProps = { icon: IconName; tone?: Tone; size?: number };

export function IconCircle({ icon, tone = 'primary', size = 40 }: IconCircleProps) {
  const { background, foreground } = tones[tone];
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon
        name={icon}
        size={Math.round(size * ICON_SIZE_RATIO)}
        color={tone === 'neutral' ? 'textPrimary' : foreground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
