import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { StyleSheet } from 'react-native';

import { useDirection } from '../../i18n';
import { type ColorName, colors } from '../../theme';

export type IconName = MaterialDesignIconsIconName;

const DIRECTIONAL_ICON =
  /^(arrow-(left|right)|chevron-(left|right)|moped|motorbike|bike|walk|send|logout|login)/;

type IconProps = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Set on maps, which keep their orientation in a right-to-left language. */
  isDirectionFixed?: boolean;
};

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'textPrimary', isDirectionFixed }: IconProps) {
  const isMirrored = useDirection() === 'rtl' && !isDirectionFixed && DIRECTIONAL_ICON.test(name);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
