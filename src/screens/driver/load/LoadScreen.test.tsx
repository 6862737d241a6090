import { screen } from '@testing-library/react-native';
import {
  completeStops,
  launchDriver,
  launchOfflineDriver,
} from '../../../../test/driverActions';
import { createTestDriverStop } from '../../../../test/factories/runFactories';
import { advanceTime, pressControl } from '../../../../test/renderApp';

function listSiteNames() {
  return screen.getAllByText(/^Site \d$/).map(text => text.props.children);
}

it('lists the last stop first', async () => {
  await launchDriver(3);

  await pressControl('Load');

  expect(listSiteNames()).toEqual(['Site 3', 'Site 2', 'Site 1']);
});

it('omits a delivered stop', async () => {
  await launchDriver(2);
  await completeStops(1);

  await pressControl('Load');

  expect(listSiteNames()).toEqual(['Site 2']);
});

it('lists a skipped order once when it has a second stop', async () => {
  await launchDriver(2, {
    stops: [
      createTestDriverStop(1, {
        status: 'skipped',
        completedAt: '2027-01-11T07:00:00.000+00:00',
      }),
      createTestDriverStop(2, { orderNumber: 1001 }),
    ],
  });

  await pressControl('Load');

  expect(listSiteNames()).toEqual(['Site 2']);
});

describe('photos', () => {
  function createStopWithPhoto() {
    const stop = createTestDriverStop(1);
    stop.lines[0].photoStoragePath = 'product-photos/1.webp';
    return stop;
  }

  function queryPhoto() {
    return screen.queryByTestId('product-photo', {
      includeHiddenElements: true,
    });
  }

  it("shows a product's photo", async () => {
    await launchDriver(1, { stops: [createStopWithPhoto()] });

    await pressControl('Load');
    await advanceTime(100);

    expect(queryPhoto()).toHaveProp('source', {
      uri: 'file:///cache/product-photos-1.webp',
    });
  });

  it('shows the line without its photo while offline', async () => {
    const stop = createStopWithPhoto();
    await launchOfflineDriver(1, { stops: [stop] });

    await pressControl('Load');
    await advanceTime(100);

    expect(screen.getByText(stop.lines[0].name)).toBeOnTheScreen();
    expect(queryPhoto()).toBeNull();
  });
});
