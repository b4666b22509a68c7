import { useWindowDimensions } from 'react-native';

const REGULAR_MIN_WIDTH = 360;

/** True on a small phone, and where larger text leaves as little room. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < REGULAR_MIN_WIDTH;
}
