import { type ScrollViewInstance, TextInput } from 'react-native';

import { spacing } from '../../theme';

/** Leaves room for the field's border and for one line of hint or error. */
const MARGIN_BELOW_INPUT = spacing.xxl;

/**
 * Scrolls the focused input above the last `coveredHeight` dp of `scrollView`. Call it when the
 * keyboard resizes the view: iOS does not scroll then, and Android ignores a footer drawn on top.
 */
export function revealFocusedInput(scrollView: ScrollViewInstance | null, coveredHeight = 0): void {
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !scrollView?.contains(input)) {
    return;
  }
  const viewportRect = scrollView.getBoundingClientRect();
  const inputRect = input.getBoundingClientRect();
  const hiddenHeight =
    inputRect.bottom + MARGIN_BELOW_INPUT - (viewportRect.bottom - coveredHeight);
  // The top of an input that is taller than the remaining space stays visible.
  const distance = Math.min(hiddenHeight, inputRect.top - viewportRect.top);
  if (distance > 0) {
    scrollView.scrollTo({ y: scrollView.scrollTop + distance, animated: false });
  }
}
