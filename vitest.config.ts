import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps,packages,dev,test}/**/*.test.ts'],
    // Each test has a server and a database of its own, so files can share their loaded modules.
    isolate: false,
    // One more than there are cores, since each waits for its disk and sockets part of the time.
    maxWorkers: Math.min(availableParallelism() + 1, 4),
    testTimeout: 30_000,
  },
});
