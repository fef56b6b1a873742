const moduleNameMapper = {
  '\\.css$': '<rootDir>/tests/support/empty-module.js',
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@functions/(.*)$': '<rootDir>/functions/src/$1',
  '^@(dev|domain|tests)/(.*)$': '<rootDir>/$1/$2',
};

// Far cheaper than the React Native preset, for code that has no JSX, Flow or worklet.
const MODULE_TRANSFORM = [
  'babel-jest',
  {
    configFile: false,
    presets: ['@babel/preset-typescript'],
    plugins: ['@babel/plugin-transform-modules-commonjs'],
  },
];

// Name prefixes of the packages that ship ES modules or uncompiled React Native source.
const UNCOMPILED_APP_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'nativewind',
  '@?firebase',
  '@shopify/flash-list',
  '@gorhom',
  'p-timeout',
  'nanoid',
  'standard-navigation',
];

function buildNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    moduleNameMapper,
    testEnvironment: 'node',
    transform: { '\\.[jt]s$': MODULE_TRANSFORM },
    transformIgnorePatterns: ['/node_modules/(?!p-map|p-timeout|nanoid)'],
  };
}

function buildAppProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    moduleNameMapper,
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {
      '/node_modules/@?firebase/': MODULE_TRANSFORM,
      '\\.m?[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes' } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_APP_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/tests/support/app-setup.ts'],
  };
}

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    buildNodeProject('unit', ['<rootDir>/{domain,functions/src,dev}/**/*.test.ts']),
    buildAppProject('ios', ['<rootDir>/src/**/*.test.{ts,tsx}', '<rootDir>/dev/**/*.test.tsx']),
    buildAppProject('android', ['<rootDir>/src/**/*-{screen,screens}.test.tsx']),
    buildNodeProject('rules', ['<rootDir>/tests/rules/**/*.test.ts']),
    {
      ...buildNodeProject('safety', ['<rootDir>/tests/safety/**/*.test.ts']),
      setupFiles: ['<rootDir>/tests/safety/select-project.ts'],
      setupFilesAfterEnv: ['<rootDir>/tests/functions/setup.ts'],
    },
    {
      ...buildNodeProject('functions', ['<rootDir>/tests/functions/**/*.test.ts']),
      setupFilesAfterEnv: ['<rootDir>/tests/functions/setup.ts'],
    },
  ],
};
