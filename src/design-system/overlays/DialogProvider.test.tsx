import { act, renderHook, screen } from '@testing-library/react-native';
import { advanceTime, enterText, pressControl } from '../../../test/renderApp';
import { DialogProvider, useDialogs } from './DialogProvider';

const SAVE_DURATION_MS = 5_000;

async function openPrompt() {
  const { result } = await renderHook(useDialogs, { wrapper: DialogProvider });
  await act(() =>
    result.current.showPrompt({
      title: 'Rename',
      field: { label: 'Name' },
      submitLabel: 'Save',
      onSubmit: () =>
        new Promise<void>(resolve => setTimeout(resolve, SAVE_DURATION_MS)),
    }),
  );
  return result.current;
}

function openMessage(dialogs: ReturnType<typeof useDialogs>) {
  return act(() => {
    dialogs.showMessage({ title: 'Prices have changed', message: '' });
  });
}

it('presents only the newest of two dialogs', async () => {
  const dialogs = await openPrompt();

  await openMessage(dialogs);

  expect(screen.getByText('Prices have changed')).toBeOnTheScreen();
  expect(screen.queryByText('Rename')).not.toBeOnTheScreen();
});

it('restores a covered prompt with its text', async () => {
  const dialogs = await openPrompt();
  await enterText('Name', 'Trade');
  await openMessage(dialogs);

  await pressControl('OK');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Trade');
});

it('keeps a dialog open when the request of a closed prompt completes', async () => {
  const dialogs = await openPrompt();
  await pressControl('Save');
  await pressControl('Close');
  await openMessage(dialogs);

  await advanceTime(SAVE_DURATION_MS);

  expect(screen.getByText('Prices have changed')).toBeOnTheScreen();
});
