import { act, renderHook, screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/renderApp';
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
