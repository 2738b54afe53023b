import { fileURLToPath } from 'node:url';
import { defineProject } from 'vitest/config';

// Rules and storage are tested here, on Node. Screens (`*.test.tsx`) are tested by jest-expo.
export default defineProject({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: { include: ['src/**/*.test.ts'], testTimeout: 60_000, hookTimeout: 60_000 },
});
