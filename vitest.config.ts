import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,dev}/test/**/*.test.ts', 'mobile/test/store/**/*.test.ts'],
    // Each file runs servers of its own, and PostgreSQL takes 100 connections by default.
    maxWorkers: Math.min(3, availableParallelism()),
    testTimeout: 90_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
