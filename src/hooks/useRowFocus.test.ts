import { renderHook } from '@testing-library/react-native';
import { LANDSCAPE_SIZE, PHONE_SIZE, resizeWindow } from '../../test/renderApp';
import { useRowFocus } from './useRowFocus';

async function requestRowFocus({ isFocused }: { isFocused: boolean }) {
  await resizeWindow(PHONE_SIZE);
  const { result } = await renderHook(() => useRowFocus());
  const { listRef, registerInput, focusRow } = result.current;
  registerInput('mince', { focus: jest.fn(), isFocused: () => isFocused });
  await focusRow({ id: 'mince', rowIndex: 3 });
  const scrollToIndex = jest.fn();
  Object.assign(listRef, { current: { scrollToIndex } });
  return scrollToIndex;
}

it('scrolls to the focused row after a rotation', async () => {
  const scrollToIndex = await requestRowFocus({ isFocused: true });

  await resizeWindow(LANDSCAPE_SIZE);

  expect(scrollToIndex).toHaveBeenCalledWith(
    expect.objectContaining({ index: 3 }),
  );
});

it('keeps the scroll position after a rotation when the row has lost the focus', async () => {
  const scrollToIndex = await requestRowFocus({ isFocused: false });

  await resizeWindow(LANDSCAPE_SIZE);

  expect(scrollToIndex).not.toHaveBeenCalled();
});
