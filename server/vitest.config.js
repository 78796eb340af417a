import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Tests start worker threads and child processes, which a busy machine delays.
  test: { testTimeout: 120_000, hookTimeout: 120_000, expect: { poll: { timeout: 20_000 } } },
});
