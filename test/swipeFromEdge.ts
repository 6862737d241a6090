import { act } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { advanceTime } from './renderApp';

/** Drags the covering pane `translationX` points to the right, and releases it. */
export async function swipeFromEdge(translationX: number) {
  const gesture = createGestureController('swipe-back');
  await act(() => {
    gesture.begin();
    gesture.activate();
    gesture.update({ translationX });
    gesture.end({ translationX, velocityX: 0 });
  });
  await advanceTime(500);
}
