import { fireEvent, render, screen } from '@testing-library/react-native';
import { LANDSCAPE_SIZE, resizeWindow } from '../../../test/renderApp';
import { ListSummary } from './ListSummary';
import { Text } from './Text';

async function renderInLandscape(onPress = jest.fn()) {
  await resizeWindow(LANDSCAPE_SIZE);
  await render(
    <ListSummary
      compactText={{ title: '3 to review', caption: '1 ready' }}
      actions={[{ label: 'Weigh by product', compactLabel: 'Weigh', onPress }]}
    >
      <Text>6 weights to enter</Text>
    </ListSummary>,
  );
}

it('replaces its content with the compact text in a short window', async () => {
  await renderInLandscape();

  expect(screen.getByText('3 to review')).toBeOnTheScreen();
  expect(screen.queryByText('6 weights to enter')).not.toBeOnTheScreen();
});

it('keeps each action under its full label in a short window', async () => {
  const onPress = jest.fn();
  await renderInLandscape(onPress);

  await fireEvent.press(screen.getByLabelText('Weigh by product'));

  expect(onPress).toHaveBeenCalled();
});
