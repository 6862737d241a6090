import { useWindowDimensions } from 'react-native';
import { INLINE_ROW_MIN_WIDTH, MAX_LIST_PANE_WIDTH } from '../tokens/layout';

/** True when the font scale leaves a list pane too little width for two texts side by side. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return (
    Math.min(width, MAX_LIST_PANE_WIDTH) / fontScale < INLINE_ROW_MIN_WIDTH
  );
}
