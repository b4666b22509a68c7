import { useWindowDimensions } from 'react-native';

const MIN_SUPPORTED_WIDTH = 320;

/** True when the phone's text size leaves less room than the narrowest phone has at 100%. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SUPPORTED_WIDTH;
}
