import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { advanceTime, pressControl } from '../../../test/renderApp';
import { openOrderReview } from '../../../test/staffActions';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Returns a function that presses Back. As on Android, the newest listener is called first. */
function mockBackHandler() {
  let listeners: BackListener[] = [];
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      listeners = [listener, ...listeners];
      return {
        remove() {
          listeners = listeners.filter(other => other !== listener);
        },
      };
    });
  return async function pressBack() {
    const event = { type: 'hardwareBackPress', timeStamp: Date.now() };
    await act(() => listeners.some(listener => listener(event)));
    await advanceTime(1000);
  };
}

it('closes the pane that covers a list', async () => {
  const pressBack = mockBackHandler();
  await openOrderReview({});

  await pressBack();

  expect(screen.queryByLabelText('Order details')).toBeNull();
});

it('closes the screen in front, not the pane behind it', async () => {
  const pressBack = mockBackHandler();
  await openOrderReview({});
  await pressControl('Order details');

  await pressBack();

  expect(screen.getByLabelText('Order details')).toBeOnTheScreen();
});
