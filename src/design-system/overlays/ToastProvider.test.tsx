import { act, renderHook, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { advanceTime, resizeWindow } from '../../../test/renderApp';
import { TOAST_DURATION_MS, ToastProvider, useToast } from './ToastProvider';

async function renderToasts() {
  const { result } = await renderHook(useToast, { wrapper: ToastProvider });
  return (message: string) => act(() => result.current(message));
}

it('removes a toast after its duration', async () => {
  const showToast = await renderToasts();
  await showToast('Saved');
  const toast = screen.getByText('Saved');

  await advanceTime(2 * TOAST_DURATION_MS);

  expect(toast).not.toBeOnTheScreen();
});

it('replaces the current toast with a new one', async () => {
  const showToast = await renderToasts();
  await showToast('Basil added');

  await showToast('Lemons added');

  expect(screen.getByRole('alert')).toHaveTextContent('Lemons added');
});

it('shows a replacement for its full duration', async () => {
  const showToast = await renderToasts();
  await showToast('Basil added');
  await advanceTime(TOAST_DURATION_MS / 2);
  await showToast('Lemons added');

  await advanceTime(TOAST_DURATION_MS - 1);

  expect(screen.getByText('Lemons added')).toBeOnTheScreen();
});

it('keeps its bottom offset when the window becomes taller', async () => {
  const { width, height } = Dimensions.get('window');
  const showToast = await renderToasts();
  await showToast('Saved');

  await resizeWindow({ width, height: height + 360 });

  expect(screen.getByRole('alert')).toHaveStyle({ bottom: 170 });
});
