import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,dev}/test/**/*.test.ts', 'mobile/test/store/**/*.test.ts'],
    testTimeout: 90_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
