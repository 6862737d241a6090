import { render, screen, within } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { LANDSCAPE_SIZE, resizeWindow } from '../../../test/renderApp';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { Dialog } from './Dialog';
import { ModalStack } from './ModalStack';

async function openLandscapeDialog({ isKeyboardVisible = false } = {}) {
  jest.mocked(useKeyboardState).mockReturnValue(isKeyboardVisible);
  await resizeWindow(LANDSCAPE_SIZE);
  await render(
    <Dialog
      title="Rename"
      onClose={jest.fn()}
      actions={<Button label="Save" onPress={jest.fn()} />}
    >
      <Text>Content</Text>
    </Dialog>,
    { wrapper: ModalStack },
  );
  const [scrollView] = screen.container.queryAll(
    ({ type }) => type === 'RCTScrollView',
  );
  return within(scrollView);
}

it('keeps its actions outside the scrolling content', async () => {
  const content = await openLandscapeDialog();

  expect(screen.getByLabelText('Save')).toBeOnTheScreen();
  expect(content.queryByLabelText('Save')).not.toBeOnTheScreen();
});

it('scrolls its actions with the content above the keyboard of a short window', async () => {
  const content = await openLandscapeDialog({ isKeyboardVisible: true });

  expect(content.getByLabelText('Save')).toBeOnTheScreen();
});

it('hides its content while a nested dialog is open', async () => {
  await render(
    <Dialog title="New run" onClose={jest.fn()}>
      <Dialog title="Driver" onClose={jest.fn()}>
        <Text>Options</Text>
      </Dialog>
    </Dialog>,
    { wrapper: ModalStack },
  );

  expect(screen.getByText('New run')).not.toBeVisible();
  expect(screen.getByText('Options')).toBeOnTheScreen();
});
