jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// @gorhom/bottom-sheet and react-native-sortables cause these whenever they mount, and Jest takes
// seconds to format the stack of each.
const IGNORED_WARNINGS = [
  'Dependencies should only be used on the web',
  "Couldn't find the scrollable node handle id",
  'animatedRef is not initialized in useScrollOffset',
];
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!IGNORED_WARNINGS.some(text => String(message).includes(text))) {
    logWarning(message, ...details);
  }
};

const startTime = Date.now();

// Reanimated creates its frame callback registry in a timer that it sets on import.
beforeAll(() => jest.runOnlyPendingTimers());

beforeEach(() => {
  jest.clearAllTimers();
  jest.setSystemTime(startTime);
});
