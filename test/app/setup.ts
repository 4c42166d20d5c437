import 'expo-router/testing-library';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// jest-expo has replaced these with stubs.
Object.assign(globalThis, globalThis.outsideJest.webGlobals);

configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  // The app runs live against a real server, so its updates come when they come, not inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
