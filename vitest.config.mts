import {defineConfig} from 'vitest/config';
import pathAliases from './pathAliases.js';

// Jest runs the screen tests, which need React Native's preset. The server's ES module dependencies need Vitest.
export default defineConfig({
  resolve: {alias: pathAliases},
  test: {
    include: ['test/{rules,server}/**/*.test.ts'],
    globalSetup: 'test/support/setUpServerTests.ts',
    setupFiles: 'test/support/configurePropertyTests.ts',
    isolate: false,
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: {requireAssertions: true, poll: {timeout: 15_000, interval: 10}},
  },
});
