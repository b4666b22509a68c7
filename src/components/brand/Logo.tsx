import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type ColorName, colors } from '../../theme';

const MARK =
  'M48 15a27 27 0 0 1 27 27c0 15-14 28-24.4 38a3.8 3.8 0 0 1-5.2 0C35 70 21 57 21 42a27 27 0 0 1 27-27zM48 24 53.27 29.27H60.73V36.73L66 42 60.73 47.27V54.73H53.27L48 60 42.73 54.73H35.27V47.27L30 42 35.27 36.73V29.27H42.73z';

export function Logo({ size = 64, color = 'textInverse' }: { size?: number; color?: ColorName }) {
  return (
    <View aria-hidden>
      <Svg viewBox="12 12 72 72" width={size} height={size}>
        <Path d={MARK} fill={colors[color]} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
