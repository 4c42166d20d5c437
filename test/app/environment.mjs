import NativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { openWorld } from '../support/world.ts';

const WEB_GLOBALS = [
  'fetch',
  'Request',
  'Response',
  'Headers',
  'URL',
  'URLSearchParams',
  'FormData',
  'AbortController',
  'AbortSignal',
  'TextDecoder',
  'ReadableStream',
];

/** Runs outside jest's sandbox, so it can hand in the real server and Node's real `fetch`. */
export default class AppEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    const webGlobals = Object.fromEntries(WEB_GLOBALS.map((name) => [name, globalThis[name]]));
    this.global.outsideJest = { openWorld, webGlobals };
  }
}
