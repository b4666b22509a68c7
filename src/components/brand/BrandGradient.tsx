import { StyleSheet, View, type ViewProps } from 'react-native';

import { useDirection } from '../../i18n';
import { colors } from '../../theme';
import { ZelligePattern } from './ZelligePattern';

export function BrandGradient({ style, children, ...props }: ViewProps) {
  const direction = useDirection();
  return (
    <View style={[styles.container, styles[direction], style]} {...props}>
      <View style={[styles.pattern, direction === 'rtl' && styles.mirrored]}>
        <ZelligePattern color={colors.surface} tileSize={52} isFading />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', backgroundColor: colors.primary },
  ltr: { backgroundImage: `linear-gradient(90deg, ${colors.primary}, ${colors.accent})` },
  rtl: { backgroundImage: `linear-gradient(270deg, ${colors.primary}, ${colors.accent})` },
  // A higher opacity takes white text below a contrast of 4.5:1.
  pattern: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: 0,
    width: 200,
    opacity: 0.12,
    pointerEvents: 'none',
  },
  mirrored: { transform: [{ scaleX: -1 }] },
});
