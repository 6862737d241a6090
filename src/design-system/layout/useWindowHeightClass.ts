import { useWindowDimensions } from 'react-native';
import {
  MEDIUM_WINDOW_MIN_HEIGHT,
  TALL_WINDOW_MIN_HEIGHT,
} from '../tokens/layout';

export function useWindowHeightClass(): 'short' | 'medium' | 'tall' {
  const { height } = useWindowDimensions();
  if (height < MEDIUM_WINDOW_MIN_HEIGHT) {
    return 'short';
  }
  return height < TALL_WINDOW_MIN_HEIGHT ? 'medium' : 'tall';
}
