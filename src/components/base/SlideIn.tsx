import type { ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { durationsMs, spacing } from '../../theme';

const FADE_KEYFRAMES = { from: { opacity: 0 }, to: { opacity: 1 } };
const SLIDE_KEYFRAMES = {
  from: { opacity: 0, transform: [{ translateY: spacing.xl }] },
  to: { opacity: 1, transform: [{ translateY: 0 }] },
};

/** Slides a floating bar up on mount. With reduced motion, it only fades in. */
export function SlideIn({ children }: { children: ReactNode }) {
  const animation = {
    animationName: useReducedMotion() ? FADE_KEYFRAMES : SLIDE_KEYFRAMES,
    animationDuration: durationsMs.enter,
    animationTimingFunction: 'ease-out',
  } as const;
  return <Animated.View style={animation}>{children}</Animated.View>;
}
