import { renderHook } from '@testing-library/react-native';
import { resizeWindow } from '../../../test/renderApp';
import { useIsLargeText } from './useIsLargeText';

it.each([
  [false, 320, 1],
  [true, 320, 1.15],
  [false, 390, 1.15],
  [true, 390, 1.6],
  [false, 1180, 1.3],
  [true, 1180, 1.6],
])(
  'returns %s at width %d and font scale %d',
  async (expected, width, fontScale) => {
    await resizeWindow({ width, height: 800 }, fontScale);

    const { result } = await renderHook(useIsLargeText);

    expect(result.current).toBe(expected);
  },
);
