jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// @gorhom/bottom-sheet causes these whenever a sheet opens, and Jest takes seconds to format the
// stack of each.
const IGNORED_WARNINGS = [
  'Dependencies should only be used on the web',
  "Couldn't find the scrollable node handle id",
];
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!IGNORED_WARNINGS.some(text => String(message).includes(text))) {
    logWarning(message, ...details);
  }
};

const startTime = Date.now();

beforeEach(() => {
  jest.clearAllTimers();
  jest.setSystemTime(startTime);
});
