import { listTrackerNodes } from './trackerNodes';

it.each([
  [5, 3, ['completed', 'completed', 'driver', 4, 'destination']],
  [1, 1, ['driver', 'destination']],
  [5, 1, ['driver', 2, 3, 4, 'destination']],
  [40, 7, ['driver', 8, 'ellipsis', 39, 'destination']],
  [9, 9, ['completed', 'completed', 'completed', 'driver', 'destination']],
  [2, 6, ['driver', 'ellipsis', 'destination']],
])(
  'lists the nodes for stop %d with the driver at stop %d',
  (stopNumber, driverStopNumber, expected) => {
    expect(listTrackerNodes({ stopNumber, driverStopNumber })).toEqual(
      expected,
    );
  },
);
