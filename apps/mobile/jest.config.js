// Components are tested here, once for each platform. Vitest tests rules and storage (`*.test.ts`).
module.exports = {
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  })),
};
