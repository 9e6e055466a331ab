jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
// Screen tests hand in a fake scheduler, and the real module warns about Expo Go on import.
jest.mock('expo-notifications', () => ({}));
// On Android the picker needs its native module as soon as it is imported.
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
