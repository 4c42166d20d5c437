import 'expo-router/testing-library';
import { configure } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// jest-expo has replaced these with stubs.
Object.assign(globalThis, globalThis.outsideJest.webGlobals);

// React records a stack for each element, and jest asks for a hundred frames of it.
Error.stackTraceLimit = 8;

configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  // The app runs live against a real server, so its updates come when they come, not inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Loaded here, so that on a cold cache no test's time goes on compiling the app.
const routes = getMockContext('apps/mobile/src/app');
routes.keys().forEach(routes);
