import { availableParallelism } from 'node:os';
import android from 'jest-expo/android/jest-preset.js';
import ios from 'jest-expo/ios/jest-preset.js';

// Published as ES modules only, so jest has to transform them too.
const ES_MODULES = 'ky|uuid|lucide-react-native|@noble|@scure';

function project({ watchPlugins, passWithNoTests, ...preset }, testMatch) {
  const [packages, ...others] = preset.transformIgnorePatterns;
  return {
    ...preset,
    roots: ['<rootDir>/apps/mobile', '<rootDir>/test'],
    testMatch,
    // Part of Reanimated's published set-up: its mock does not load without it.
    resolver: 'react-native-reanimated/jest/resolver',
    testEnvironment: '<rootDir>/test/app/environment.mjs',
    setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [packages.replace('(?!(', `(?!(${ES_MODULES}|`), ...others],
  };
}

export default {
  // No screen differs by platform, so only the acceptance checks run twice.
  projects: [project(ios, ['**/*.test.tsx']), project(android, ['**/acceptance/*.test.tsx'])],
  maxWorkers: Math.min(availableParallelism(), 4),
  testSequencer: '<rootDir>/test/app/sequencer.mjs',
  testTimeout: 60_000,
  // A worker holds a server and its PDF thread, which can take more than half a second to end.
  workerGracefulExitTimeout: 5000,
};
