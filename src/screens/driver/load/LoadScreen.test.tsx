import { screen } from '@testing-library/react-native';
import { completeStops, launchDriver } from '../../../../test/driverActions';
import { createTestDriverStop } from '../../../../test/factories/runFactories';
import { pressControl } from '../../../../test/renderApp';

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
