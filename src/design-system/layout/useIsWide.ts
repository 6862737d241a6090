import { useWindowDimensions } from 'react-native';
import { TWO_PANE_MIN_WIDTH } from '../tokens/layout';

/** Depends on the window, not the device, so rotation and split screen change the layout. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= TWO_PANE_MIN_WIDTH;
}
