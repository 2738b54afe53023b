// Components are tested here, once for each platform. Vitest tests rules and storage (`*.test.ts`).
module.exports = {
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    // These ship as modules or with Flow types, so they go through Babel as they do in Metro.
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|exifreader))',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
