import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/src/mock'),
);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// expo-router installs this mock, which lacks functions that the sheet and the
// swipe gesture call.
jest.mock('react-native-reanimated/mock', () => {
  const mock = jest.requireActual('react-native-reanimated/mock');
  return {
    ...mock,
    makeMutable: mock.useSharedValue,
    useReducedMotion: () => true,
    isSharedValue: () => false,
  };
});

jest.mock('expo-localization', () => ({
  getLocales: () => [{languageCode: 'pt', regionCode: 'BR'}],
  getCalendars: () => [{firstWeekday: 2}],
}));
