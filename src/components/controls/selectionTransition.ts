import type { CSSTransitionProperties } from 'react-native-reanimated';

import { durationsMs } from '../../theme';

/** A style of `Animated.View`. It is a fade, so it also runs with reduced motion. */
export const SELECTION_TRANSITION = {
  transitionProperty: 'backgroundColor',
  transitionDuration: durationsMs.toggle,
  transitionTimingFunction: 'ease-out',
} satisfies CSSTransitionProperties;
