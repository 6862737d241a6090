import { useWindowDimensions } from 'react-native';
import { REGULAR_WINDOW_MIN_WIDTH } from '../tokens/layout';

/** True on a small phone, and on a regular phone with a large font scale. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < REGULAR_WINDOW_MIN_WIDTH;
}
