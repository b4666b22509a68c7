import { getInitials } from '../../lib/initials';
import { colors } from '../../theme';
import { Text } from '../base/Text';
import { Star } from './Star';

type AvatarProps = { name: string; size?: number; fill?: string };

export function Avatar({ name, size = 60, fill = colors.primary }: AvatarProps) {
  return (
    <Star size={size} fill={fill}>
      <Text
        variant="label"
        color="textInverse"
        allowFontScaling={false}
        style={{ fontSize: size * 0.3, lineHeight: size * 0.45 }}
      >
        {getInitials(name)}
      </Text>
    </Star>
  );
}
