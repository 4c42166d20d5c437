import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps,packages,dev,test}/**/*.test.ts'],
    // Each test has a server and a database of its own, so files can share their loaded modules.
    isolate: false,
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 30_000,
  },
});
